import { isUtf8 } from "node:buffer";
import { readFile, stat } from "node:fs/promises";
import { extname } from "node:path";

import { parse } from "csv-parse/sync";
import readWorkbook from "read-excel-file/node";

import { InputError } from "../errors.ts";

const MAX_FILE_SIZE_MB = 200;
const DELIMITERS = ["\t", ",", ";"];
const HEADER_SEARCH_BYTES = 16_384;
const SAVE_INSTRUCTION = 'save it as "CSV UTF-8" or as an .xlsx workbook';

export interface Sheet {
  source: string;
  /** Includes empty rows, so that an index gives the row number. */
  rows: string[][];
}

type HeaderPredicate = (cells: string[]) => boolean;

function parseDelimitedText(bytes: Buffer, isHeader: HeaderPredicate): string[][] {
  if (!isUtf8(bytes)) {
    throw new InputError(`the file is not UTF-8; ${SAVE_INSTRUCTION}`);
  }
  const firstLines = bytes.toString("utf8", 0, HEADER_SEARCH_BYTES).split(/[\r\n]/);
  const delimiter = DELIMITERS.find((candidate) =>
    firstLines.some((line) => isHeader(line.split(candidate)))
  );
  if (delimiter === undefined) {
    return [];
  }
  return parse(bytes, {
    bom: true,
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
  });
}

async function parseWorkbook(bytes: Buffer, filePath: string): Promise<Sheet[]> {
  const sheets = await readWorkbook(bytes).catch((cause: unknown) => {
    throw new InputError(`the file is not a valid workbook; ${SAVE_INSTRUCTION}`, { cause });
  });
  return sheets.map(({ sheet, data }) => ({
    source: `${filePath}, sheet ${sheet}`,
    rows: data.map((cells) =>
      cells.map((cell) =>
        cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? "")
      )
    ),
  }));
}

/** Reads a workbook or delimited text. The delimiter is the one that satisfies `isHeader`. */
export async function readSheets(filePath: string, isHeader: HeaderPredicate): Promise<Sheet[]> {
  if ((await stat(filePath)).size > MAX_FILE_SIZE_MB * 1_000_000) {
    throw new InputError(`the file is larger than ${MAX_FILE_SIZE_MB} MB; split it`);
  }
  const bytes = await readFile(filePath);
  if (extname(filePath).toLowerCase() === ".xlsx") {
    return parseWorkbook(bytes, filePath);
  }
  return [{ source: filePath, rows: parseDelimitedText(bytes, isHeader) }];
}
