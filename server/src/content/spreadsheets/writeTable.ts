import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";

import { stringify } from "csv-stringify";

import { encodeCell } from "./cells.ts";

export type CellValues = Record<string, string | string[] | number | null>;

/** Writes CSV or TSV by the extension of `filePath`. Excel needs the BOM to decode UTF-8. */
export async function writeTable(
  filePath: string,
  columns: readonly string[],
  rows: Iterable<CellValues>
): Promise<void> {
  const stringifier = stringify({
    bom: true,
    header: true,
    columns,
    delimiter: filePath.endsWith(".tsv") ? "\t" : ",",
    record_delimiter: "windows",
    // A spreadsheet that splits on another delimiter must not find a formula inside a cell.
    quoted_match: /[,;]/,
    cast: {
      string: encodeCell,
      object: (list) => encodeCell(Object.values(list).join("|")),
    },
  });
  await pipeline(rows, stringifier, createWriteStream(filePath));
}
