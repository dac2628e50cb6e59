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
  body: "#D3BFA8",
  head: "#E0CEB9",
  limb: "#C4AD94",
  belly: "#FFFAF0",
  innerEar: "#E9A3A3",
  nose: "#CF7778",
  ink: "#33291F",
};

export function Rabbit({ mood, isLocked }: CompanionProps): ReactElement {
  const colors = resolvePalette(COLORS, isLocked);
  return (
    <>
      <GroundShadow radius={32} />
      <Circle cx={88} cy={122} r={9} fill={colors.belly} />
      <Ellipse cx={60} cy={111} rx={26} ry={22} fill={colors.body} />
      <Ellipse cx={60} cy={115} rx={14} ry={15} fill={colors.belly} />
      <Arms mood={mood} color={colors.limb} />
      <Mirrored>
        <Ellipse cx={43} cy={130} rx={11} ry={5} fill={colors.limb} />
      </Mirrored>
      <Ears mood={mood} pivot={[42, 52]} sadRotationDegrees={-112}>
        <Path d="M39 56C28 36 30 8 41 8s15 28 11 48z" fill={colors.body} />
        <Path d="M43 50c-6-12-6-33-1.5-33S49 38 48 50z" fill={colors.innerEar} />
      </Ears>
      <Path d="M25 77c0-18 14-32 35-32s35 14 35 32q0 22-35 22T25 77z" fill={colors.head} />
      <Ellipse cx={60} cy={85} rx={15} ry={12} fill={colors.belly} />
      <Eyes mood={mood} x={43} y={72} color={colors.ink} />
      <Cheeks mood={mood} x={36} y={82} />
      <Path d="M55.5 78q4.5-2 9 0q-1 4-4.5 5q-3.5-1-4.5-5z" fill={colors.nose} />
      <Mouth mood={mood} y={85} color={colors.ink} neutralPath="M54 87q4 3 6-3q2 6 6 3" />
    </>
  );
}
