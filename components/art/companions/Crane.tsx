import type { ReactElement } from "react";
import { Ellipse, G, Path } from "react-native-svg";

import { GroundShadow } from "../GroundShadow";
import { Stroke } from "../Stroke";
import { resolvePalette } from "./palette";
import { Cheeks } from "./parts/Cheeks";
import { Eyes } from "./parts/Eyes";
import { Mirrored } from "./parts/Mirrored";
import type { CompanionProps, Mood } from "./types";

const COLORS = {
  body: "#FFFDF7",
  wing: "#DDD9CC",
  marking: "#4A4A52",
  crown: "#D04A3C",
  beak: "#E3A23B",
  leg: "#8A7B66",
  ink: "#2A2635",
};
const WING_ROTATION_DEGREES: Record<Mood, number> = { neutral: 0, happy: 88, sad: -14 };

export function Crane({ mood, isLocked }: CompanionProps): ReactElement {
  const colors = resolvePalette(COLORS, isLocked);
  return (
    <>
      <GroundShadow radius={28} />
      <Mirrored>
        <Stroke d="M52 114v18m-6 1l6-1 4 1" color={colors.leg} width={3} />
      </Mirrored>
      <Ellipse cx={60} cy={99} rx={26} ry={21} fill={colors.wing} />
      <Ellipse cx={60} cy={97} rx={23} ry={19} fill={colors.body} />
      <Mirrored>
        <G transform={`rotate(${WING_ROTATION_DEGREES[mood]} 41 89)`}>
          <Path d="M24 101q-3 10-1 18l5-4 2 7 5-7 4 3 4-16z" fill={colors.marking} />
          <Path d="M44 82q-19 3-21 24q4 3 7 0q3 4 6 0q4 2 7-2q4-12 1-22z" fill={colors.wing} />
        </G>
      </Mirrored>
      <Path d="M52 58h16q-3 14 1 24l-9 8-9-8q4-10 1-24z" fill={colors.marking} />
      <G transform={`translate(0 ${mood === "sad" ? 9 : 0})`}>
        <Ellipse cx={60} cy={44} rx={27} ry={23} fill={colors.wing} />
        <Ellipse cx={60} cy={43.5} rx={25.5} ry={21.5} fill={colors.body} />
        <Path d="M38 57q22 4 44 0q-8 10-22 10T38 57z" fill={colors.marking} />
        <Path d="M46 24q14-8 28 0q-3 9-14 9t-14-9z" fill={colors.crown} />
        <Eyes mood={mood} x={47} y={43} color={colors.ink} />
        <Cheeks mood={mood} x={43} y={51} />
        <Path d="M54.5 50q5.5-6 11 0L60 71z" fill={colors.beak} />
      </G>
    </>
  );
}
