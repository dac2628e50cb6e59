import { expect, test } from "vitest";

import { createAudioDirectory } from "./support/files.ts";
import { createExamItemRow, createKanjiRow, createWordRow, IDIOM } from "./support/rows.ts";
import { startContentServer } from "./support/script.ts";

const { importRows, runCommand } = await startContentServer();

test("the report counts items, meanings, exam items, recordings and credits", async () => {
  await importRows(
    [createWordRow(1), createWordRow(2, "ねこ"), createWordRow(3, "いぬ", IDIOM)],
    [createKanjiRow()],
    [createExamItemRow()]
  );
  await runCommand(["import-audio", createAudioDirectory("約束【やくそく】")]);
  const lines = (await runCommand(["report"])).replaceAll(/ +/g, " ").split("\n");
  expect(lines).toEqual(
    expect.arrayContaining([
      `N5 2${" 100%".repeat(7)}`,
      `kanji 2${" 50%".repeat(7)}`,
      "N5 1 0 0",
      "N5 2 1 50%",
      "idioms 1 0 0%",
      "Tofugu and WaniKani CC BY-SA 4.0 1",
    ])
  );
});

test("the report of an empty database has no percentages", async () => {
  expect(await runCommand(["report"])).not.toContain("%");
});
