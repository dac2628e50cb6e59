import type { ReactElement } from "react";

import { romanizeKana } from "../../domain/beginner/romanization";
import type { Word } from "../../domain/content";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";

type WordReadingProps = {
  word: Pick<Word, "kanji" | "kana"> & Partial<Pick<Word, "level">>;
  size?: number;
  isCentered?: boolean;
};

/** The kana of a word that has kanji, or the romaji of a starter word. */
export function WordReading({ word, size, isCentered }: WordReadingProps): ReactElement | null {
  if (word.level === "KANA") {
    return (
      <Text color="foregroundMuted" isCentered={isCentered}>
        {romanizeKana(word.kana)}
      </Text>
    );
  }
  return word.kanji ? (
    <JapaneseText size={size} color="foregroundMuted" isCentered={isCentered}>
      {word.kana}
    </JapaneseText>
  ) : null;
}
