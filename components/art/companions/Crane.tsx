import type { ReactElement } from "react";
import { Ellipse, G, Path } from "react-native-svg";

import { GroundShadow } from "../GroundShadow";
import { Stroke } from "../Stroke";
import { resolvePalette } from "./palette";
import { Cheeks } from "./parts/Cheeks";
import { Eyes } from "./parts/Eyes";
import type { CompanionProps, Mood } from "./types";

const COLORS = {
  body: "#FFFDF7",
  wing: "#DDD9CC",
  marking: "#55555F",
  crown: "#D04A3C",
  beak: "#E3A23B",
  leg: "#8A7B66",
  ink: "#2A2635",
};
const WING_ROTATION_DEGREES: Record<Mood, number> = { neutral: 0, happy: -48, sad: 24 };

export function Crane({ mood, isLocked }: CompanionProps): ReactElement {
  const colors = resolvePalette(COLORS, isLocked);
  const plumage = { fill: colors.body, stroke: colors.wing, strokeWidth: 1.5 };
  return (
    <>
      <GroundShadow radius={30} />
      <Stroke
        d={`M58 110v22h-8${mood === "happy" ? "M70 110l10 10-14 4" : "M71 110v22h-7"}`}
        color={colors.leg}
        width={3}
      />
      <Path
        d="M84 82q22 2 27 19q-5 1-9-2q4 6 3 13q-6-1-9-6q0 6-3 10L78 104z"
        fill={colors.marking}
      />
      <Path d="M34 88q0-11 12-11q8 2 18-1q26-2 32 18q-6 20-32 20q-30 0-30-26z" {...plumage} />
      <Path d="M41 52h15q-8 16-3 28q-9 9-19.5 6Q33 70 41 52z" fill={colors.marking} />
      <Path
        d="M58 90q8-11 24-5q10 4 16 12q-4 3-9 1q0 5-8 3q-2 5-9 3q-16-2-14-14z"
        fill={colors.wing}
        transform={`rotate(${WING_ROTATION_DEGREES[mood]} 62 90)`}
      />
      <G transform={mood === "sad" ? "translate(-14 5) rotate(-12 60 44)" : "translate(-10 -6)"}>
        <Ellipse cx={61} cy={44} rx={26} ry={22} {...plumage} />
        <Path d="M47 24.5q14-7.5 28 0q-3 8-14 8t-14-8z" fill={colors.crown} />
        <Eyes mood={mood} x={48} y={43} color={colors.ink} />
        <Cheeks mood={mood} x={43} y={50} />
        <Path d="M57 48q7 1 4 9L24 62z" fill={colors.beak} />
      </G>
    </>
  );
}
