import { sortBy } from "es-toolkit";

import type { Transaction } from "../database/database.ts";
import { WORD_FOREST_IDS, WORD_LEVELS } from "./schemas.ts";
import { type WordRow, words } from "./tables.ts";

const HEADWORD_COLUMNS = {
  id: words.id,
  level: words.level,
  forestId: words.forestId,
  kanji: words.kanji,
  kana: words.kana,
  alternateSpellings: words.alternateSpellings,
  alternateReadings: words.alternateReadings,
  tags: words.tags,
};

/** A word without its meanings and example. */
export type Headword = Pick<WordRow, keyof typeof HEADWORD_COLUMNS>;

/** Returns every word in teaching order: JLPT words by level and rank, then each forest by rank. */
export async function readHeadwords(transaction: Transaction): Promise<Headword[]> {
  const headwords = await transaction
    .select(HEADWORD_COLUMNS)
    .from(words)
    .orderBy(words.rank, words.id);
  return sortBy(headwords, [
    (word) => WORD_FOREST_IDS.indexOf(word.forestId),
    (word) => (isJlptWord(word) ? WORD_LEVELS.indexOf(word.level) : 0),
  ]);
}

export function isJlptWord(word: Pick<Headword, "forestId">): boolean {
  return word.forestId === "personal";
}

export function getSpelling(word: Pick<Headword, "kanji" | "kana">): string {
  return word.kanji ?? word.kana;
}

/** Indexes `headwords` by their usual and their alternate spellings. */
export function indexBySpelling(headwords: Headword[]): Map<string, Headword[]> {
  const wordsBySpelling = new Map<string, Headword[]>();
  for (const word of headwords) {
    for (const spelling of [getSpelling(word), ...word.alternateSpellings]) {
      wordsBySpelling.set(spelling, [...(wordsBySpelling.get(spelling) ?? []), word]);
    }
  }
  return wordsBySpelling;
}
