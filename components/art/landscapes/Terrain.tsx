import type { ReactElement, ReactNode } from "react";
import { G } from "react-native-svg";

export const TERRAIN_WIDTH = 360;

type TerrainProps = { width: number; children: ReactNode };

/** Scales `children` horizontally from `TERRAIN_WIDTH` to `width`. */
export function Terrain({ width, children }: TerrainProps): ReactElement {
  return <G transform={`scale(${width / TERRAIN_WIDTH} 1)`}>{children}</G>;
}
