import { useColorScheme } from "react-native";

import { type LandscapePalette, Landscapes } from "../../constants/Landscapes";
import type { ForestId } from "../../domain/content";

export function useLandscapePalette(forestId: ForestId): LandscapePalette {
  return Landscapes[forestId][useColorScheme() === "dark" ? "dark" : "light"];
}
