import { readFileSync } from "node:fs";
import { join } from "node:path";

import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";

import { createDirectory } from "./support/files.ts";
import { createExamItemRow, createKanaRow, createKanjiRow, createWordRow } from "./support/rows.ts";
import { startContentServer } from "./support/script.ts";

const { importRows, runCommand } = await startContentServer();

const CONVERTIBLE_ROW = createWordRow(1, "約束/やくそく", {
  meaning_en: "true",
  meaning_id: "-nya|+nya",
  meaning_vi: "''=literal apostrophe",
  example_en: '=HYPERLINK("x"), he typed; twice',
  example_id: "@rumah",
});

test.each(["csv", "tsv"])("a %s export imports back unchanged", async (format) => {
  await importRows(
    [CONVERTIBLE_ROW],
    [createKanjiRow()],
    [createKanaRow()],
    [createExamItemRow({ word_id: "w00001" })]
  );
  const directory = join(createDirectory(), "new");
  await runCommand(["export", directory, "--format", format]);
  const output = await runCommand(["import", directory]);
  expect(output.match(/0 added, 0 changed, 1 unchanged/g)).toHaveLength(4);
});

test("an export escapes cells that a spreadsheet would read as a formula, date or boolean", async () => {
  await importRows([CONVERTIBLE_ROW]);
  const directory = createDirectory();
  await runCommand(["export", directory]);
  expect(
    parse(readFileSync(join(directory, "words.csv")), { columns: true, bom: true })
  ).toMatchObject([
    {
      meaning_en: "'true",
      meaning_id: "'-nya|+nya",
      example_en: `'=HYPERLINK("x"), he typed; twice`,
      example_id: "'@rumah",
      shuffle_phrase_range: "'1-3",
    },
  ]);
});

test("an export starts with a BOM and a header, also without rows", async () => {
  const directory = createDirectory();
  await runCommand(["export", directory]);
  expect(readFileSync(join(directory, "words.csv"), "utf8")).toMatch(/^\ufeffid,level,/);
});

test("an export does not replace a file by default", async () => {
  const directory = createDirectory({ "kanji.csv": "unsaved edits" });
  await expect(runCommand(["export", directory])).rejects.toThrow("--overwrite");
  expect(readFileSync(join(directory, "kanji.csv"), "utf8")).toBe("unsaved edits");
});

test("an export replaces a file with --overwrite", async () => {
  const directory = createDirectory({ "kanji.csv": "old" });
  await runCommand(["export", directory, "--overwrite"]);
  expect(readFileSync(join(directory, "kanji.csv"), "utf8")).toContain("character,");
});
