import type { ReactElement } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";

import { GroundShadow } from "../GroundShadow";
import { Stroke } from "../Stroke";
import { resolvePalette } from "./palette";
import { Cheeks } from "./parts/Cheeks";
import { Ears } from "./parts/Ears";
import { Mirrored } from "./parts/Mirrored";
import { Tear } from "./parts/Tear";
import type { CompanionProps } from "./types";

const COLORS = {
  body: "#837E9C",
  wing: "#6F6A86",
  belly: "#EDE6D6",
  marking: "#B7AE9A",
  face: "#FBF6EA",
  beak: "#E3A23B",
  ink: "#2A2635",
};

export function Owl({ mood, isLocked }: CompanionProps): ReactElement {
  const colors = resolvePalette(COLORS, isLocked);
  return (
    <>
      <GroundShadow radius={30} />
      <Ears mood={mood} pivot={[50, 62]} sadRotationDegrees={-26}>
        <Path d="M28 52l-2-22 22 12-10 16z" fill={colors.wing} />
      </Ears>
      {mood === "happy" && (
        <Mirrored>
          <Path d="M28 104Q4 98 3 68q16 2 27 14z" fill={colors.wing} />
        </Mirrored>
      )}
      <Ellipse cx={60} cy={85} rx={38} ry={46} fill={colors.body} />
      <Circle cx={60} cy={106} r={23} fill={colors.belly} />
      <Stroke d="M48 102q4 5 8 0m8 0q4 5 8 0M56 113q4 5 8 0" color={colors.marking} width={2} />
      <Mirrored>
        <Circle cx={44} cy={66} r={15} fill={colors.face} />
        {mood === "happy" ? (
          <Stroke d="M38 68q7-11 14 0" color={colors.ink} width={3.6} />
        ) : (
          <Circle cx={46} cy={mood === "sad" ? 69 : 66} r={6} fill={colors.ink} />
        )}
        {mood === "sad" && <Path d="M29 68a15 15 0 0 1 27.5-10.5z" fill={colors.wing} />}
      </Mirrored>
      {mood === "sad" && <Tear x={80} y={75} />}
      <Cheeks mood={mood} x={36} y={78} />
      <Path d="M55 76h10l-5 10z" fill={colors.beak} />
      <Stroke d="M46 132h10M64 132h10" color={colors.beak} width={4} />
    </>
  );
}
