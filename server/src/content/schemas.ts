import { z } from "zod";

import { type ForestId, forestIdSchema, JLPT_LEVELS, jlptLevelSchema } from "../schemas.ts";

export const WORD_LEVELS = [...JLPT_LEVELS, "KANA"] as const;
export const KANA_SCRIPTS = ["hira", "kata"] as const;
export const KANA_KINDS = ["basic", "dakuon", "yoon", "combo"] as const;
export const EXAM_ITEM_TYPES = ["paraphrase", "usage", "word_formation"] as const;
export const PARTS_OF_SPEECH = [
  "noun",
  "suru_verb",
  "godan_verb",
  "ichidan_verb",
  "irregular_verb",
  "i_adjective",
  "na_adjective",
  "adverb",
  "pronoun",
  "prenominal",
  "conjunction",
  "numeral",
  "counter",
  "affix",
  "expression",
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

/** The forests that have words of their own. The others only list JLPT words. */
export const WORD_FOREST_IDS = ["personal", "beginner", "idioms", "loanwords", "advanced"] as const;

export function isVipOnly(forestId: ForestId): boolean {
  return forestId !== "personal" && forestId !== "beginner";
}

const stringsSchema = z.array(z.string());
// A union keeps the reference to the JlptLevel component, which `nullable()` would intersect.
const nullableLevelSchema = z.union([jlptLevelSchema, z.null()]);

const wordSchema = z
  .object({
    id: z.string(),
    level: z.enum(WORD_LEVELS),
    forestId: forestIdSchema,
    rank: z.int(),
    kanji: z.string().nullable(),
    kana: z.string(),
    alternateSpellings: stringsSchema,
    alternateReadings: stringsSchema,
    homographReadings: stringsSchema.describe("Readings of other words with this spelling"),
    synonyms: stringsSchema,
    partsOfSpeech: z.array(z.enum(PARTS_OF_SPEECH).meta({ id: "PartOfSpeech" })),
    tags: stringsSchema,
    meanings: stringsSchema,
    englishMeanings: stringsSchema,
    exampleJa: z.string().describe("Sentence markup"),
    exampleTranslation: z.string(),
    clozeDistractors: stringsSchema.describe("Sentence markup"),
    shufflePhraseRange: z
      .object({ start: z.int(), end: z.int() })
      .nullable()
      .describe("Phrase numbers from 1, inclusive"),
    audioUrl: z.string().nullable(),
  })
  .meta({ id: "Word" });
export type Word = z.infer<typeof wordSchema>;
export type PhraseRange = NonNullable<Word["shufflePhraseRange"]>;

export const wordPageSchema = z
  .object({
    version: z.int(),
    totalCount: z.int(),
    nextOffset: z.int().nullable(),
    words: z.array(wordSchema),
  })
  .meta({ id: "WordPage" });
export type WordPage = z.infer<typeof wordPageSchema>;

const kanaItemSchema = z
  .object({
    id: z.string(),
    char: z.string(),
    romaji: z.string(),
    script: z.enum(KANA_SCRIPTS),
    kind: z.enum(KANA_KINDS),
    group: z.string().describe("The chart row, or the contrast set of a combo"),
    pairId: z.string().nullable(),
    strokes: z.array(stringsSchema).describe("SVG paths per character, in a 109×109 box"),
    example: z.object({ kana: z.string(), meaning: z.string() }).nullable(),
    audioUrl: z.string().nullable(),
  })
  .meta({ id: "KanaItem" });
export type KanaItem = z.infer<typeof kanaItemSchema>;

export const forestSchema = z
  .object({
    id: forestIdSchema,
    type: forestIdSchema,
    vipOnly: z.boolean(),
    version: z.int(),
    wordCount: z.int(),
    sizeBytes: z.int().describe("Uncompressed text, strokes and recordings of all that it lists"),
  })
  .meta({ id: "Forest" });
export type Forest = z.infer<typeof forestSchema>;

const wordGroupSchema = z
  .object({ label: z.string().nullable(), level: nullableLevelSchema, wordIds: stringsSchema })
  .meta({ id: "WordGroup" });
export type WordGroup = z.infer<typeof wordGroupSchema>;

export const forestContentSchema = z
  .object({
    id: forestIdSchema,
    version: z.int(),
    requiredLevels: z.array(jlptLevelSchema).describe("Levels of the JLPT words in groups"),
    groups: z.array(wordGroupSchema),
    words: z.array(wordSchema).describe("The forest's own words, without JLPT words"),
    kanaItems: z.array(kanaItemSchema),
  })
  .meta({ id: "ForestContent" });
export type ForestContent = z.infer<typeof forestContentSchema>;

export const kanjiSchema = z
  .object({
    character: z.string(),
    level: jlptLevelSchema,
    meaning: z.string().describe("Empty until a row for this kanji is imported"),
    onReadings: stringsSchema,
    kunReadings: stringsSchema,
    koreanReadings: stringsSchema,
    vietnameseReadings: stringsSchema,
    pinyinReadings: stringsSchema,
    strokeCount: z.int(),
  })
  .meta({ id: "Kanji" });
export type Kanji = z.infer<typeof kanjiSchema>;

export const kanjiStrokesSchema = z.object({ character: z.string(), paths: stringsSchema });
export type KanjiStrokes = z.infer<typeof kanjiStrokesSchema>;

export const examItemSchema = z
  .object({
    id: z.string(),
    level: jlptLevelSchema,
    type: z.enum(EXAM_ITEM_TYPES),
    wordId: z.string().nullable(),
    prompt: z.string(),
    answer: z.string(),
    distractors: stringsSchema,
  })
  .meta({ id: "ExamItem" });
export type ExamItem = z.infer<typeof examItemSchema>;

export const recordingSourceSchema = z.object({
  credit: z.string(),
  license: z.string(),
  url: z.string().nullable(),
  recordingCount: z.int(),
});
export type RecordingSource = z.infer<typeof recordingSourceSchema>;
