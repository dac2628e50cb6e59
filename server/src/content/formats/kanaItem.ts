import { isHiragana, isKatakana } from "wanakana";

import { KANA_KINDS, KANA_SCRIPTS } from "../schemas.ts";
import type { TableRow } from "../spreadsheets/TableRow.ts";
import type { KanaItemRow } from "../tables.ts";
import type { ContentFormat } from "./format.ts";
import { KANA_TEXT } from "./markup.ts";
import { formatLocaleCells, listLocaleColumns, readTranslations } from "./translations.ts";

export type KanaEntry = Omit<KanaItemRow, "strokes">;

const EXAMPLE_COLUMNS = ["example_kana", ...listLocaleColumns("meaning")];

function readExample(row: TableRow): KanaEntry["example"] {
  if (EXAMPLE_COLUMNS.every((column) => row.getText(column) === "")) {
    return null;
  }
  const kana = row.readMatchingText("example_kana", KANA_TEXT, "kana");
  const character = row.getText("character");
  if (!row.hasError("character", "example_kana") && !kana.includes(character)) {
    row.reportError("example_kana", `${kana} does not contain ${character}`);
  }
  return { kana, meanings: readTranslations(row, "meaning") };
}

function checkConsistency(row: TableRow, { id, kana, kind, script }: KanaEntry): void {
  if (row.hasError("id", "character", "script", "kind")) {
    return;
  }
  const idPrefix = `${kind === "combo" ? kind : script}-`;
  if (!id.startsWith(idPrefix)) {
    row.reportError("id", `${id} must start with ${idPrefix}`);
  }
  const isInScript = script === "hira" ? isHiragana : isKatakana;
  if (!isInScript(kana)) {
    row.reportError("script", `${kana} is not written in script ${script}`);
  }
}

export const kanaItemFormat: ContentFormat<KanaEntry> = {
  columns: [
    "id",
    "sort_order",
    "character",
    "romaji",
    "script",
    "kind",
    "group",
    ...EXAMPLE_COLUMNS,
  ],

  parseRow(row) {
    const item = {
      id: row.readMatchingText("id", /^[a-z0-9-]{1,32}$/, "a kana item id such as hira-a"),
      sortOrder: row.readInteger("sort_order"),
      kana: row.readMatchingText("character", KANA_TEXT, "kana"),
      romaji: row.readMatchingText("romaji", /^[a-zāīūēō']+$/, "lowercase Hepburn romaji"),
      script: row.readChoice("script", KANA_SCRIPTS),
      kind: row.readChoice("kind", KANA_KINDS),
      group: row.readRequiredText("group"),
      example: readExample(row),
    };
    checkConsistency(row, item);
    return item;
  },

  formatRow: ({ example, ...item }) => ({
    id: item.id,
    sort_order: item.sortOrder,
    character: item.kana,
    romaji: item.romaji,
    script: item.script,
    kind: item.kind,
    group: item.group,
    example_kana: example?.kana ?? null,
    ...(example && formatLocaleCells("meaning", example.meanings)),
  }),
};
