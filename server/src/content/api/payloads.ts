import { eq, getTableColumns, type SQL } from "drizzle-orm";
import { omit } from "es-toolkit";

import type { Transaction } from "../../database/database.ts";
import type { JlptLevel, Locale } from "../../schemas.ts";
import type { ExamItem, KanaItem, Kanji, Word } from "../schemas.ts";
import {
  examItems,
  homographs,
  type KanaItemRow,
  kanaItems,
  kanji,
  kanjiMeanings,
  recordings,
  words,
} from "../tables.ts";

// The routes send these payloads, and content versions follow their digests.

/** Returns an item as the API sends it in `locale`. */
export type Localizer<Payload> = (locale: Locale) => Payload;

function getAudioUrl(fileName: string | null): string | null {
  return fileName && `/audio/${fileName}`;
}

/** Returns the words that satisfy `condition`, by rank. */
export async function readWords(
  transaction: Transaction,
  condition: SQL
): Promise<Localizer<Word>[]> {
  const rows = await transaction
    .select({ word: words, homographReadings: homographs.readings, fileName: recordings.fileName })
    .from(words)
    .leftJoin(homographs, eq(homographs.wordId, words.id))
    .leftJoin(recordings, eq(recordings.itemId, words.id))
    .where(condition)
    .orderBy(words.rank, words.id);
  return rows.map(({ word, homographReadings, fileName }) => (locale) => ({
    id: word.id,
    level: word.level,
    forestId: word.forestId,
    rank: word.rank,
    kanji: word.kanji,
    kana: word.kana,
    alternateSpellings: word.alternateSpellings,
    alternateReadings: word.alternateReadings,
    homographReadings: homographReadings ?? [],
    synonyms: word.synonyms,
    partsOfSpeech: word.partsOfSpeech,
    tags: word.tags,
    meanings: word.meanings[locale],
    englishMeanings: word.meanings.en,
    exampleJa: word.exampleJa,
    exampleTranslation: word.exampleTranslations[locale],
    clozeDistractors: word.clozeDistractors,
    shufflePhraseRange: word.shufflePhraseRange,
    audioUrl: getAudioUrl(fileName),
  }));
}

function findPairId({ id, kind, script }: KanaItemRow, itemIds: Set<string>): string | null {
  const pairId = id.replace(script, script === "hira" ? "kata" : "hira");
  return kind !== "combo" && itemIds.has(pairId) ? pairId : null;
}

export async function readKanaItems(transaction: Transaction): Promise<Localizer<KanaItem>[]> {
  const rows = await transaction
    .select({ item: kanaItems, fileName: recordings.fileName })
    .from(kanaItems)
    .leftJoin(recordings, eq(recordings.itemId, kanaItems.id))
    .orderBy(kanaItems.sortOrder, kanaItems.id);
  const itemIds = new Set(rows.map(({ item }) => item.id));
  return rows.map(({ item, fileName }) => (locale) => ({
    id: item.id,
    char: item.kana,
    romaji: item.romaji,
    script: item.script,
    kind: item.kind,
    group: item.group,
    pairId: findPairId(item, itemIds),
    strokes: item.strokes,
    example: item.example && { kana: item.example.kana, meaning: item.example.meanings[locale] },
    audioUrl: getAudioUrl(fileName),
  }));
}

export async function readKanji(transaction: Transaction): Promise<Localizer<Kanji>[]> {
  const rows = await transaction
    .select({
      ...omit(getTableColumns(kanji), ["schoolGrade", "strokePaths"]),
      meanings: kanjiMeanings.meanings,
    })
    .from(kanji)
    .leftJoin(kanjiMeanings, eq(kanjiMeanings.character, kanji.character))
    .orderBy(kanji.character);
  return rows.map(({ meanings, ...details }) => (locale) => ({
    ...details,
    meaning: meanings?.[locale].join(locale.startsWith("zh") ? "、" : ", ") ?? "",
  }));
}

export async function readExamItems(
  transaction: Transaction,
  level: JlptLevel
): Promise<ExamItem[]> {
  return transaction
    .select()
    .from(examItems)
    .where(eq(examItems.level, level))
    .orderBy(examItems.id);
}
