import type { ReactElement } from "react";
import { Circle } from "react-native-svg";

import { Stroke } from "../../Stroke";
import type { Mood } from "../types";
import { Mirrored } from "./Mirrored";
import { Tear } from "./Tear";

type EyesProps = {
  mood: Mood;
  /** The center of the left eye. */
  x: number;
  y: number;
  color: string;
};

export function Eyes({ mood, x, y, color }: EyesProps): ReactElement {
  switch (mood) {
    case "neutral":
      return (
        <Mirrored>
          <Circle cx={x} cy={y} r={3.6} fill={color} />
        </Mirrored>
      );
    case "happy":
      return (
        <Mirrored>
          <Stroke d={`M${x - 5} ${y + 1.5}q5-8 10 0`} color={color} width={3} />
        </Mirrored>
      );
    case "sad":
      return (
        <>
          <Mirrored>
            <Circle cx={x} cy={y + 1} r={4} fill={color} />
            <Circle cx={x + 1} cy={y - 0.4} r={1.4} fill="#FFFFFF" />
            <Stroke d={`M${x - 6} ${y - 5}q6 0 9-4`} color={color} width={2} />
          </Mirrored>
          <Tear x={123 - x} y={y + 5} />
        </>
      );
  }
}
