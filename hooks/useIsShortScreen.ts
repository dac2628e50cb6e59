import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 740;

/** On a short screen a question's controls shrink, so that it fits without scrolling. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
