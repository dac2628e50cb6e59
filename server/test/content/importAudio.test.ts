import { hash } from "node:crypto";
import { readdirSync } from "node:fs";
import { basename } from "node:path";

import { stringify } from "csv-stringify/sync";
import { expect, test } from "vitest";

import { createAudioDirectory, createDirectory, createFile, createMp3 } from "./support/files.ts";
import { createKanaRow, createWordRow, STARTER } from "./support/rows.ts";
import { startContentServer } from "./support/script.ts";

const { importRows, runCommand, getBody } = await startContentServer();

const ATTRIBUTION = ["--credit", "Test studio", "--license", "CC0"];

function getAudioUrl(name: string) {
  return `/audio/${hash("sha256", createMp3(name)).slice(0, 16)}.mp3`;
}

function importAudio(names: string[], options: string[] = []) {
  return runCommand(["import-audio", createAudioDirectory(...names), ...options]);
}

async function readAudioUrls() {
  const { words } = await getBody("/words?level=N5");
  const beginner = await getBody("/forests/beginner");
  const items = [...words, ...beginner.words, ...beginner.kanaItems];
  return Object.fromEntries(
    items.filter((item) => item.audioUrl).map((item) => [item.id, item.audioUrl])
  );
}

test("a recording matches on spelling and reading together", async () => {
  await importRows([
    createWordRow(1, "市場/いちば"),
    createWordRow(2, "市場/しじょう"),
    createWordRow(3, "史上/しじょう"),
  ]);
  await importAudio(["市場【しじょう】"]);
  expect(await readAudioUrls()).toEqual({ w00002: getAudioUrl("市場【しじょう】") });
});

test.each([
  [
    "an alternate spelling",
    "煙草【たばこ】",
    createWordRow(1, "タバコ", { alternate_spellings: "煙草" }),
  ],
  ["an affix mark", "〜枚【まい】", createWordRow(1, "枚/まい")],
  ["decomposed kana", "学校【がっこう】".normalize("NFD"), createWordRow(1, "学校/がっこう")],
])("a file name with %s matches", async (_description, name, row) => {
  await importRows([row]);
  await importAudio([name]);
  expect(await readAudioUrls()).toEqual({ w00001: getAudioUrl(name) });
});

test("a recording of an alternate reading is not used", async () => {
  await importRows([createWordRow(1, "明日/あした", { alternate_readings: "あす" })]);
  await importAudio(["明日【あす】"]);
  expect(await readAudioUrls()).toEqual({});
});

test("a one-mora recording serves that kana in both scripts", async () => {
  await importRows([
    createKanaRow(),
    createKanaRow("kata-ki", "キ"),
    createKanaRow("combo-kite", "きて"),
  ]);
  await importAudio(["木【き】", "来て【きて】"]);
  expect(await readAudioUrls()).toEqual({
    "hira-ki": getAudioUrl("木【き】"),
    "kata-ki": getAudioUrl("木【き】"),
  });
});

test("a starter word gets the recording of the equivalent JLPT word, not of a homophone", async () => {
  await importRows([
    createWordRow(1, "橋/はし", { meaning_en: "bridge" }),
    createWordRow(2, "箸/はし", { meaning_en: "chopsticks" }),
    createWordRow(3, "はし", { ...STARTER, meaning_en: "chopsticks" }),
  ]);
  await importAudio(["橋【はし】", "箸【はし】"]);
  expect((await readAudioUrls()).w00003).toBe(getAudioUrl("箸【はし】"));
});

test("Kanji alive's files match through its index, except those with two readings", async () => {
  await importRows([createWordRow(1, "一人/ひとり"), createWordRow(2, "一日/いちにち")]);
  const examples = JSON.stringify([
    ["一日（いちにち/ついたち）", "a day"],
    ["*一人（ひとり）", "alone"],
  ]);
  const indexPath = createFile(
    "ka_data.csv",
    stringify([
      ["kanji", "kname", "examples"],
      ["一", "1", examples],
    ])
  );
  await importAudio(["1_06_a", "1_06_b"], ["--kanji-alive-index", indexPath]);
  expect(await readAudioUrls()).toEqual({ w00001: getAudioUrl("1_06_b") });
  expect((await getBody("/sources")).recordings).toMatchObject([{ credit: "Kanji alive" }]);
});

test("each recording keeps its credit", async () => {
  await importRows([createWordRow(1), createWordRow(2, "ねこ")]);
  await importAudio(["約束【やくそく】"]);
  await importAudio(["w00002"], [...ATTRIBUTION, "--url", "https://example.com/"]);
  expect((await getBody("/sources")).recordings).toMatchObject([
    { credit: "Test studio", license: "CC0", url: "https://example.com/", recordingCount: 1 },
    { credit: "Tofugu and WaniKani", license: "CC BY-SA 4.0", recordingCount: 1 },
  ]);
});

test("an editor's recording replaces a collection's, and not the reverse", async () => {
  await importRows([createWordRow(1)]);
  await importAudio(["約束【やくそく】"]);
  await importAudio(["w00001"], ATTRIBUTION);
  await importAudio(["約束【やくそく】"]);
  expect(await readAudioUrls()).toEqual({ w00001: getAudioUrl("w00001") });
});

test.each([
  ["the unmatched files", /Unmatched: .*犬【いぬ】.mp3\nFiles: 1 matched, 1 unmatched/],
  ["the new versions", /New versions: words:N5\n/],
  ["the coverage per level", /N5 +2 +1 +50%/],
])("an import prints %s", async (_description, expectedPattern) => {
  await importRows([createWordRow(1), createWordRow(2, "ねこ")]);
  const output = await importAudio(["約束【やくそく】", "犬【いぬ】"], ["--list-unmatched"]);
  expect(output).toMatch(expectedPattern);
});

test("a repeated import changes nothing", async () => {
  await importRows([createWordRow(1)]);
  await importAudio(["約束【やくそく】"]);
  expect(await importAudio(["約束【やくそく】"])).toContain(
    "0 added, 0 changed, 1 unchanged\nNew versions: none"
  );
});

test("a dry run stores no file and links no recording", async () => {
  await importRows([createWordRow(1)]);
  const audioDirectory = createDirectory();
  await runCommand(["import-audio", "--dry-run", createAudioDirectory("約束【やくそく】")], {
    audioDirectory,
  });
  expect([readdirSync(audioDirectory), await readAudioUrls()]).toEqual([[], {}]);
});

test("a recording whose hash collides with a stored file is refused", async () => {
  await importRows([createWordRow(1)]);
  const name = "約束【やくそく】";
  const audioDirectory = createDirectory({ [basename(getAudioUrl(name))]: createMp3("other") });
  await expect(
    runCommand(["import-audio", createAudioDirectory(name)], { audioDirectory })
  ).rejects.toThrow("hash collision");
  expect(await readAudioUrls()).toEqual({});
});

test("a recording survives a new meaning but not a new reading", async () => {
  await importRows([createWordRow(1), createWordRow(2, "明日/あす")]);
  await importAudio(["約束【やくそく】", "明日【あす】"]);
  await importRows([{ ...createWordRow(1), meaning_en: "vow" }, createWordRow(2, "明日/あした")]);
  expect(Object.keys(await readAudioUrls())).toEqual(["w00001"]);
});

test.each([
  ["not MP3 audio", Buffer.from("<html>")],
  ["larger than 5 MB", Buffer.alloc(5_000_001, "ID3")],
])("a file that is %s prevents the whole import", async (message, contents) => {
  await importRows([createWordRow(1), createWordRow(2, "ねこ")]);
  const directory = createDirectory({ "w00001.mp3": createMp3("valid"), "w00002.mp3": contents });
  await expect(runCommand(["import-audio", directory, ...ATTRIBUTION])).rejects.toThrow(
    `w00002.mp3: the file is ${message}`
  );
  expect(await readAudioUrls()).toEqual({});
});

test.each([
  [["w00001"], [], "requires --credit and --license"],
  [["w00001"], ["--credit", "Test studio"], "both --credit and --license"],
  [["w00001"], [...ATTRIBUTION, "--url", "example"], "http or https URL"],
  [["1_06_a"], [], "--kanji-alive-index"],
  [[], [], "no .mp3 file"],
])("the files %j with the options %j are refused", async (names, options, message) => {
  await expect(importAudio(names, options)).rejects.toThrow(message);
});
