import type { ReactElement } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";

import { GroundShadow } from "../GroundShadow";
import { Stroke } from "../Stroke";
import { resolvePalette } from "./palette";
import { Arms } from "./parts/Arms";
import { Cheeks } from "./parts/Cheeks";
import { Ears } from "./parts/Ears";
import { Eyes } from "./parts/Eyes";
import { Mirrored } from "./parts/Mirrored";
import { Mouth } from "./parts/Mouth";
import type { CompanionProps } from "./types";

const COLORS = {
  body: "#D39C52",
  head: "#E0AC62",
  belly: "#FFF8E9",
  scarf: "#3F7D5A",
  ink: "#33291F",
};

export function Dog({ mood, isLocked }: CompanionProps): ReactElement {
  const colors = resolvePalette(COLORS, isLocked);
  return (
    <>
      <GroundShadow radius={34} />
      <Circle cx={93} cy={117} r={13} fill={colors.body} />
      <Stroke d="M89 123q10 1 10-7q-1-6-7-5q-4 2-1 6" color={colors.belly} width={3.2} />
      {mood === "happy" && <Arms mood={mood} color={colors.head} />}
      <Path d="M34 132q-2-44 26-44t26 44z" fill={colors.body} />
      <Path d="M49 132q-2-30 11-30t11 30z" fill={colors.belly} />
      <Mirrored>
        <Ellipse cx={42} cy={130} rx={9} ry={4.5} fill={colors.head} />
      </Mirrored>
      <Path d="M37 92h46q0 12-23 23q-23-11-23-23z" fill={colors.scarf} />
      <Stroke d="M49 102h.1M60 108h.1M71 102h.1M60 101h.1" color={colors.belly} width={2.8} />
      <Ears mood={mood} pivot={[44, 56]} sadRotationDegrees={-48}>
        <Path d="M28 56q-2-16 4-27q2-3 5-1q11 5 17 16z" fill={colors.body} />
        <Path d="M34 48q-1-7 2-13q6 3 9 9z" fill={colors.belly} />
      </Ears>
      <Path d="M23 72c0-20 15-33 37-33s37 13 37 33q0 26-37 26T23 72z" fill={colors.head} />
      <Path
        d="M28 80q4-9 15-5q7 2 10-4q7-7 14 0q3 6 10 4q11-4 15 5q-4 17-32 17T28 80z"
        fill={colors.belly}
      />
      {mood !== "sad" && (
        <Mirrored>
          <Ellipse cx={46} cy={55} rx={4.4} ry={3} fill={colors.belly} />
        </Mirrored>
      )}
      <Eyes mood={mood} x={44} y={66} color={colors.ink} />
      <Cheeks mood={mood} x={38} y={81} />
      <Ellipse cx={60} cy={76} rx={5.5} ry={4} fill={colors.ink} />
      <Mouth mood={mood} y={83} color={colors.ink} neutralPath="M52 84q6 5 8-3q2 8 8 3" />
    </>
  );
}
