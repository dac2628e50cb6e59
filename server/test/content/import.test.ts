import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { describe, expect, test } from "vitest";

import { importBundledContent } from "../../dev/importBundledContent.ts";
import { readContentVersions } from "../../src/content/versions.ts";
import { buildMembership, buildProgress } from "../support/records.ts";
import { createContentDirectory, formatTsv } from "./support/files.ts";
import {
  createExamItemRow,
  createKanaRow,
  createKanjiRow,
  createWordRow,
  IDIOM,
} from "./support/rows.ts";
import { startContentServer } from "./support/script.ts";

const { database, learner, createLearner, importRows, runCommand, getBody } =
  await startContentServer();

const BANK = [
  [
    createWordRow(1),
    createWordRow(2, "市場/いちば", { level: "N4" }),
    createWordRow(3, "ねこ", IDIOM),
  ],
  [createKanjiRow()],
  [createKanaRow()],
  [createExamItemRow()],
];

async function listWordIds() {
  const { words } = await getBody("/words?level=N5");
  return words.map((word: { id: string }) => word.id);
}

test("every pack is at version 0 before any import", async () => {
  expect(Object.values(await readContentVersions(database))).toEqual(Array(17).fill(0));
});

test("an import prints the added, changed and unchanged counts", async () => {
  await importRows([createWordRow(1), createWordRow(2, "ねこ")]);
  const output = await importRows([
    createWordRow(1),
    createWordRow(2, "ねこ", { meaning_en: "cat" }),
    createWordRow(3, "いぬ"),
  ]);
  expect(output).toContain("Words: 1 added, 1 changed, 1 unchanged");
});

test("a repeated import changes no row and no version", async () => {
  await importRows(...BANK);
  const versions = await readContentVersions(database);
  const output = await importRows(...BANK);
  expect(output.match(/0 added, 0 changed/g)).toHaveLength(4);
  expect(await readContentVersions(database)).toEqual(versions);
});

test.each([
  ["a Thai meaning", { ...createWordRow(1), meaning_th: "นัด" }, ["words:N5"]],
  ["an idiom", createWordRow(3, "ねこ", { ...IDIOM, meaning_en: "cat" }), ["forest:idioms"]],
  ["a loanword tag", { ...createWordRow(1), tags: "loanword" }, ["words:N5", "forest:loanwords"]],
  [
    "a level",
    { ...createWordRow(1), level: "N3" },
    ["words:N5", "words:N3", "kanji", "forest:kanji"],
  ],
  ["a homograph", createWordRow(4, "市場/しじょう", IDIOM), ["words:N4", "forest:idioms"]],
  ["a kanji meaning", createKanjiRow("約", { meaning_ko: "맺다" }), ["kanji"]],
  ["a kanji that no word uses", createKanjiRow("猫"), []],
  ["a kana example", createKanaRow("hira-ki", "き", { example_kana: "えき" }), ["forest:beginner"]],
  ["an exam item", createExamItemRow({ answer: "らく" }), ["examItems:N5"]],
])("importing %s raises only the affected versions", async (_description, row, expectedPackIds) => {
  await importRows(...BANK);
  const before = await readContentVersions(database);
  await importRows([row]);
  const after = await readContentVersions(database);
  expect(Object.keys(after).filter((packId) => after[packId] > before[packId])).toEqual(
    expectedPackIds
  );
});

test("an edited meaning reaches the next sync and leaves progress untouched", async () => {
  const { client } = await createLearner();
  await importRows([createWordRow(1)]);
  await client.put("/progress").send({ records: [buildProgress({ wordId: "w00001" })] });
  await importRows([{ ...createWordRow(1), meaning_en: "appointment" }]);

  const { body } = await client.get("/sync?since=0");
  expect(body).toMatchObject({
    contentVersions: { "words:N5": 2 },
    progress: [buildProgress({ wordId: "w00001" })],
  });
  expect(await getBody("/words?level=N5")).toMatchObject({
    version: 2,
    words: [{ meanings: ["appointment"] }],
  });
});

test("one bad file prevents the import of the others", async () => {
  await expect(importRows([createWordRow(1)], [createKanjiRow("x")])).rejects.toThrow("one kanji");
  expect(await listWordIds()).toEqual([]);
});

test("a dry run prints the changes and saves nothing", async () => {
  const output = await runCommand(["import", "--dry-run", createContentDirectory(...BANK)]);
  expect(output).toMatch(/Words: 3 added.*would change: words:N5/s);
  expect(await getBody("/words?level=N5")).toMatchObject({ version: 0, words: [] });
});

test("a word that duplicates a stored word is refused", async () => {
  await importRows([createWordRow(1)]);
  await expect(importRows([createWordRow(2)])).rejects.toThrow("duplicates word w00001");
});

test("an import warns about an id that is reused for another word", async () => {
  await importRows([createWordRow(1)]);
  expect(await importRows([createWordRow(1, "猫/ねこ")])).toContain(
    "Warning: w00001 changes from 約束 to 猫"
  );
});

test.each(["明日/あす", "あした"])(
  "correcting 明日/あした to %s gives no warning",
  async (headword) => {
    await importRows([createWordRow(1, "明日/あした")]);
    expect(await importRows([createWordRow(1, headword)])).not.toContain("Warning");
  }
);

test("an exam item may be imported before its word", async () => {
  expect(await importRows([createExamItemRow({ word_id: "w00001" })])).toContain(
    "Exam items: 1 added"
  );
});

test("an exam item that refers to a stored VIP-only word is refused", async () => {
  await importRows([createWordRow(9, "ねこ", IDIOM)]);
  await expect(importRows([createExamItemRow({ word_id: "w00009" })])).rejects.toThrow("w00009");
});

test("concurrent imports each raise the version", async () => {
  await Promise.all([importRows([createWordRow(1)]), importRows([createWordRow(2, "ねこ")])]);
  expect(await getBody("/words?level=N5")).toMatchObject({ version: 2, totalCount: 2 });
});

test("an import keeps the words that its files lack", async () => {
  await importRows([createWordRow(1)]);
  await importRows([createWordRow(2, "ねこ")]);
  expect(await listWordIds()).toEqual(["w00001", "w00002"]);
});

describe("--prune", () => {
  test("deletes absent words, except those with progress or in a learner's forest", async () => {
    const rows = ["ねこ", "いぬ", "さる", "とり"].map((kana, index) =>
      createWordRow(11 + index, kana)
    );
    await importRows(rows, [createExamItemRow({ word_id: "w00014" })]);
    await learner.client.put("/progress").send({ records: [buildProgress({ wordId: "w00012" })] });
    await learner.client.put("/trees").send({ records: [buildMembership({ wordId: "w00013" })] });

    const output = await runCommand(["import", "--prune"], {
      contentDirectory: createContentDirectory(rows.slice(0, 1)),
    });
    expect(output).toContain("Deleted words: 1, deleted exam items: 1");
    expect(output).toContain("learners study them: w00012, w00013");
    expect(await listWordIds()).toEqual(["w00011", "w00012", "w00013"]);
  });

  test("is refused together with files", async () => {
    await expect(
      runCommand(["import", "--prune", createContentDirectory(...BANK)])
    ).rejects.toThrow("takes no files");
  });
});

describe("bundled content", () => {
  test("does not overwrite later edits while its files are unchanged", async () => {
    const directory = createContentDirectory([createWordRow(1)]);
    await importBundledContent(database, directory);
    await importRows([{ ...createWordRow(1), meaning_en: "vow" }]);
    await importBundledContent(database, directory);
    expect((await getBody("/words?level=N5")).words[0].meanings).toEqual(["vow"]);
  });

  test("is imported again when a file changes", async () => {
    const directory = createContentDirectory([createWordRow(1)]);
    await importBundledContent(database, directory);
    writeFileSync(join(directory, "1.tsv"), formatTsv([createWordRow(2, "ねこ")]));
    await importBundledContent(database, directory);
    expect(await listWordIds()).toEqual(["w00001", "w00002"]);
  });
});
