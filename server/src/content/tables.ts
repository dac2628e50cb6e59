import { index, integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";

import { FOREST_IDS, JLPT_LEVELS } from "../schemas.ts";
import type { Localized } from "./locales.ts";
import {
  EXAM_ITEM_TYPES,
  KANA_KINDS,
  KANA_SCRIPTS,
  PARTS_OF_SPEECH,
  type PhraseRange,
  WORD_FOREST_IDS,
  WORD_LEVELS,
  type WordGroup,
} from "./schemas.ts";

export const words = pgTable(
  "words",
  {
    id: text().primaryKey(),
    level: text({ enum: WORD_LEVELS }).notNull(),
    forestId: text({ enum: WORD_FOREST_IDS }).notNull(),
    rank: integer().notNull(),
    kanji: text(),
    kana: text().notNull(),
    alternateSpellings: text().array().notNull(),
    alternateReadings: text().array().notNull(),
    synonyms: text().array().notNull(),
    partsOfSpeech: text({ enum: PARTS_OF_SPEECH }).array().notNull(),
    tags: text().array().notNull(),
    meanings: jsonb().$type<Localized<string[]>>().notNull(),
    exampleJa: text().notNull(),
    clozeDistractors: text().array().notNull(),
    shufflePhraseRange: jsonb().$type<PhraseRange>(),
    exampleTranslations: jsonb().$type<Localized<string>>().notNull(),
  },
  (table) => [index("words_order_index").on(table.forestId, table.level, table.rank, table.id)]
);
export type WordRow = typeof words.$inferSelect;

export const kanaItems = pgTable("kana_items", {
  id: text().primaryKey(),
  sortOrder: integer().notNull(),
  kana: text().notNull(),
  romaji: text().notNull(),
  script: text({ enum: KANA_SCRIPTS }).notNull(),
  kind: text({ enum: KANA_KINDS }).notNull(),
  group: text().notNull(),
  example: jsonb().$type<{ kana: string; meanings: Localized<string> }>(),
  strokes: jsonb().$type<string[][]>().notNull(),
});
export type KanaItemRow = typeof kanaItems.$inferSelect;

export const kanjiMeanings = pgTable("kanji_meanings", {
  character: text().primaryKey(),
  meanings: jsonb().$type<Localized<string[]>>().notNull(),
});
export type KanjiMeaningRow = typeof kanjiMeanings.$inferSelect;

export const examItems = pgTable("exam_items", {
  id: text().primaryKey(),
  level: text({ enum: JLPT_LEVELS }).notNull(),
  type: text({ enum: EXAM_ITEM_TYPES }).notNull(),
  wordId: text(),
  prompt: text().notNull(),
  answer: text().notNull(),
  distractors: text().array().notNull(),
});

export const recordings = pgTable(
  "recordings",
  {
    /** The id of a word or of a kana item. */
    itemId: text().primaryKey(),
    /** The item's kana when the recording was matched. A later change invalidates the match. */
    kana: text().notNull(),
    fileName: text().notNull(),
    sizeBytes: integer().notNull(),
    /** A recording is replaced only by one of the same or a higher priority. */
    priority: integer().notNull(),
    credit: text().notNull(),
    license: text().notNull(),
    url: text(),
  },
  (table) => [index("recordings_file_name_index").on(table.fileName)]
);
export type RecordingRow = typeof recordings.$inferSelect;

/** One row: the digest of the bundled files when the dev entry last imported them. */
export const bundledContent = pgTable("bundled_content", { digest: text().primaryKey() });

// `publishContent` derives the remaining tables from those above.

export const homographs = pgTable("homographs", {
  wordId: text().primaryKey(),
  readings: text().array().notNull(),
});

export const kanji = pgTable("kanji", {
  character: text().primaryKey(),
  level: text({ enum: JLPT_LEVELS }).notNull(),
  schoolGrade: integer(),
  onReadings: text().array().notNull(),
  kunReadings: text().array().notNull(),
  koreanReadings: text().array().notNull(),
  vietnameseReadings: text().array().notNull(),
  pinyinReadings: text().array().notNull(),
  strokeCount: integer().notNull(),
  strokePaths: text().array().notNull(),
});
export type KanjiRow = typeof kanji.$inferSelect;

export const forests = pgTable("forests", {
  id: text({ enum: FOREST_IDS }).primaryKey(),
  requiredLevels: text({ enum: JLPT_LEVELS }).array().notNull(),
  groups: jsonb().$type<WordGroup[]>().notNull(),
  wordCount: integer().notNull(),
  sizeBytes: jsonb().$type<Localized<number>>().notNull(),
});
export type ForestRow = typeof forests.$inferSelect;

export const contentPacks = pgTable("content_packs", {
  id: text().primaryKey(),
  version: integer().notNull(),
  /** Covers the pack's payload in every locale. */
  digest: text().notNull(),
});
