import { type ContentIssue, formatLocation, type Location } from "../errors.ts";
import { examItemFormat } from "../formats/examItem.ts";
import type { ContentFormat } from "../formats/format.ts";
import { type KanaEntry, kanaItemFormat } from "../formats/kanaItem.ts";
import { kanjiFormat } from "../formats/kanji.ts";
import { wordFormat } from "../formats/word.ts";
import type { ProgressListener } from "../progress.ts";
import type { ExamItem } from "../schemas.ts";
import { readTables } from "../spreadsheets/readTables.ts";
import type { TableRow } from "../spreadsheets/TableRow.ts";
import type { KanjiMeaningRow, WordRow } from "../tables.ts";
import { listContentFiles } from "./contentFiles.ts";

const MAX_CELL_LENGTH = 1000;
const CORRUPT_CHARACTER = /[\p{Control}\p{Surrogate}\ufffd]/u;
const FORMULA_ERROR = /^#(NAME\?|REF!|VALUE!|DIV\/0!|N\/A|NUM!|NULL!|ERROR!)$/;

export interface ParsedRow<Entry> {
  entry: Entry;
  location: Location;
}

/** The entries are valid only if `issues` is empty. */
export interface ParsedContent {
  words: ParsedRow<WordRow>[];
  kanji: ParsedRow<KanjiMeaningRow>[];
  kanaItems: ParsedRow<KanaEntry>[];
  examItems: ParsedRow<ExamItem>[];
  issues: ContentIssue[];
}

interface RowCollector {
  columns: readonly string[];
  addRow: (row: TableRow) => void;
}

function checkCell(row: TableRow, column: string): void {
  const text = row.getText(column);
  if (text.length > MAX_CELL_LENGTH) {
    row.reportError(column, `expected at most ${MAX_CELL_LENGTH} characters, found ${text.length}`);
  } else if (CORRUPT_CHARACTER.test(text)) {
    row.reportError(column, `a control or replacement character in ${JSON.stringify(text)}`);
  } else if (FORMULA_ERROR.test(text)) {
    row.reportError(column, `the formula error ${text}; format the cell as text and type it again`);
  }
}

function createCollector<Entry>(
  { columns, parseRow }: ContentFormat<Entry>,
  parsedRows: ParsedRow<Entry>[]
): RowCollector {
  const [keyColumn] = columns;
  const locationsByKey = new Map<string, Location>();
  return {
    columns,
    addRow(row) {
      for (const column of columns) {
        checkCell(row, column);
      }
      // The markup patterns take quadratic time on an oversized cell.
      if (columns.some((column) => row.getText(column).length > MAX_CELL_LENGTH)) {
        return;
      }
      parsedRows.push({ entry: parseRow(row), location: row.location });
      if (row.hasError(keyColumn)) {
        return;
      }

      const key = row.getNormalizedText(keyColumn);
      const firstLocation = locationsByKey.get(key);
      if (firstLocation) {
        row.reportError(keyColumn, `${key} is also in ${formatLocation(firstLocation)}`);
      } else {
        locationsByKey.set(key, row.location);
      }
    },
  };
}

/** Reads the files and directories in `paths`, and checks each row and the uniqueness of keys. */
export async function parseContent(
  paths: string[],
  onProgress?: ProgressListener
): Promise<ParsedContent> {
  const content: ParsedContent = { words: [], kanji: [], kanaItems: [], examItems: [], issues: [] };
  // The kanji columns are a subset of the kana columns, and the earlier format wins a tie.
  const collectors = [
    createCollector(wordFormat, content.words),
    createCollector(kanjiFormat, content.kanji),
    createCollector(kanaItemFormat, content.kanaItems),
    createCollector(examItemFormat, content.examItems),
  ];
  const filePaths = listContentFiles(paths);
  onProgress?.("Validating", 0);
  for (const [fileIndex, filePath] of filePaths.entries()) {
    for (const { format, rows } of await readTables(filePath, collectors, content.issues)) {
      for (const [rowIndex, row] of rows.entries()) {
        format.addRow(row);
        onProgress?.("Validating", (fileIndex + (rowIndex + 1) / rows.length) / filePaths.length);
      }
    }
  }
  return content;
}
