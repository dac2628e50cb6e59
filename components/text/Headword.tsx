import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { Spacing } from "../../constants/Layout";
import { clamp } from "../../domain/math";
import { JapaneseText } from "./JapaneseText";

const MIN_SIZE = 26;

type HeadwordProps = { text: string; maxSize?: number; testID?: string };

/** A Japanese word, as large as fits on one line of a card. */
export function Headword({ text, maxSize = 72, testID }: HeadwordProps): ReactElement {
  const { width } = useWindowDimensions();
  const size = clamp(
    Math.floor((width - 4 * Spacing.screen - Spacing.small) / text.length),
    MIN_SIZE,
    maxSize
  );
  return (
    <JapaneseText size={size} isCentered testID={testID}>
      {text}
    </JapaneseText>
  );
}
