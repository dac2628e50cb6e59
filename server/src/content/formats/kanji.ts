import type { KanjiMeaningRow } from "../tables.ts";
import type { ContentFormat } from "./format.ts";
import { formatLocaleCells, listLocaleColumns, readMeaningLists } from "./translations.ts";

export const kanjiFormat: ContentFormat<KanjiMeaningRow> = {
  columns: ["character", ...listLocaleColumns("meaning")],

  parseRow: (row) => ({
    character: row.readMatchingText("character", /^\p{Unified_Ideograph}$/u, "one kanji"),
    meanings: readMeaningLists(row),
  }),

  formatRow: ({ character, meanings }) => ({
    character,
    ...formatLocaleCells("meaning", meanings),
  }),
};
