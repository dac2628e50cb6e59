import type { JlptLevel } from "../content";

/** In the order of the exam paper. */
export const ITEM_TYPES = [
  "kanji_reading",
  "orthography",
  "word_formation",
  "context",
  "paraphrase",
  "usage",
] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const TEST_ITEM_COUNT = 30;

const ITEM_COUNTS: Record<ItemType, Record<JlptLevel, number>> = {
  kanji_reading: { N5: 10, N4: 8, N3: 7, N2: 5, N1: 7 },
  orthography: { N5: 7, N4: 5, N3: 5, N2: 5, N1: 0 },
  word_formation: { N5: 0, N4: 0, N3: 0, N2: 3, N1: 0 },
  context: { N5: 9, N4: 9, N3: 10, N2: 7, N1: 9 },
  paraphrase: { N5: 4, N4: 4, N3: 4, N2: 5, N1: 7 },
  usage: { N5: 0, N4: 4, N3: 4, N2: 5, N1: 7 },
};

/** An item before its options are shuffled. Texts are in the markup that `parseSentence` reads. */
export type ItemDraft = {
  type: ItemType;
  wordId: string | null;
  prompt: string;
  answer: string;
  distractors: string[];
};

export type TestItem = Pick<ItemDraft, "type" | "wordId" | "prompt"> & {
  options: string[];
  answerIndex: number;
  points: number;
};

/** Returns the item types that a test at `level` has, in order. */
export function listItemCounts(level: JlptLevel): { type: ItemType; count: number }[] {
  return ITEM_TYPES.map((type) => ({ type, count: ITEM_COUNTS[type][level] })).filter(
    ({ count }) => count > 0
  );
}

/** The N5 and N4 papers give instructions in kana and paraphrase whole sentences. */
export function isElementaryLevel(level: JlptLevel): boolean {
  return level === "N5" || level === "N4";
}
