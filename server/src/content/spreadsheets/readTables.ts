import { CsvError } from "csv-parse/sync";
import { maxBy } from "es-toolkit";

import type { ContentIssue, Location } from "../errors.ts";
import { decodeCell } from "./cells.ts";
import { readSheets, type Sheet } from "./sheets.ts";
import { TableRow } from "./TableRow.ts";

interface TableFormat {
  columns: readonly string[];
}

interface Table<Format> {
  format: Format;
  rows: TableRow[];
}

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replaceAll(/[^\p{Letter}\p{Number}]/gu, "");
}

/** Returns the format with the most columns in `cells`, if more than half of them are there. */
function matchFormat<Format extends TableFormat>(
  cells: string[],
  formats: Format[]
): Format | undefined {
  const names = new Set(cells.map(normalizeColumnName));
  const countMatches = (format: Format): number =>
    format.columns.filter((column) => names.has(normalizeColumnName(column))).length;
  const candidates = formats.filter((format) => countMatches(format) > format.columns.length / 2);
  return maxBy(candidates, countMatches);
}

function abbreviateHeader({ columns }: TableFormat): string {
  return `"${columns.slice(0, 3).join(", ")}, …"`;
}

function listHeaderIssues(
  names: string[],
  format: TableFormat,
  location: Location
): ContentIssue[] {
  return format.columns.flatMap((column) => {
    const count = names.filter((name) => name === normalizeColumnName(column)).length;
    if (count === 1) {
      return [];
    }
    const message =
      count === 0
        ? `missing from the header ${abbreviateHeader(format)}`
        : `${count} times in the header`;
    return [{ ...location, column, message }];
  });
}

function extractTable<Format extends TableFormat>(
  { source, rows: sheetRows }: Sheet,
  formats: Format[],
  issues: ContentIssue[]
): Table<Format> | undefined {
  const headerIndex = sheetRows.findIndex((cells) => matchFormat(cells, formats));
  const header = sheetRows[headerIndex]?.map(decodeCell) ?? [];
  const format = matchFormat(header, formats);
  if (!format) {
    return undefined;
  }

  const names = header.map(normalizeColumnName);
  const headerIssues = listHeaderIssues(names, format, { source, rowNumber: headerIndex + 1 });
  issues.push(...headerIssues);
  if (headerIssues.length > 0) {
    return { format, rows: [] };
  }

  const columnIndexes = new Map(
    format.columns.map((column) => [column, names.indexOf(normalizeColumnName(column))])
  );
  const columnCount = header.findLastIndex(Boolean) + 1;
  const rows = sheetRows.flatMap((rawCells, rowIndex) => {
    const cells = rawCells.map(decodeCell);
    const cellCount = cells.findLastIndex(Boolean) + 1;
    if (rowIndex <= headerIndex || cellCount === 0) {
      return [];
    }
    const location = { source, rowNumber: rowIndex + 1 };
    if (cellCount > columnCount) {
      const message = `${cellCount} cells under a header of ${columnCount}; quote any cell that contains the delimiter`;
      issues.push({ ...location, message });
      return [];
    }
    return [new TableRow(location, cells, columnIndexes, issues)];
  });
  return { format, rows };
}

function describeReadError(error: Error): Omit<ContentIssue, "source"> {
  // The parser's own message names the last line of the file.
  if (error instanceof CsvError && error.code === "CSV_QUOTE_NOT_CLOSED") {
    return {
      rowNumber: Number(error.records) + 1,
      message: "a cell starts with a quote that is never closed",
    };
  }
  return { message: error.message };
}

/**
 * Reads each sheet of `filePath` whose header matches one of `formats`. Rows above the header,
 * empty rows and unknown columns are skipped. Errors are appended to `issues`.
 */
export async function readTables<Format extends TableFormat>(
  filePath: string,
  formats: Format[],
  issues: ContentIssue[]
): Promise<Table<Format>[]> {
  let sheets: Sheet[];
  try {
    sheets = await readSheets(filePath, (cells) => matchFormat(cells, formats) !== undefined);
  } catch (error) {
    if (!(error instanceof Error)) {
      throw error;
    }
    issues.push({ source: filePath, ...describeReadError(error) });
    return [];
  }
  const tables = sheets.flatMap((sheet) => extractTable(sheet, formats, issues) ?? []);
  if (tables.length === 0) {
    const headers = formats.map(abbreviateHeader);
    issues.push({ source: filePath, message: `no header row; expected ${headers.join(" or ")}` });
  }
  return tables;
}
