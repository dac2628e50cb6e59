import type { ReactElement } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";

import { GroundShadow } from "../GroundShadow";
import { resolvePalette } from "./palette";
import { Arms } from "./parts/Arms";
import { Cheeks } from "./parts/Cheeks";
import { Ears } from "./parts/Ears";
import { Eyes } from "./parts/Eyes";
import { Mirrored } from "./parts/Mirrored";
import { Mouth } from "./parts/Mouth";
import type { CompanionProps } from "./types";

const COLORS = {
  body: "#5F4C42",
  head: "#705A4D",
  limb: "#7C6555",
  muzzle: "#E2C9A2",
  crescent: "#FBF3E2",
  innerEar: "#B0907A",
  ink: "#1C1510",
};

export function Bear({ mood, isLocked }: CompanionProps): ReactElement {
  const colors = resolvePalette(COLORS, isLocked);
  return (
    <>
      <GroundShadow radius={38} />
      <Ellipse cx={60} cy={108} rx={32} ry={25} fill={colors.body} />
      <Path d="M44 100q16 10 32 0q-3 14-16 14t-16-14z" fill={colors.crescent} />
      <Arms mood={mood} color={colors.limb} />
      <Mirrored>
        <Ellipse cx={38} cy={127} rx={11} ry={8} fill={colors.limb} />
        <Ellipse cx={38} cy={128} rx={5.5} ry={4} fill={colors.muzzle} />
      </Mirrored>
      <Ears mood={mood} pivot={[60, 66]} sadRotationDegrees={-16}>
        <Circle cx={31} cy={39} r={13} fill={colors.body} />
        <Circle cx={31} cy={39} r={7} fill={colors.innerEar} />
      </Ears>
      <Path d="M22 70c0-22 16-36 38-36s38 14 38 36q0 27-38 27T22 70z" fill={colors.head} />
      <Ellipse cx={60} cy={79} rx={16} ry={13.5} fill={colors.muzzle} />
      <Eyes mood={mood} x={42} y={64} color={colors.ink} />
      <Cheeks mood={mood} x={34} y={75} />
      <Ellipse cx={60} cy={74} rx={6} ry={4.2} fill={colors.ink} />
      <Mouth mood={mood} y={81} color={colors.ink} neutralPath="M60 78v4m-5 2q3 2 5-2q2 4 5 2" />
    </>
  );
}
