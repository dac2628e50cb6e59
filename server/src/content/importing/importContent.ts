import type { Transaction } from "../../database/database.ts";
import type { KanaEntry } from "../formats/kanaItem.ts";
import { readHeadwords } from "../headwords.ts";
import type { ProgressListener } from "../progress.ts";
import { readStrokePaths } from "../strokes.ts";
import { examItems, type KanaItemRow, kanaItems, kanjiMeanings, words } from "../tables.ts";
import { type ChangeCounts, upsertRows } from "../upsert.ts";
import type { ParsedContent, ParsedRow } from "../validation/parseContent.ts";
import { validateContent } from "../validation/validateContent.ts";

type ImportCounts = Record<"words" | "kanji" | "kanaItems" | "examItems", ChangeCounts>;

function listEntries<Entry>(rows: ParsedRow<Entry>[]): Entry[] {
  return rows.map(({ entry }) => entry);
}

function addStrokes(item: KanaEntry): KanaItemRow {
  return { ...item, strokes: item.kind === "combo" ? [] : Array.from(item.kana, readStrokePaths) };
}

/** Validates `content` against the stored words, then adds and updates its rows by key. */
export async function importContent(
  transaction: Transaction,
  content: ParsedContent,
  onProgress?: ProgressListener
): Promise<ImportCounts> {
  validateContent(content, { storedWords: await readHeadwords(transaction) });
  return {
    words: await upsertRows(transaction, words, listEntries(content.words), (fraction) =>
      onProgress?.("Saving", fraction)
    ),
    kanji: await upsertRows(transaction, kanjiMeanings, listEntries(content.kanji)),
    kanaItems: await upsertRows(
      transaction,
      kanaItems,
      listEntries(content.kanaItems).map(addStrokes)
    ),
    examItems: await upsertRows(transaction, examItems, listEntries(content.examItems)),
  };
}
