import type { ReactElement } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";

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
  body: "#8F9198",
  head: "#A2A4AA",
  marking: "#70727C",
  belly: "#FBF3E2",
  innerEar: "#E9A9A6",
  collar: "#C9503C",
  bell: "#E3B341",
  ink: "#2A2635",
};

export function Cat({ mood, isLocked }: CompanionProps): ReactElement {
  const colors = resolvePalette(COLORS, isLocked);
  return (
    <>
      <GroundShadow radius={32} />
      <Stroke
        d={mood === "sad" ? "M80 126q14 4 28 2" : "M80 127q20 1 19-14q-1-11 7-14"}
        color={colors.marking}
        width={9}
      />
      {mood === "happy" && (
        <>
          <Stroke d="M42 110q-20-2-25-18" color={colors.body} width={12} />
          <Circle cx={16.5} cy={90} r={7} fill={colors.head} />
          <Circle cx={16.5} cy={90} r={3.2} fill={colors.innerEar} />
        </>
      )}
      <Path d="M35 132q-2-44 25-44t25 44z" fill={colors.body} />
      <Path d="M48 132q-2-34 12-34t12 34z" fill={colors.belly} />
      <Mirrored>
        <Stroke d="M38 114l5 1M37 122h5" color={colors.marking} width={3} />
      </Mirrored>
      <Stroke d="M44 96q16 8 32 0" color={colors.collar} width={5} />
      <Circle cx={60} cy={104} r={5} fill={colors.bell} />
      <Ears mood={mood} pivot={[46, 60]} sadRotationDegrees={-30}>
        <Path d="M25 60q-2-18 2-29q1-3 4-2q12 4 22 14z" fill={colors.body} />
        <Path d="M31 52q-1-9 1-16q7 3 12 8z" fill={colors.innerEar} />
      </Ears>
      <Ellipse cx={60} cy={69} rx={38} ry={28} fill={colors.head} />
      <Path d="M60 64q5 12 22 16q4 6 0 12q-22 10-44 0q-4-6 0-12q17-4 22-16z" fill={colors.belly} />
      <Stroke d="M60 43v11M51 44l1 6M69 44l-1 6" color={colors.marking} width={3.5} />
      <Mirrored>
        <Stroke d="M32 75l-16-2M33 80l-14 3" color={colors.marking} width={1.6} />
      </Mirrored>
      <Eyes mood={mood} x={43} y={68} color={colors.ink} />
      <Cheeks mood={mood} x={37} y={77} />
      <Path d="M56 76q4-1.5 8 0q-1 4-4 4.5q-3-.5-4-4.5z" fill={colors.innerEar} />
      <Mouth mood={mood} y={83} color={colors.ink} neutralPath="M53 84q5 4 7-2.5q2 6.5 7 2.5" />
    </>
  );
}
