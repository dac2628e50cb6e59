import type { Transaction } from "../../database/database.ts";
import type { KanaEntry } from "../formats/kanaItem.ts";
import { getSpelling, type Headword, readHeadwords } from "../headwords.ts";
import type { ProgressListener } from "../progress.ts";
import { readStrokePaths } from "../strokes.ts";
import { examItems, type KanaItemRow, kanaItems, kanjiMeanings, words } from "../tables.ts";
import { type ChangeCounts, upsertRows } from "../upsert.ts";
import type { ParsedContent, ParsedRow } from "../validation/parseContent.ts";
import { validateContent } from "../validation/validateContent.ts";

interface ImportResult extends Record<"words" | "kanji" | "kanaItems" | "examItems", ChangeCounts> {
  warnings: string[];
}

function listEntries<Entry>(rows: ParsedRow<Entry>[]): Entry[] {
  return rows.map(({ entry }) => entry);
}

function addStrokes(item: KanaEntry): KanaItemRow {
  return { ...item, strokes: item.kind === "combo" ? [] : Array.from(item.kana, readStrokePaths) };
}

/** A row with a new spelling and a new reading is usually a new word with a mistyped id. */
function listReusedIdWarnings(importedWords: Headword[], storedWords: Headword[]): string[] {
  const storedWordsById = new Map(storedWords.map((word) => [word.id, word]));
  return importedWords.flatMap((word) => {
    const stored = storedWordsById.get(word.id);
    if (!stored || stored.kana === word.kana || getSpelling(stored) === getSpelling(word)) {
      return [];
    }
    return `${word.id} changes from ${getSpelling(stored)} to ${getSpelling(word)} and keeps its progress; a new word needs a new id`;
  });
}

/** Validates `content` against the stored words, then adds and updates its rows by key. */
export async function importContent(
  transaction: Transaction,
  content: ParsedContent,
  onProgress?: ProgressListener
): Promise<ImportResult> {
  const storedWords = await readHeadwords(transaction);
  validateContent(content, { storedWords });
  return {
    warnings: listReusedIdWarnings(listEntries(content.words), storedWords),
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
