import { hash } from "node:crypto";

import { and, eq, notExists } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

import type { Transaction } from "../../database/database.ts";
import { FOREST_IDS, type ForestId, JLPT_LEVELS } from "../../schemas.ts";
import { readExamItems, readKanaItems, readKanji } from "../api/payloads.ts";
import { type Headword, isJlptWord, readHeadwords } from "../headwords.ts";
import { mapLocales } from "../locales.ts";
import type { ProgressListener } from "../progress.ts";
import {
  contentPacks,
  type ForestRow,
  forests,
  homographs,
  kanaItems,
  kanji,
  type KanjiRow,
  type RecordingRow,
  recordings,
  words,
} from "../tables.ts";
import { upsertRows } from "../upsert.ts";
import type { PackId } from "../versions.ts";
import { buildForestGroups } from "./forestGroups.ts";
import { findHomographs } from "./homographs.ts";
import { loadKanjiDetails } from "./kanjiDetails.ts";
import {
  measureItem,
  type Measurement,
  measureWords,
  sumSizeBytes,
  sumStrokeBytes,
} from "./measurements.ts";

interface Pack {
  id: PackId;
  /** The parts of the payload in every locale, or their measurements. */
  parts: unknown[];
}

interface Bank {
  headwords: Headword[];
  kanji: KanjiRow[];
  wordMeasurements: Map<string, Measurement>;
  kanaMeasurements: Measurement[];
  recordingsByItemId: Map<string, RecordingRow>;
}

async function replaceRows<Table extends PgTable>(
  transaction: Transaction,
  table: Table,
  rows: Table["$inferSelect"][]
): Promise<void> {
  await transaction.delete(table);
  await upsertRows(transaction, table, rows);
}

/** Unlinks the recordings of items that were deleted or are now read differently. */
async function unlinkStaleRecordings(transaction: Transaction): Promise<void> {
  const conditions = [words, kanaItems].map((table) =>
    notExists(
      transaction
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.id, recordings.itemId), eq(table.kana, recordings.kana)))
    )
  );
  await transaction.delete(recordings).where(and(...conditions));
}

function getMeasurements(bank: Bank, headwords: Headword[]): Measurement[] {
  return headwords.flatMap((word) => bank.wordMeasurements.get(word.id) ?? []);
}

function buildForest(id: ForestId, bank: Bank): { row: ForestRow; pack: Pack } {
  const groups = buildForestGroups(id, bank.headwords, bank.kanji);
  const groupedIds = new Set(groups.flatMap((group) => group.wordIds));
  const groupedWords = bank.headwords.filter((word) => groupedIds.has(word.id));
  const groupedLevels = new Set(groupedWords.filter(isJlptWord).map((word) => word.level));
  const ownWords = groupedWords.filter((word) => !isJlptWord(word));
  const listedWords = id === "personal" ? bank.headwords.filter(isJlptWord) : groupedWords;
  const kanaMeasurements = id === "beginner" ? bank.kanaMeasurements : [];
  return {
    row: {
      id,
      groups,
      requiredLevels: JLPT_LEVELS.filter((level) => groupedLevels.has(level)),
      wordCount: listedWords.length,
      sizeBytes: sumSizeBytes(
        [...getMeasurements(bank, listedWords), ...kanaMeasurements],
        bank.recordingsByItemId,
        sumStrokeBytes(listedWords, bank.kanji)
      ),
    },
    pack: {
      id: `forest:${id}`,
      parts: [...groups, ...getMeasurements(bank, ownWords), ...kanaMeasurements],
    },
  };
}

function hashParts(parts: unknown[]): string {
  return hash("sha256", JSON.stringify(parts));
}

async function incrementVersions(transaction: Transaction, packs: Pack[]): Promise<PackId[]> {
  const storedPacks = await transaction.select().from(contentPacks);
  const changedPacks = packs.flatMap(({ id, parts }) => {
    const stored = storedPacks.find((pack) => pack.id === id) ?? {
      version: 0,
      digest: hashParts([]),
    };
    const digest = hashParts(parts);
    return digest === stored.digest ? [] : [{ id, digest, version: stored.version + 1 }];
  });
  await upsertRows(transaction, contentPacks, changedPacks);
  return changedPacks.map((pack) => pack.id);
}

/** Rebuilds the derived tables, and increments and lists the packs whose payload changed. */
export async function publishContent(
  transaction: Transaction,
  onProgress?: ProgressListener
): Promise<PackId[]> {
  await unlinkStaleRecordings(transaction);
  const headwords = await readHeadwords(transaction);
  const kanjiRows = await loadKanjiDetails(headwords);
  await replaceRows(transaction, kanji, kanjiRows);
  await replaceRows(transaction, homographs, findHomographs(headwords));

  const recordingRows = await transaction.select().from(recordings);
  const bank = {
    headwords,
    kanji: kanjiRows,
    wordMeasurements: await measureWords(
      transaction,
      headwords.map((word) => word.id),
      onProgress
    ),
    kanaMeasurements: (await readKanaItems(transaction)).map(measureItem),
    recordingsByItemId: new Map(recordingRows.map((recording) => [recording.itemId, recording])),
  };
  const builtForests = FOREST_IDS.map((id) => buildForest(id, bank));
  await upsertRows(
    transaction,
    forests,
    builtForests.map(({ row }) => row)
  );

  const packs: Pack[] = [];
  for (const level of JLPT_LEVELS) {
    const levelWords = headwords.filter((word) => isJlptWord(word) && word.level === level);
    packs.push({ id: `words:${level}`, parts: getMeasurements(bank, levelWords) });
    packs.push({ id: `examItems:${level}`, parts: await readExamItems(transaction, level) });
  }
  packs.push({ id: "kanji", parts: (await readKanji(transaction)).map(mapLocales) });
  return incrementVersions(transaction, [...packs, ...builtForests.map(({ pack }) => pack)]);
}
