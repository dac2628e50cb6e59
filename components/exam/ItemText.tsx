import type { ReactElement } from "react";

import { GAP_TEXT, joinSegmentText, parseSentence } from "../../domain/sentence";
import { JapaneseText } from "../text/JapaneseText";
import { Sentence } from "../word/Sentence";

/** A test item's prompt or option. As on the exam paper, a target is underlined and a gap is not. */
export function ItemText({ markup, size }: { markup: string; size: number }): ReactElement {
  const phrases = parseSentence(markup);
  const segments = phrases.flat();
  // Sentence reserves a line for furigana, which would push plain text off center.
  if (segments.every(({ furigana, isTarget }) => furigana === null && !isTarget)) {
    return (
      <JapaneseText size={size} maxFontSizeMultiplier={1.5}>
        {joinSegmentText(segments)}
      </JapaneseText>
    );
  }
  return <Sentence phrases={phrases} size={size} underlinesTarget={!markup.includes(GAP_TEXT)} />;
}
