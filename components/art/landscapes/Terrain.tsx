import type { ReactElement, ReactNode } from "react";
import { G } from "react-native-svg";

const REFERENCE_WIDTH = 360;

type TerrainProps = { width: number; children: ReactNode };

/** Scales `children` horizontally from a 360-unit coordinate space to `width`. */
export function Terrain({ width, children }: TerrainProps): ReactElement {
  return <G transform={`scale(${width / REFERENCE_WIDTH} 1)`}>{children}</G>;
}
