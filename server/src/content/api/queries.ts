import { and, countDistinct, eq, inArray } from "drizzle-orm";

import type { Transaction } from "../../database/database.ts";
import { FOREST_IDS, type ForestId, type JlptLevel, type Locale } from "../../schemas.ts";
import {
  type Forest,
  type ForestContent,
  isVipOnly,
  type KanjiStrokes,
  type RecordingSource,
  type WordPage,
} from "../schemas.ts";
import { forests, kanji, recordings, words } from "../tables.ts";
import { readContentVersions, readPackVersion } from "../versions.ts";
import { readKanaItems, readWords } from "./payloads.ts";

interface WordPageQuery {
  level: JlptLevel;
  locale: Locale;
  offset: number;
  limit: number;
}

export async function readWordPage(
  transaction: Transaction,
  { level, locale, offset, limit }: WordPageQuery
): Promise<WordPage> {
  const isInLevel = and(eq(words.forestId, "personal"), eq(words.level, level));
  const totalCount = await transaction.$count(words, isInLevel);
  const pageIds = transaction
    .select({ id: words.id })
    .from(words)
    .where(isInLevel)
    .orderBy(words.rank, words.id)
    .offset(offset)
    .limit(limit);
  const pageWords = await readWords(transaction, inArray(words.id, pageIds));
  return {
    version: await readPackVersion(transaction, `words:${level}`),
    totalCount,
    nextOffset: offset + limit < totalCount ? offset + limit : null,
    words: pageWords.map((localize) => localize(locale)),
  };
}

export async function readForests(transaction: Transaction, locale: Locale): Promise<Forest[]> {
  const versions = await readContentVersions(transaction);
  const rows = await transaction
    .select({ id: forests.id, wordCount: forests.wordCount, sizeBytes: forests.sizeBytes })
    .from(forests);
  return FOREST_IDS.map((id) => {
    const forest = rows.find((row) => row.id === id);
    return {
      id,
      type: id,
      vipOnly: isVipOnly(id),
      version: versions[`forest:${id}`] ?? 0,
      wordCount: forest?.wordCount ?? 0,
      sizeBytes: forest?.sizeBytes[locale] ?? 0,
    };
  });
}

export async function readForestContent(
  transaction: Transaction,
  id: ForestId,
  locale: Locale
): Promise<ForestContent> {
  const [forest] = await transaction.select().from(forests).where(eq(forests.id, id));
  const listsOnlyJlptWords = id === "personal" || id === "kanji" || id === "homophones";
  const ownWords = listsOnlyJlptWords ? [] : await readWords(transaction, eq(words.forestId, id));
  const kanaItems = id === "beginner" ? await readKanaItems(transaction) : [];
  return {
    id,
    version: await readPackVersion(transaction, `forest:${id}`),
    requiredLevels: forest?.requiredLevels ?? [],
    groups: forest?.groups ?? [],
    words: ownWords.map((localize) => localize(locale)),
    kanaItems: kanaItems.map((localize) => localize(locale)),
  };
}

/** Returns strokes in the order of `characters`, omitting those that are not kanji of the bank. */
export async function readKanjiStrokes(
  transaction: Transaction,
  characters: string[]
): Promise<KanjiStrokes[]> {
  const rows = await transaction
    .select({ character: kanji.character, paths: kanji.strokePaths })
    .from(kanji)
    .where(inArray(kanji.character, characters));
  return characters.flatMap((character) => rows.find((row) => row.character === character) ?? []);
}

export async function readRecordingSources(transaction: Transaction): Promise<RecordingSource[]> {
  const { credit, license, url, fileName } = recordings;
  return transaction
    .select({ credit, license, url, recordingCount: countDistinct(fileName) })
    .from(recordings)
    .groupBy(credit, license, url)
    .orderBy(credit, license, url);
}
