import type { ReactElement } from "react";
import { Ellipse, Path } from "react-native-svg";

import { Stroke } from "../../Stroke";
import type { Mood } from "../types";

type MouthProps = {
  mood: Mood;
  y: number;
  color: string;
  /** Path data for the "neutral" mood, which has no mouth if this is omitted. */
  neutralPath?: string;
};

export function Mouth({ mood, y, color, neutralPath }: MouthProps): ReactElement | null {
  switch (mood) {
    case "neutral":
      return neutralPath ? <Stroke d={neutralPath} color={color} width={1.8} /> : null;
    case "happy":
      return (
        <>
          <Path d={`M53.5 ${y}q6.5 1.5 13 0q-.5 8-6.5 8t-6.5-8z`} fill={color} />
          <Ellipse cx={60} cy={y + 5.6} rx={3.6} ry={2.3} fill="#E9827C" />
        </>
      );
    case "sad":
      return <Stroke d={`M55.5 ${y + 4}q4.5-5 9 0`} color={color} width={2} />;
  }
}
