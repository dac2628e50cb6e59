import type { ReactElement } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";

import { GroundShadow } from "../GroundShadow";
import { Stroke } from "../Stroke";
import { resolvePalette } from "./palette";
import { Cheeks } from "./parts/Cheeks";
import { Eyes } from "./parts/Eyes";
import { Mirrored } from "./parts/Mirrored";
import type { CompanionProps, Mood } from "./types";

const COLORS = {
  body: "#68A05A",
  head: "#7DB362",
  limb: "#55904F",
  belly: "#F1EFC9",
  eye: "#FBF6EA",
  tongue: "#E9827C",
  ink: "#26301F",
};
const LEFT_ARM_PATHS: Record<Mood, string> = {
  neutral: "M42 108l4 22m-5 1l5-1 5 1",
  happy: "M38 108q-16 0-24-12",
  sad: "M40 107q3 9 13 11",
};

export function Frog({ mood, isLocked }: CompanionProps): ReactElement {
  const colors = resolvePalette(COLORS, isLocked);
  return (
    <>
      <GroundShadow radius={40} />
      <Mirrored>
        <Ellipse
          cx={31}
          cy={119}
          rx={11}
          ry={15}
          fill={colors.limb}
          transform="rotate(-30 31 119)"
        />
        <Stroke d="M19 131h16" color={colors.limb} width={6} />
      </Mirrored>
      <Ellipse cx={60} cy={110} rx={28} ry={23} fill={colors.body} />
      <Ellipse cx={60} cy={114} rx={17} ry={17} fill={colors.belly} />
      <Mirrored>
        <Stroke d={LEFT_ARM_PATHS[mood]} color={colors.head} width={7} />
        <Circle cx={39} cy={54} r={16} fill={colors.head} />
      </Mirrored>
      <Ellipse cx={60} cy={76} rx={41} ry={25} fill={colors.head} />
      <Mirrored>
        <Circle cx={39} cy={54} r={11} fill={colors.eye} />
        <Circle cx={56} cy={69} r={1.3} fill={colors.limb} />
        {mood === "neutral" && <Circle cx={40} cy={54} r={5.2} fill={colors.ink} />}
      </Mirrored>
      {mood !== "neutral" && <Eyes mood={mood} x={40} y={55} color={colors.ink} />}
      <Cheeks mood={mood} x={31} y={77} />
      {mood === "happy" ? (
        <>
          <Path d="M43 76q17 4 34 0q-2 17-17 17T43 76z" fill={colors.ink} />
          <Ellipse cx={60} cy={88.5} rx={8.5} ry={4.5} fill={colors.tongue} />
        </>
      ) : (
        <Stroke
          d={mood === "sad" ? "M47 85q13-10 26 0" : "M43 78q17 10 34 0"}
          color={colors.ink}
          width={2.4}
        />
      )}
    </>
  );
}
