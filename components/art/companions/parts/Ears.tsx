import type { ReactElement, ReactNode } from "react";
import { G } from "react-native-svg";

import type { Mood } from "../types";
import { Mirrored } from "./Mirrored";

type EarsProps = {
  mood: Mood;
  pivot: readonly [x: number, y: number];
  sadRotationDegrees: number;
  children: ReactNode;
};

/** Mirrors the left ear in `children`, rotated around `pivot` when `mood` is "sad". */
export function Ears({ mood, pivot, sadRotationDegrees, children }: EarsProps): ReactElement {
  return (
    <Mirrored>
      <G transform={`rotate(${mood === "sad" ? sadRotationDegrees : 0} ${pivot.join(" ")})`}>
        {children}
      </G>
    </Mirrored>
  );
}
