import { count, eq, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { sortBy } from "es-toolkit";

import type { Transaction } from "../../database/database.ts";
import { JLPT_LEVELS, LOCALES } from "../../schemas.ts";
import { type Localized, mapLocales } from "../locales.ts";
import { KANA_KINDS, WORD_FOREST_IDS } from "../schemas.ts";
import { kanaItems, kanji, kanjiMeanings, recordings, words } from "../tables.ts";
import { formatTable } from "./output.ts";

const GROUP_ORDER = [
  ...JLPT_LEVELS,
  ...WORD_FOREST_IDS,
  ...KANA_KINDS.map((kind) => `kana ${kind}`),
  "kanji",
];

interface Coverage extends Localized<number> {
  group: string;
  itemCount: number;
  /** Absent for kanji, which have no recordings. */
  recordingCount?: number;
}

function countMeanings(meanings: SQLWrapper): Localized<SQL<number>> {
  return mapLocales((locale) => count(sql`${meanings} -> ${locale}::text`));
}

/** Counts the items, meanings and recordings of each JLPT level, forest and kind of kana. */
export async function readCoverage(transaction: Transaction): Promise<Coverage[]> {
  const itemCount = count();
  const recordingCount = count(recordings.itemId);
  const wordGroup = sql<string>`coalesce(nullif(${words.forestId}, 'personal'), ${words.level})`;
  const wordRows = await transaction
    .select({ group: wordGroup, itemCount, recordingCount, ...countMeanings(words.meanings) })
    .from(words)
    .leftJoin(recordings, eq(recordings.itemId, words.id))
    .groupBy(wordGroup);
  const kanaRows = await transaction
    .select({
      group: sql<string>`'kana ' || ${kanaItems.kind}`,
      itemCount,
      recordingCount,
      ...countMeanings(sql`${kanaItems.example} -> 'meanings'`),
    })
    .from(kanaItems)
    .leftJoin(recordings, eq(recordings.itemId, kanaItems.id))
    .groupBy(kanaItems.kind);
  const kanjiRows = await transaction
    .select({ group: sql<string>`'kanji'`, itemCount, ...countMeanings(kanjiMeanings.meanings) })
    .from(kanji)
    .leftJoin(kanjiMeanings, eq(kanjiMeanings.character, kanji.character));
  const rows = [...wordRows, ...kanaRows, ...kanjiRows].filter((row) => row.itemCount > 0);
  return sortBy(rows, [(row) => GROUP_ORDER.indexOf(row.group)]);
}

/** Rounds down, so that 100% means complete. */
function formatPercentage(partCount: number, totalCount: number): string {
  return `${Math.floor((100 * partCount) / totalCount)}%`;
}

export function formatLocaleCoverage(coverage: Coverage[]): string {
  const rows = coverage.map((row) => [
    row.group,
    row.itemCount,
    ...LOCALES.map((locale) => formatPercentage(row[locale], row.itemCount)),
  ]);
  return formatTable(["Meanings", "Items", ...LOCALES], rows);
}

export function formatAudioCoverage(coverage: Coverage[]): string {
  const rows = coverage.flatMap(({ group, itemCount, recordingCount }) =>
    recordingCount === undefined
      ? []
      : [[group, itemCount, recordingCount, formatPercentage(recordingCount, itemCount)]]
  );
  return formatTable(["Audio", "Items", "Recorded", "Coverage"], rows);
}
