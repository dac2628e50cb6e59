import { useColorScheme } from "react-native";

import { type LandscapePalette, Landscapes } from "../../constants/Landscapes";
import type { ForestId } from "../../domain/content";

export function useLandscapePalette(forestId: ForestId): LandscapePalette {
  return Landscapes[forestId][useColorScheme() === "dark" ? "dark" : "light"];
}

/** The color along the bottom edge of every row, for the area below the list. */
export function useGroundColor(forestId: ForestId): string {
  return useLandscapePalette(forestId).ground;
}
