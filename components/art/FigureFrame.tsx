import type { ReactElement, ReactNode } from "react";
import { Svg } from "react-native-svg";

type FigureFrameProps = { width: number; children: ReactNode };

/** The 120 × 140 view box of trees and companions. The baseline is y = 133. */
export function FigureFrame({ width, children }: FigureFrameProps): ReactElement {
  return (
    <Svg aria-hidden width={width} height={(width * 140) / 120} viewBox="0 0 120 140">
      {children}
    </Svg>
  );
}
