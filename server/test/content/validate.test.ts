import { join } from "node:path";

import { describe, expect, test } from "vitest";

import { createContentDirectory, createDirectory } from "./support/files.ts";
import {
  createExamItemRow,
  createKanaRow,
  createKanjiRow,
  createWordRow,
  IDIOM,
  type Row,
  STARTER,
} from "./support/rows.ts";
import { listIssues, runScript } from "./support/script.ts";

function validateFiles(...tables: Row[][]) {
  return listIssues(runScript(["validate", createContentDirectory(...tables)]));
}

function validateBank(...tables: Row[][]) {
  return listIssues(
    runScript(["validate"], { contentDirectory: createContentDirectory(...tables) })
  );
}

function matchIssue(column: string, message: string) {
  return expect.objectContaining({ column, message: expect.stringContaining(message) });
}

describe("a word row", () => {
  test.each([
    ["id", "1", "a word id"],
    ["level", "N6", "expected one of N5"],
    ["level", "KANA", "require each other"],
    ["forest_type", "kanji", "expected one of personal"],
    ["frequency_rank", "1.5", "an integer"],
    ["frequency_rank", "10.000", "without separators"],
    ["frequency_rank", "9999999999", "an integer"],
    ["kana", "yakusoku", "expected kana"],
    ["alternate_readings", "約そく", "expected kana"],
    ["synonyms", "あ|い|う|え|お|か", "at most 5"],
    ["part_of_speech", "", "at least one"],
    ["part_of_speech", "noun|verb", 'found "verb"'],
    ["meaning_en", "", "1 to 3 meanings, found 0"],
    ["meaning_en", "a|b|c|d", "1 to 3 meanings, found 4"],
    ["meaning_en", "vow|vow", "repeated"],
    ["meaning_en", "pro\0mise", "control or replacement character"],
    ["meaning_en", "#NAME?", "formula error"],
    ["meaning_th", "promise", "expected Thai script"],
    ["meaning_ko", "약속(約束)", "unexpected Chinese script"],
    ["example_zh-Hans", "这是约束です。", "unexpected kana script"],
    ["example_id", "", "empty"],
    ["example_ja", "これは 私の {約束[やくそく]}です。", "no furigana on 私"],
    ["example_ja", "これは 私[わたし]の {約束}です。", "no furigana on 約束"],
    ["example_ja", "これは あの[あの] {約束[やくそく]}です。", "directly follow kanji"],
    ["example_ja", "これは あの 約束[やくそく]です。", "exactly one {target}"],
    ["example_ja", "{これ}は あの {約束[やくそく]}です。", "exactly one {target}"],
    ["example_ja", "これは あの {予約[よやく]}です。", "not a form of the headword"],
    ["example_ja", "これは あの {約束[やくそく]です}。", "not a form of the headword"],
    ["example_ja", "これは あの {約束[やくたば]}です。", "is read やくたば"],
    ["example_ja", "これは {約[やく] 束[そく]}です。", "contains a space"],
    ["cloze_distractors", "いす|まど", "expected 3 distractors"],
    ["cloze_distractors", "いす|まど|いす", "repeats"],
    ["cloze_distractors", "いす|まど|約束[やくそく]", "repeats"],
    ["cloze_distractors", "いす|まど|机", "no furigana on 机"],
    ["shuffle_phrase_range", "3-Jan", "not as a date"],
    ["shuffle_phrase_range", "1-2", "3 to 5 of the 3 phrases"],
    ["shuffle_phrase_range", "2-4", "3 to 5 of the 3 phrases"],
  ])("with %s %j has exactly one error", async (column, value, message) => {
    const issues = await validateFiles([{ ...createWordRow(), [column]: value }]);
    expect(issues).toEqual([matchIssue(column, message)]);
  });

  test.each([
    ["godan_verb", "飲む/のむ", "飲[の]みました"],
    ["ichidan_verb", "見る/みる", "見[み]て"],
    ["irregular_verb", "来る/くる", "来[き]ます"],
    ["i_adjective", "高い/たかい", "高[たか]くない"],
    ["i_adjective", "かっこいい", "かっこよかった"],
  ])("of the %s %s may inflect its target", async (partOfSpeech, headword, target) => {
    const overrides = { part_of_speech: partOfSpeech, example_ja: `これは もう {${target}}。` };
    expect(await validateFiles([createWordRow(1, headword, overrides)])).toEqual([]);
  });

  test("may not use a synonym as a distractor", async () => {
    const issues = await validateFiles([{ ...createWordRow(), synonyms: "机" }]);
    expect(issues).toEqual([matchIssue("cloze_distractors", "synonym")]);
  });

  test("needs spaces between the phrases of its sentence", async () => {
    const row = {
      ...createWordRow(),
      example_ja: "{約束[やくそく]}です。",
      shuffle_phrase_range: "",
    };
    expect(await validateFiles([row])).toEqual([matchIssue("example_ja", "spaces")]);
  });

  test("with an oversized cell is refused without further checks", async () => {
    const issues = await validateFiles([{ ...createWordRow(), example_ja: "約".repeat(500_000) }]);
    expect(issues).toEqual([matchIssue("example_ja", "at most 1000 characters")]);
  });
});

test.each([
  ["character", "one kanji", createKanjiRow("約束")],
  ["meaning_vi", "expected Latin script", createKanjiRow("約", { meaning_vi: "約" })],
  ["id", "must start with combo-", createKanaRow("hira-ki", "き", { kind: "combo" })],
  ["script", "not written in script", createKanaRow("kata-ki", "き")],
  ["example_kana", "does not contain", createKanaRow("hira-ki", "き", { example_kana: "ねこ" })],
  ["prompt", "exactly one {target}", createExamItemRow({ prompt: "これは やさしいです。" })],
  ["answer", "repeats the prompt's target", createExamItemRow({ answer: "やさしい" })],
  ["answer", "the prompt's affix", createExamItemRow({ type: "word_formation" })],
  [
    "distractors",
    "exactly one {target}",
    createExamItemRow({ type: "usage", answer: "{あ}だ", distractors: "{あ}に|{あ}を|あが" }),
  ],
])("a kanji, kana or exam item row reports in %s: %s", async (column, message, row) => {
  expect(await validateFiles([row])).toEqual([matchIssue(column, message)]);
});

test("every error is printed with its file, row, column and cause", async () => {
  const directory = createContentDirectory(
    [createWordRow(), createWordRow(2, "ねこ", { frequency_rank: "x", example_en: "" })],
    [createKanjiRow("あ")]
  );
  await expect(runScript(["validate", directory])).rejects.toThrow(
    [
      `${join(directory, "1.tsv")}, row 3, column frequency_rank: expected an integer of 1 to 9 digits without separators, found "x"`,
      `${join(directory, "1.tsv")}, row 3, column example_en: the cell is empty`,
      `${join(directory, "2.tsv")}, row 2, column character: expected one kanji, found "あ"`,
      "Found 3 errors.",
    ].join("\n")
  );
});

test("an id repeated in another file names its first location", async () => {
  const issues = await validateFiles([createWordRow()], [createWordRow(1, "ねこ")]);
  expect(issues).toEqual([matchIssue("id", "1.tsv, row 2")]);
});

test("a word repeated under another id is an error", async () => {
  const issues = await validateFiles([createWordRow(1)], [createWordRow(2)]);
  expect(issues).toEqual([matchIssue("kanji", "duplicates word w00001")]);
});

test("a starter word may repeat a JLPT word", async () => {
  expect(
    await validateFiles([createWordRow(1, "パン"), createWordRow(2, "パン", STARTER)])
  ).toEqual([]);
});

test("the whole bank needs a row for each of its kanji", async () => {
  const issues = await validateBank([createWordRow()], [createKanjiRow("約")]);
  expect(issues).toEqual([matchIssue("kanji", "束 has no row")]);
});

test("the repetition mark needs no kanji row", async () => {
  expect(await validateBank([createWordRow(1, "時々/ときどき")], [createKanjiRow("時")])).toEqual(
    []
  );
});

test("an exam item of the whole bank may not refer to a VIP-only word", async () => {
  const issues = await validateBank(
    [createWordRow(1, "ねこ", IDIOM)],
    [createExamItemRow({ word_id: "w00001" })]
  );
  expect(issues).toEqual([matchIssue("word_id", "no JLPT word")]);
});

test("an exam item of the whole bank may not refer to an unknown word", async () => {
  const issues = await validateBank([createExamItemRow({ word_id: "w00001" })]);
  expect(issues).toEqual([matchIssue("word_id", "no JLPT word")]);
});

test("a single file may refer to words outside it", async () => {
  expect(await validateFiles([createExamItemRow({ word_id: "w00001" })])).toEqual([]);
});

test("a missing path is an error", async () => {
  await expect(runScript(["validate", join(createDirectory(), "a.tsv")])).rejects.toThrow(
    "no such file"
  );
});

test("a directory without tables is an error", async () => {
  await expect(runScript(["validate", createDirectory()])).rejects.toThrow(
    "no .tsv, .csv or .xlsx"
  );
});
