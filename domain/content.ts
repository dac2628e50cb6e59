import { listKanji } from "./text/japaneseText";

/** From easiest to hardest. */
export const JLPT_LEVELS = ["N5", "N4", "N3", "N2", "N1"] as const;
export type JlptLevel = (typeof JLPT_LEVELS)[number];

export const THEMED_FOREST_IDS = [
  "kanji",
  "idioms",
  "loanwords",
  "homophones",
  "advanced",
] as const;
export type ThemedForestId = (typeof THEMED_FOREST_IDS)[number];

export const FOREST_IDS = ["personal", "beginner", ...THEMED_FOREST_IDS] as const;
export type ForestId = (typeof FOREST_IDS)[number];

export type PartOfSpeech =
  | "noun"
  | "suru_verb"
  | "godan_verb"
  | "ichidan_verb"
  | "irregular_verb"
  | "i_adjective"
  | "na_adjective"
  | "adverb"
  | "pronoun"
  | "prenominal"
  | "conjunction"
  | "numeral"
  | "counter"
  | "affix"
  | "expression";

/** A word with its meanings and translation in one locale. */
export type Word = {
  id: string;
  level: JlptLevel | "KANA";
  /** The forest that owns the word. Other forests may list it too. */
  forestId: ForestId;
  /** Sort key within the level, commonest first. */
  rank: number;
  kanji: string | null;
  kana: string;
  alternateSpellings: string[];
  alternateReadings: string[];
  /** Readings of other words that have the same spelling. */
  homographReadings: string[];
  synonyms: string[];
  partsOfSpeech: PartOfSpeech[];
  tags: string[];
  meanings: string[];
  englishMeanings: string[];
  /** In the markup that `parseSentence` reads. */
  exampleJa: string;
  exampleTranslation: string;
  clozeDistractors: string[];
  /** Phrase numbers from 1, inclusive. */
  shufflePhraseRange: { start: number; end: number } | null;
  audioUrl: string | null;
};

export type KanaItem = {
  id: string;
  char: string;
  romaji: string;
  script: "hira" | "kata";
  kind: "basic" | "dakuon" | "yoon" | "combo";
  /** The chart row or, for a combo, its set of minimal contrasts. */
  group: string;
  /** The same sound in the other script. */
  pairId: string | null;
  /** SVG paths in a 109 × 109 box, one list per character of `char`. */
  strokes: string[][];
  example: { kana: string; meaning: string } | null;
  audioUrl: string | null;
};

export type Kanji = {
  character: string;
  level: JlptLevel;
  meaning: string;
  onReadings: string[];
  /** In KANJIDIC notation: "." precedes okurigana and "-" marks an affix. */
  kunReadings: string[];
  koreanReadings: string[];
  vietnameseReadings: string[];
  pinyinReadings: string[];
  strokeCount: number;
};

export type ExamItem = {
  id: string;
  level: JlptLevel;
  type: "paraphrase" | "usage" | "word_formation";
  wordId: string | null;
  prompt: string;
  answer: string;
  distractors: string[];
};

/** A section of a forest, such as one kanji with its words. */
export type WordGroup = { label: string | null; level: JlptLevel | null; wordIds: string[] };

/** A recording, if there is one, and the kana that speech synthesis reads otherwise. */
export type Pronunciation = Pick<Word, "kana" | "audioUrl">;

export function getSpelling(word: Pick<Word, "kanji" | "kana">): string {
  return word.kanji ?? word.kana;
}

export function listSpellings(word: Word): string[] {
  return [getSpelling(word), ...word.alternateSpellings];
}

export function listReadings(word: Word): string[] {
  return [word.kana, ...word.alternateReadings];
}

export function listForms(word: Word): string[] {
  return [...listSpellings(word), ...listReadings(word)];
}

/** Chinese meanings take a full-width separator. */
export function formatMeanings({ meanings }: Pick<Word, "meanings">): string {
  const isChinese = meanings.some((meaning) => listKanji(meaning).length > 0);
  return meanings.join(isChinese ? "；" : "; ");
}

/** Removes notes in parentheses: "to open (a door)" gives "to open". */
export function removeMeaningNotes(meaning: string): string {
  return meaning.replace(/[(（][^)）]*[)）]/g, "").trim();
}

export function isThemedForestId(value: unknown): value is ThemedForestId {
  return THEMED_FOREST_IDS.some((forestId) => forestId === value);
}

export function parseThemedForestId(value: unknown): ThemedForestId | undefined {
  return isThemedForestId(value) ? value : undefined;
}

export function isJlptLevel(value: unknown): value is JlptLevel {
  return JLPT_LEVELS.some((level) => level === value);
}

/** Tells the id of a word (`w00001`) from the id of a kana item (`hira-a`, `combo-kitte`). */
export function isWordId(id: string): boolean {
  return id.startsWith("w");
}
