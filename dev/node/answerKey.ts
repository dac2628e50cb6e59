import {
  formatMeanings,
  getSpelling,
  JLPT_LEVELS,
  THEMED_FOREST_IDS,
  type Word,
} from "../../domain/content";
import type { Locale } from "../../domain/locale";
import { readSnapshotForest, readSnapshotWords } from "./contentSnapshot";

const wordsByLocale = new Map<Locale, Word[]>();

export function listAllWords(locale: Locale = "en"): Word[] {
  const words = wordsByLocale.get(locale) ?? [
    ...JLPT_LEVELS.flatMap((level) => readSnapshotWords(level, locale)),
    ...(["beginner", ...THEMED_FOREST_IDS] as const).flatMap(
      (forestId) => readSnapshotForest(forestId, locale).words
    ),
  ];
  wordsByLocale.set(locale, words);
  return words;
}

/** Solves a word question from what the screen shows, by looking the prompt up in the word bank. */
export function findCorrectOptionIndex(
  prompt: string,
  options: string[],
  locale: Locale = "en"
): number {
  const answers = listAllWords(locale)
    .map((word) => [getSpelling(word), word.kana, formatMeanings(word)])
    .filter((forms) => forms.includes(prompt))
    .flat();
  const index = options.findIndex((option) => answers.includes(option));
  if (index === -1) {
    throw new Error(`No option of [${options.join(", ")}] answers the prompt ${prompt}`);
  }
  return index;
}
