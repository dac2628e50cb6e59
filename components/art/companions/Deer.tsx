import type { ReactElement } from "react";
import { Ellipse, Path } from "react-native-svg";

import { GroundShadow } from "../GroundShadow";
import { Stroke } from "../Stroke";
import { resolvePalette } from "./palette";
import { Cheeks } from "./parts/Cheeks";
import { Ears } from "./parts/Ears";
import { Eyes } from "./parts/Eyes";
import { Mirrored } from "./parts/Mirrored";
import { Mouth } from "./parts/Mouth";
import type { CompanionProps } from "./types";

const COLORS = {
  body: "#BC8350",
  head: "#CB945E",
  belly: "#FBF3E2",
  innerEar: "#F0CDB0",
  antler: "#8A6642",
  hoof: "#5A4433",
  ink: "#33291F",
};

export function Deer({ mood, isLocked }: CompanionProps): ReactElement {
  const colors = resolvePalette(COLORS, isLocked);
  return (
    <>
      <GroundShadow radius={34} />
      <Mirrored>
        <Stroke
          d="M49 46q-10-14-7-32M44 34q-10-1-14-10M42 26q7-2 9-9"
          color={colors.antler}
          width={4.5}
        />
        <Ellipse cx={39} cy={121} rx={12} ry={12} fill={colors.head} />
        <Stroke d="M34 116h.1M31.5 123h.1M37 126h.1" color={colors.belly} width={3.6} />
      </Mirrored>
      <Path d="M41 132q-4-44 19-44t19 44z" fill={colors.body} />
      <Path d="M49 96h22q0 16-11 25q-11-9-11-25z" fill={colors.belly} />
      <Mirrored>
        <Path d="M44 133v-3q0-3 3-3h6q3 0 3 3v3z" fill={colors.hoof} />
      </Mirrored>
      <Ears mood={mood} pivot={[36, 58]} sadRotationDegrees={-55}>
        <Path d="M37 61Q14 66 7 43q24-5 32 12z" fill={colors.body} />
        <Path d="M33 58q-13 1-18-10q13-1 18 10z" fill={colors.innerEar} />
      </Ears>
      <Path
        d="M28 68c0-18 14-28 32-28s32 10 32 28c0 16-17 30-32 30S28 84 28 68z"
        fill={colors.head}
      />
      <Path d="M44 90q2-16 16-16t16 16q-6 8-16 8t-16-8z" fill={colors.belly} />
      <Stroke d="M60 48h.1M54 53h.1M66 53h.1" color={colors.belly} width={4} />
      <Eyes mood={mood} x={44} y={68} color={colors.ink} />
      <Cheeks mood={mood} x={38} y={77} />
      <Ellipse cx={60} cy={80} rx={5} ry={3.5} fill={colors.ink} />
      <Mouth mood={mood} y={86} color={colors.ink} neutralPath="M56 88q4 3 8 0" />
    </>
  );
}
