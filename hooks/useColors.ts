import { useColorScheme } from "react-native";

import { Colors, type Palette } from "../constants/Colors";

export function useColors(): Palette {
  return useColorScheme() === "dark" ? Colors.dark : Colors.light;
}
