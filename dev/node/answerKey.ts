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

/** Returns the character, the romaji and the other script's character of each kana item. */
function listKanaForms(): (string | undefined)[][] {
  const { kanaItems } = readSnapshotForest("beginner");
  return kanaItems.map(({ char, romaji, pairId }) => [
    char,
    romaji,
    kanaItems.find(({ id }) => id === pairId)?.char,
  ]);
}

/** Solves a word or kana question from what the screen shows, by a lookup in the content. */
export function findCorrectOptionIndex(
  prompt: string,
  options: string[],
  locale: Locale = "en"
): number {
  function findIndex(formLists: (string | undefined)[][]): number {
    const answers = formLists.filter((forms) => forms.includes(prompt)).flat();
    return options.findIndex((option) => answers.includes(option));
  }
  const wordIndex = findIndex(
    listAllWords(locale).map((word) => [getSpelling(word), word.kana, formatMeanings(word)])
  );
  const index = wordIndex === -1 ? findIndex(listKanaForms()) : wordIndex;
  if (index === -1) {
    throw new Error(`No option of [${options.join(", ")}] answers the prompt ${prompt}`);
  }
  return index;
}
