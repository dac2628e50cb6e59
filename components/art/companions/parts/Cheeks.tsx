import type { ReactElement } from "react";
import { Ellipse } from "react-native-svg";

import type { Mood } from "../types";
import { Mirrored } from "./Mirrored";

type CheeksProps = { mood: Mood; x: number; y: number };

/** Renders only when `mood` is "happy". `x` and `y` are the center of the left cheek. */
export function Cheeks({ mood, x, y }: CheeksProps): ReactElement | null {
  return mood === "happy" ? (
    <Mirrored>
      <Ellipse cx={x} cy={y} rx={5.5} ry={3.4} fill="#F0958A" opacity={0.85} />
    </Mirrored>
  ) : null;
}
