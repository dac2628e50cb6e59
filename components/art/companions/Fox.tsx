import type { ReactElement } from "react";
import { Ellipse, Path } from "react-native-svg";

import { GroundShadow } from "../GroundShadow";
import { resolvePalette } from "./palette";
import { Cheeks } from "./parts/Cheeks";
import { Ears } from "./parts/Ears";
import { Eyes } from "./parts/Eyes";
import { Mouth } from "./parts/Mouth";
import type { CompanionProps } from "./types";

const COLORS = {
  body: "#DE7F3E",
  head: "#E98F4C",
  belly: "#FBF3E2",
  innerEar: "#6B3D26",
  ink: "#33291F",
};

export function Fox({ mood, isLocked }: CompanionProps): ReactElement {
  const colors = resolvePalette(COLORS, isLocked);
  return (
    <>
      <GroundShadow radius={32} />
      <Path d="M76 128q36 0 30-42q-26 6-30 42z" fill={colors.body} />
      <Path d="M106 86q2 12-1 20q-8-3-13-13q6-5 14-7z" fill={colors.belly} />
      <Path d="M36 132q-2-44 24-44t24 44z" fill={colors.body} />
      <Path d="M49 132q-1-30 11-30t11 30z" fill={colors.belly} />
      <Ears mood={mood} pivot={[44, 58]} sadRotationDegrees={-32}>
        <Path d="M26 60l2-36 26 20z" fill={colors.body} />
        <Path d="M32 50l1-16 12 10z" fill={colors.innerEar} />
      </Ears>
      <Path d="M20 72q6-34 40-34t40 34q-12 24-40 24t-40-24z" fill={colors.head} />
      <Path d="M20 72q26-4 40 10q14-14 40-10q-12 24-40 24t-40-24z" fill={colors.belly} />
      <Eyes mood={mood} x={44} y={66} color={colors.ink} />
      <Cheeks mood={mood} x={37} y={79} />
      <Ellipse cx={60} cy={81} rx={4.5} ry={3.2} fill={colors.ink} />
      <Mouth mood={mood} y={86} color={colors.ink} />
    </>
  );
}
