import { describe, expect, test } from "vitest";

import { createAudioDirectory, createMp3 } from "./support/files.ts";
import { createKanaRow, createWordRow, IDIOM, STARTER } from "./support/rows.ts";
import { startContentServer } from "./support/script.ts";

const { clock, learner, vip, vipExpiresAt, importRows, runCommand, getBody } =
  await startContentServer();

describe.each(["kanji", "idioms", "loanwords", "homophones", "advanced"])("the %s forest", (id) => {
  test("is refused to a non-VIP, even with the current version", async () => {
    const response = await learner.client.get(`/forests/${id}?version=0`);
    expect([response.status, response.body.error.code]).toEqual([403, "vip_required"]);
  });

  test("is refused once VIP has expired", async () => {
    clock.now = vipExpiresAt;
    expect((await vip.client.get(`/forests/${id}`)).status).toBe(403);
  });
});

test("a non-VIP sees each forest's word count and the size of its text, strokes and recordings", async () => {
  await importRows([createWordRow(1, "蛇足/だそく", IDIOM)]);
  await runCommand(["import-audio", createAudioDirectory("蛇足【だそく】")]);
  const { words } = await getBody("/forests/idioms?locale=th");
  const { strokes } = await getBody(`/kanji/strokes?characters=${encodeURIComponent("蛇足")}`);
  const texts = [words[0], strokes[0].paths, strokes[1].paths].map((part) => JSON.stringify(part));
  const sizeBytes = Buffer.byteLength(texts.join("")) + createMp3("蛇足【だそく】").length;

  const { body } = await learner.client.get("/forests?locale=th");
  expect(body.forests).toHaveLength(7);
  expect(body.forests).toContainEqual({
    id: "idioms",
    type: "idioms",
    vipOnly: true,
    version: 2,
    wordCount: 1,
    sizeBytes,
  });
});

test.each([
  [1, 304],
  [0, 200],
  [2, 200],
])("a request with version %i for a forest at version 1 answers %i", async (version, status) => {
  await importRows([createKanaRow()]);
  expect((await learner.client.get(`/forests/beginner?version=${version}`)).status).toBe(status);
});

test("the personal forest has no groups and no words", async () => {
  await importRows([createWordRow()]);
  expect(await getBody("/forests/personal")).toEqual({
    id: "personal",
    version: 0,
    requiredLevels: [],
    groups: [],
    words: [],
    kanaItems: [],
  });
});

test("the idioms forest is one group by rank, whatever the levels", async () => {
  await importRows([
    createWordRow(1, "ねこ", { ...IDIOM, level: "N3", frequency_rank: "99" }),
    createWordRow(2, "いぬ", IDIOM),
  ]);
  expect(await getBody("/forests/idioms")).toMatchObject({
    requiredLevels: [],
    groups: [{ label: null, level: null, wordIds: ["w00002", "w00001"] }],
    words: [{ id: "w00002" }, { id: "w00001" }],
  });
});

test("the loanwords forest lists JLPT loanwords by level, then its own", async () => {
  await importRows([
    createWordRow(1, "アプリ", { forest_type: "loanwords", level: "N2", tags: "loanword" }),
    createWordRow(2, "データ", { level: "N3", tags: "loanword" }),
    createWordRow(3, "パン", { tags: "loanword" }),
    createWordRow(4, "ねこ", { level: "N4" }),
  ]);
  expect(await getBody("/forests/loanwords")).toMatchObject({
    requiredLevels: ["N5", "N3"],
    groups: [
      { level: "N5", wordIds: ["w00003"] },
      { level: "N3", wordIds: ["w00002"] },
      { level: null, wordIds: ["w00001"] },
    ],
    words: [{ id: "w00001" }],
  });
});

test("the homophones forest groups JLPT words with different kanji, easiest first", async () => {
  await importRows([
    createWordRow(1, "機会/きかい", { level: "N3" }),
    createWordRow(2, "機械/きかい", { level: "N4" }),
    createWordRow(3, "橋/はし"),
    createWordRow(4, "箸/はし"),
    createWordRow(5, "雨/あめ"),
    createWordRow(6, "あめ"),
    createWordRow(7, "天/あめ", IDIOM),
  ]);
  expect((await getBody("/forests/homophones")).groups).toEqual([
    { label: "はし", level: "N5", wordIds: ["w00003", "w00004"] },
    { label: "きかい", level: "N4", wordIds: ["w00002", "w00001"] },
  ]);
});

describe("the kanji forest", () => {
  test("orders the kanji of JLPT words by level, school grade and stroke count", async () => {
    await importRows([
      createWordRow(1, "一/いち", { level: "N4" }),
      ...["猫/ねこ", "森/もり", "山/やま"].map((headword, index) =>
        createWordRow(index + 2, headword)
      ),
      createWordRow(5, "蛇/へび", IDIOM),
    ]);
    const { groups } = await getBody("/forests/kanji");
    expect(groups).toMatchObject(["山", "森", "猫", "一"].map((label) => ({ label })));
  });

  test("lists a word once, and leaves a rare kanji its only word", async () => {
    const headwords = ["日/ひ", "日曜/にちよう", "日/にち", "日/か", "日々/ひび", "日/じつ"];
    await importRows(headwords.map((headword, index) => createWordRow(index + 1, headword)));
    expect((await getBody("/forests/kanji")).groups).toEqual([
      { label: "日", level: "N5", wordIds: ["w00001", "w00003", "w00004", "w00005"] },
      { label: "曜", level: "N5", wordIds: ["w00002"] },
    ]);
  });
});

test("a non-VIP gets the beginner forest's starter words and kana", async () => {
  await importRows([createWordRow(1, "ねこ", STARTER)], [createKanaRow()]);
  const { body } = await learner.client.get("/forests/beginner?locale=id");
  expect(body).toMatchObject({
    words: [{ kana: "ねこ", level: "KANA" }],
    kanaItems: [
      { id: "hira-ki", char: "き", pairId: null, example: { kana: "き", meaning: "janji" } },
    ],
  });
});
