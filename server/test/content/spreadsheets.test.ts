import { stringify } from "csv-stringify/sync";
import { expect, test } from "vitest";
import writeWorkbook from "write-excel-file/node";

import { parseContent } from "../../src/content/validation/parseContent.ts";
import { createDirectory, createFile, formatTsv } from "./support/files.ts";
import { createKanjiRow, createWordRow, listCells } from "./support/rows.ts";

const ROWS = [
  createWordRow(1),
  createWordRow(2, "ねこ", { example_en: '"Look," she said; it is mine.' }),
];
const CELLS = listCells(ROWS);
const TSV = formatTsv(ROWS);

async function parseFile(fileName: string, contents: string | Buffer) {
  const { words, issues } = await parseContent([createFile(fileName, contents)]);
  return { words: words.map(({ entry }) => entry), issues };
}

function mapCells(convertCell: (cell: string, rowIndex: number) => string) {
  return stringify(
    CELLS.map((cells, rowIndex) => cells.map((cell) => convertCell(cell, rowIndex)))
  );
}

const expected = await parseFile("words.tsv", TSV);

test("the reference file has two valid words", () => {
  expect(expected).toMatchObject({ words: [{ id: "w00001" }, { id: "w00002" }], issues: [] });
});

test.each([
  ["commas", stringify(CELLS)],
  ["semicolons", stringify(CELLS, { delimiter: ";" })],
  [
    "a BOM, CRLF and quoted cells",
    stringify(CELLS, { bom: true, record_delimiter: "windows", quoted: true }),
  ],
  ["mixed line ends", TSV.replace("\n", "\r\n")],
  ["tabs and no quoting", CELLS.map((cells) => cells.join("\t")).join("\n")],
  ["reordered columns", stringify(CELLS.map((cells) => cells.toReversed()))],
  [
    "headers in capitals with spaces",
    mapCells((cell, rowIndex) => (rowIndex === 0 ? cell.toUpperCase().replaceAll("_", " ") : cell)),
  ],
  ["padded cells", mapCells((cell) => ` \u3000${cell}\u00a0`)],
  ["decomposed characters", TSV.normalize("NFD")],
  [
    "full-width codes",
    TSV.replace("w00001\tN5", "ｗ00001\tＮ５").replace("1-3", "１－３").replace("|", "｜"),
  ],
  ["empty rows", TSV.replaceAll("\n", "\n\n\t\t\n")],
  ["a title above the header", `Words, level N5; draft\n\n${TSV}`],
  ["a column of notes", stringify(CELLS.map((cells) => ["notes", ...cells]))],
  ["empty columns on both sides", stringify(CELLS.map((cells) => ["", ...cells, "", ""]))],
])("a file with %s gives the same words", async (_description, text) => {
  expect(await parseFile("words.csv", text)).toEqual(expected);
});

test.each(["1230.0", "1230,00", "1,230", "1.230", "1 230", "1.23E+03", "１２３０"])(
  "the rank %s is read as 1230",
  async (rank) => {
    const result = await parseFile(
      "words.tsv",
      formatTsv([{ ...createWordRow(), frequency_rank: rank }])
    );
    expect(result).toMatchObject({ words: [{ rank: 1230 }], issues: [] });
  }
);

test("a workbook with a title and numeric cells gives the same words", async () => {
  const rows = CELLS.map((cells) =>
    cells.map((cell) => (/^\d+$/.test(cell) ? Number(cell) : cell))
  );
  const workbook = await writeWorkbook([["Words"], [], ...rows]).toBuffer();
  expect(await parseFile("words.XLSX", workbook)).toEqual(expected);
});

test("each sheet of a workbook is recognized by its header", async () => {
  const workbook = await writeWorkbook([
    { sheet: "Notes", data: [["Check the readings"]] },
    { sheet: "Words", data: CELLS },
    { sheet: "Kanji", data: listCells([createKanjiRow()]) },
  ]).toBuffer();
  const content = await parseContent([createFile("bank.xlsx", workbook)]);
  expect([content.words.length, content.kanji.length, content.issues]).toEqual([2, 1, []]);
});

test("a range that a workbook turned into a date is reported with its sheet and row", async () => {
  const date = { value: new Date("2027-01-03"), format: "d-mmm" };
  const rows = listCells([createWordRow()]).map((cells) =>
    cells.map((cell) => (cell === "1-3" ? date : cell))
  );
  const { issues } = await parseFile(
    "words.xlsx",
    await writeWorkbook([{ sheet: "N5", data: [[], ...rows] }]).toBuffer()
  );
  expect(issues).toMatchObject([
    { source: expect.stringContaining("sheet N5"), rowNumber: 3, column: "shuffle_phrase_range" },
  ]);
});

test("row numbers count the title and empty rows", async () => {
  const { issues } = await parseFile("words.tsv", `Title\n\n${TSV.replace("w00002", "\nx")}`);
  expect(issues).toMatchObject([{ rowNumber: 6, column: "id" }]);
});

test.each([
  ["UTF-16", Buffer.from(`\ufeff${TSV}`, "utf16le"), 'save it as "CSV UTF-8"'],
  ["Shift JIS", Buffer.from([0x96, 0xf1, 0x91, 0xa9]), 'save it as "CSV UTF-8"'],
  ["no content", "", "no header row"],
  ["no header", stringify(CELLS.slice(1)), "no header row"],
  ["a misspelled column", TSV.replace("synonyms", "synonym"), "missing from the header"],
  ["a repeated column", TSV.replace("example_id", "example_id\tKana"), "2 times in the header"],
  ["an unquoted delimiter", stringify(CELLS).replace("This is", "This, is"), "29 cells"],
])("a file with %s is refused with the cause", async (_description, contents, message) => {
  const { issues } = await parseFile("words.csv", contents);
  expect(issues).toMatchObject([{ message: expect.stringContaining(message) }]);
});

test("an unclosed quote is reported with its row", async () => {
  const text = formatTsv([createWordRow(1), createWordRow(2, "ねこ")]).replace("janji", '"janji');
  const { issues } = await parseFile("words.tsv", text);
  expect(issues).toMatchObject([{ rowNumber: 2, message: expect.stringContaining("quote") }]);
});

test("text with the extension of a workbook is refused", async () => {
  const { issues } = await parseFile("words.xlsx", TSV);
  expect(issues).toMatchObject([{ message: expect.stringContaining("not a valid workbook") }]);
});

test("the lock file of an open workbook is skipped", async () => {
  const content = await parseContent([
    createDirectory({ "words.tsv": TSV, "~$words.xlsx": "lock" }),
  ]);
  expect(content.issues).toEqual([]);
});
