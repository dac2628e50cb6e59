import { useWindowDimensions } from "react-native";

import { MIN_TOUCH_SIZE, Spacing } from "../../constants/Layout";
import { clamp } from "../../domain/math";
import { useIsShortScreen } from "../../hooks/useIsShortScreen";

export const TILE_GAP = Spacing.small;

/** Returns the largest size at which `columnCount` tiles fit within `sideInset` of both screen edges. */
export function useTileSize(columnCount: number, sideInset: number): number {
  const rowWidth = useWindowDimensions().width - 2 * sideInset;
  const maxSize = useIsShortScreen() ? 50 : 62;
  return clamp(Math.floor((rowWidth + TILE_GAP) / columnCount) - TILE_GAP, MIN_TOUCH_SIZE, maxSize);
}
