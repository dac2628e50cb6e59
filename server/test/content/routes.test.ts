import { expect, test } from "vitest";

import { createExamItemRow, createKanjiRow, createWordRow, IDIOM } from "./support/rows.ts";
import { startContentServer } from "./support/script.ts";

const { client, learner, importRows, getBody } = await startContentServer();

const PATHS = [
  "/words?level=N5",
  "/forests",
  "/forests/beginner",
  "/kanji",
  "/kanji/strokes?characters=a",
  "/exam-items?level=N5",
  "/sources",
];

test("a word is sent in one locale, with its English meanings", async () => {
  await importRows([{ ...createWordRow(), synonyms: "予約", meaning_th: "สัญญา|นัด" }]);
  expect((await getBody("/words?level=N5&locale=th")).words).toEqual([
    {
      id: "w00001",
      level: "N5",
      forestId: "personal",
      rank: 10,
      kanji: "約束",
      kana: "やくそく",
      alternateSpellings: [],
      alternateReadings: [],
      homographReadings: [],
      synonyms: ["予約"],
      partsOfSpeech: ["noun"],
      tags: [],
      meanings: ["สัญญา", "นัด"],
      englishMeanings: ["promise"],
      exampleJa: "これは 私[わたし]の {約束[やくそく]}です。",
      exampleTranslation: "นี่คือสัญญาของฉัน",
      clozeDistractors: ["机[つくえ]", "窓[まど]", "りんご"],
      shufflePhraseRange: { start: 1, end: 3 },
      audioUrl: null,
    },
  ]);
});

test("words are paged by rank", async () => {
  await importRows([
    createWordRow(1, "ねこ", { frequency_rank: "99" }),
    createWordRow(2, "いぬ"),
    createWordRow(3, "さる"),
  ]);
  expect(await getBody("/words?level=N5&limit=2")).toMatchObject({
    totalCount: 3,
    nextOffset: 2,
    words: [{ kana: "いぬ" }, { kana: "さる" }],
  });
  expect(await getBody("/words?level=N5&limit=1&offset=2")).toMatchObject({
    nextOffset: null,
    words: [{ kana: "ねこ" }],
  });
});

test("a level excludes the words of themed forests", async () => {
  await importRows([createWordRow(1, "ねこ", IDIOM)]);
  expect(await getBody("/words?level=N1")).toEqual({
    version: 0,
    totalCount: 0,
    nextOffset: null,
    words: [],
  });
});

test("a word lists the readings of its homographs", async () => {
  await importRows([
    createWordRow(1, "上手/じょうず"),
    createWordRow(2, "上手/うわて", { level: "N1", alternate_readings: "かみて|じょうず" }),
  ]);
  expect((await getBody("/words?level=N5")).words[0].homographReadings).toEqual([
    "うわて",
    "かみて",
  ]);
});

test("a kanji has its easiest level, its meaning and its readings", async () => {
  await importRows(
    [
      createWordRow(1, "緑/りょく", { level: "N1" }),
      createWordRow(2, "緑/みどり", { level: "N4" }),
    ],
    [createKanjiRow("緑", { meaning_ko: "초록|녹색" })]
  );
  expect((await getBody("/kanji?locale=ko")).kanji).toEqual([
    {
      character: "緑",
      level: "N4",
      meaning: "초록, 녹색",
      onReadings: ["リョク", "ロク"],
      kunReadings: ["みどり"],
      koreanReadings: ["록"],
      vietnameseReadings: ["Lục"],
      pinyinReadings: ["lǜ"],
      strokeCount: 14,
    },
  ]);
});

test("a kanji without a row has readings and an empty meaning", async () => {
  await importRows([createWordRow(1, "的/まと")]);
  expect((await getBody("/kanji")).kanji).toMatchObject([
    { meaning: "", pinyinReadings: expect.arrayContaining(["de", "dì"]) },
  ]);
});

test("strokes are sent once for each known kanji, in the order of the request", async () => {
  await importRows([createWordRow(1), createWordRow(2, "𠮟/しつ")]);
  const { body } = await learner.client.get("/kanji/strokes").query({ characters: "約の束𠮟約猫" });
  const matchPaths = (strokeCount: number) => Array(strokeCount).fill(expect.stringMatching(/^M/));
  expect(body.strokes).toEqual([
    { character: "約", paths: matchPaths(9) },
    { character: "束", paths: matchPaths(7) },
    { character: "𠮟", paths: matchPaths(5) },
  ]);
});

test("exam items are listed by level", async () => {
  await importRows([createExamItemRow(), createExamItemRow({ id: "e00002", level: "N4" })]);
  expect(await getBody("/exam-items?level=N4")).toEqual({
    version: 1,
    items: [
      {
        id: "e00002",
        level: "N4",
        type: "paraphrase",
        wordId: null,
        prompt: "この 本[ほん]は {やさしい}です。",
        answer: "簡単[かんたん]",
        distractors: ["大変[たいへん]", "便利[べんり]", "大切[たいせつ]"],
      },
    ],
  });
});

test.each([
  ["gzip", "gzip"],
  ["gzip, deflate, br", "br"],
  ["zstd, br, gzip", "br"],
])("a client that accepts %s gets a level in %s", async (acceptedEncodings, expectedEncoding) => {
  await importRows([createWordRow(1), createWordRow(2, "ねこ"), createWordRow(3, "いぬ")]);
  const response = await learner.client
    .get("/words?level=N5")
    .set("Accept-Encoding", acceptedEncodings);
  expect(response.headers["content-encoding"]).toBe(expectedEncoding);
});

test.each(PATHS)("%s answers 304 to its ETag", async (path) => {
  const { headers } = await learner.client.get(path);
  expect(headers["cache-control"]).toBe("private, no-cache");
  expect((await learner.client.get(path).set("If-None-Match", headers.etag)).status).toBe(304);
});

test("an ETag is stale after an import", async () => {
  const { headers } = await learner.client.get("/words?level=N5");
  await importRows([createWordRow()]);
  expect(
    (await learner.client.get("/words?level=N5").set("If-None-Match", headers.etag)).status
  ).toBe(200);
});

test.each(PATHS)("%s requires a session", async (path) => {
  expect((await client.get(path)).status).toBe(401);
});

test.each([
  "/words",
  "/words?level=KANA",
  "/words?level=N5&locale=fr",
  "/words?level=N5&limit=1001",
  "/words?level=N5&offset=-1",
  "/words?level=N5&offset=1e30",
  "/forests/unknown",
  "/forests/beginner?version=new",
  "/kanji/strokes?characters=",
  "/kanji/strokes?characters=%00",
  `/kanji/strokes?characters=${"a".repeat(201)}`,
])("%s is an invalid request", async (path) => {
  expect((await learner.client.get(path)).body.error.code).toBe("invalid_request");
});
