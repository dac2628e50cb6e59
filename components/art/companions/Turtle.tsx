import type { ReactElement } from "react";
import { Ellipse, G, Path, Rect } from "react-native-svg";

import { GroundShadow } from "../GroundShadow";
import { Stroke } from "../Stroke";
import { resolvePalette } from "./palette";
import { Cheeks } from "./parts/Cheeks";
import { Eyes } from "./parts/Eyes";
import { Mirrored } from "./parts/Mirrored";
import { Mouth } from "./parts/Mouth";
import type { CompanionProps, Mood } from "./types";

const COLORS = {
  head: "#A9C487",
  limb: "#93B274",
  shell: "#4C7C62",
  shellPlate: "#68987A",
  shellRim: "#CDB272",
  ink: "#26301F",
};
const HEAD_OFFSETS: Record<Mood, number> = { neutral: 0, happy: -6, sad: 7 };

export function Turtle({ mood, isLocked }: CompanionProps): ReactElement {
  const colors = resolvePalette(COLORS, isLocked);
  return (
    <>
      <GroundShadow radius={46} />
      <Mirrored>
        <Rect x={25} y={112} width={20} height={22} rx={9} fill={colors.limb} />
        <Stroke
          d={mood === "happy" ? "M20 112Q10 108 7 96" : "M22 116l-8 10"}
          color={colors.limb}
          width={12}
        />
      </Mirrored>
      <Path d="M14 112c0-38 18-62 46-62s46 24 46 62z" fill={colors.shell} />
      <Path d="M49 56q11-3 22 0l4 12-15 9-15-9z" fill={colors.shellPlate} />
      <Mirrored>
        <Path
          d="M44 58l-4 12 12 9-12 10-16-6q6-17 20-25zM22 88l15 6v14H19q0-11 3-20z"
          fill={colors.shellPlate}
        />
      </Mirrored>
      <Stroke d="M15 112q45 14 90 0" color={colors.shellRim} width={9} />
      <G transform={`translate(0 ${HEAD_OFFSETS[mood]})`}>
        <Ellipse cx={60} cy={101} rx={28} ry={23} fill={colors.head} />
        <Eyes mood={mood} x={48} y={99} color={colors.ink} />
        <Cheeks mood={mood} x={42} y={108} />
        <Mouth mood={mood} y={108} color={colors.ink} neutralPath="M54 109q6 5 12 0" />
      </G>
    </>
  );
}
