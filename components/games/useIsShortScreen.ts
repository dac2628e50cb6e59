import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 740;

/** On a short screen the host and the tiles shrink, so that a board fits without scrolling. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
