import type { TableRow } from "../spreadsheets/TableRow.ts";
import type { CellValues } from "../spreadsheets/writeTable.ts";

/** The layout of one kind of content file. `formatRow` is the inverse of `parseRow`. */
export interface ContentFormat<Entry> {
  /** The first column is the key. */
  columns: readonly [string, ...string[]];
  parseRow: (row: TableRow) => Entry;
  formatRow: (entry: Entry) => CellValues;
}
