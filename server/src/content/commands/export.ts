import { existsSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";

import type { Transaction } from "../../database/database.ts";
import { InputError } from "../errors.ts";
import { examItemFormat } from "../formats/examItem.ts";
import type { ContentFormat } from "../formats/format.ts";
import { kanaItemFormat } from "../formats/kanaItem.ts";
import { kanjiFormat } from "../formats/kanji.ts";
import { wordFormat } from "../formats/word.ts";
import type { ProgressListener } from "../progress.ts";
import { readSnapshot } from "../snapshot.ts";
import { type CellValues, writeTable } from "../spreadsheets/writeTable.ts";
import { examItems, kanaItems, kanjiMeanings, words } from "../tables.ts";
import type { CommandContext } from "./context.ts";

export const EXPORT_FORMATS = ["csv", "tsv"] as const;

export interface ExportOptions {
  format: (typeof EXPORT_FORMATS)[number];
  overwrite?: boolean;
}

interface ExportTable {
  name: string;
  columns: readonly string[];
  rowCount: number;
  formatRows: (onProgress?: ProgressListener) => Iterable<CellValues>;
}

function createTable<Entry>(
  name: string,
  { columns, formatRow }: ContentFormat<Entry>,
  entries: Entry[]
): ExportTable {
  function* formatRows(onProgress?: ProgressListener): Iterable<CellValues> {
    for (const [index, entry] of entries.entries()) {
      yield formatRow(entry);
      onProgress?.("Writing", (index + 1) / entries.length);
    }
  }
  return { name, columns, rowCount: entries.length, formatRows };
}

async function readExportTables(transaction: Transaction): Promise<ExportTable[]> {
  return [
    createTable("words", wordFormat, await transaction.select().from(words).orderBy(words.id)),
    createTable(
      "kanji",
      kanjiFormat,
      await transaction.select().from(kanjiMeanings).orderBy(kanjiMeanings.character)
    ),
    createTable(
      "kana",
      kanaItemFormat,
      await transaction.select().from(kanaItems).orderBy(kanaItems.sortOrder)
    ),
    createTable(
      "exam-items",
      examItemFormat,
      await transaction.select().from(examItems).orderBy(examItems.id)
    ),
  ];
}

export async function runExport(
  outputDirectory: string,
  { format, overwrite }: ExportOptions,
  { getDatabase, onProgress }: CommandContext
): Promise<string> {
  const tables = await readSnapshot(await getDatabase(), readExportTables);
  const getFilePath = (table: ExportTable): string =>
    join(outputDirectory, `${table.name}.${format}`);
  const existingPath = tables.map(getFilePath).find(existsSync);
  if (existingPath && !overwrite) {
    throw new InputError(`${existingPath} exists; pass --overwrite to replace it`);
  }

  await mkdir(outputDirectory, { recursive: true });
  for (const table of tables) {
    await writeTable(getFilePath(table), table.columns, table.formatRows(onProgress));
  }
  return tables.map((table) => `${getFilePath(table)}: ${table.rowCount} rows`).join("\n");
}
