import { createProgress, createWord, findCorrectCount } from "../../../__tests__/support/fixtures";
import { listAllWords } from "../../../dev/node/answerKey";
import { readSnapshotKanji, readSnapshotWords } from "../../../dev/node/contentSnapshot";
import { createSeededRandom } from "../../../dev/seededRandom";
import { LOCALES } from "../../locale";
import { buildScheduledQuestion, buildWordQuestion } from "../wordQuestion";

const N5_WORDS = readSnapshotWords("N5");
const kanjiByCharacter = readSnapshotKanji();

function findWords(spellings, locale = "en") {
  return spellings.map((spelling) =>
    listAllWords(locale).find((word) => (word.kanji ?? word.kana) === spelling)
  );
}

function createSource(pool = N5_WORDS, seed = 1) {
  return { pool, kanjiByCharacter, random: createSeededRandom(seed) };
}

function listOptionsOverSeeds(word, mode, pool) {
  return Array.from(
    { length: 50 },
    (_, seed) => buildWordQuestion(word, mode, createSource(pool, seed)).options
  ).flat();
}

function listSpellings(options) {
  return options.map((option) => option.source.spelling);
}

test.each(LOCALES)("戻る is never a distractor for 帰る in %s", (locale) => {
  const pool = findWords(["帰る", "戻る", "飲む", "書く", "泳ぐ"], locale);
  expect(listSpellings(listOptionsOverSeeds(pool[0], "meaning", pool))).not.toContain("戻る");
});

test("homophones are never options of a listening question", () => {
  const pool = findWords(["暑い", "熱い", "厚い", "赤い", "長い", "安い"]);
  expect(new Set(listSpellings(listOptionsOverSeeds(pool[0], "listening", pool)))).toEqual(
    new Set(["暑い", "赤い", "長い", "安い"])
  );
});

test("a word that means the same as a homophone is never an option either", () => {
  const pool = findWords(["暑い", "厚い", "赤い", "長い", "安い"]);
  pool.push(
    createWord({
      id: "w99999",
      kana: "ぶあつい",
      meanings: ["thick"],
      partsOfSpeech: ["i_adjective"],
    })
  );
  expect(listSpellings(listOptionsOverSeeds(pool[0], "listening", pool))).not.toContain("ぶあつい");
});

test("every reading option keeps the okurigana", () => {
  const [word] = findWords(["食べる"]);
  expect(
    listOptionsOverSeeds(word, "reading").filter(({ text }) => !text.endsWith("べる"))
  ).toEqual([]);
});

test("a kana-only word gets meaning-to-word instead of a reading question", () => {
  const [word] = findWords(["テレビ"]);
  expect(buildWordQuestion(word, "reading", createSource()).type).toBe("meaningToWord");
});

describe("a word's next question", () => {
  const [word] = findWords(["学校"]);
  const buildQuestion = (overrides, typedReadingsOn = false) =>
    buildScheduledQuestion(
      word,
      createProgress(word.id, overrides),
      createSource(),
      typedReadingsOn
    );

  test("rotates through the modes", () => {
    const firstCount = findCorrectCount(word.id, "meaning");
    const correctCounts = [0, 1, 2, 3].map((index) => firstCount + index);
    expect(correctCounts.map((correctCount) => buildQuestion({ correctCount }).mode)).toEqual([
      "meaning",
      "reading",
      "listening",
      "meaning",
    ]);
  });

  test("has other distractors after a miss", () => {
    const correctCount = findCorrectCount(word.id, "listening");
    const options = [0, 1].flatMap(
      (wrongCount) => buildQuestion({ correctCount, wrongCount }).options
    );
    expect(new Set(listSpellings(options)).size).toBe(7);
  });

  test.each([
    [3, "reading"],
    [4, "typedReading"],
  ])("at stage %i is %s when typed readings are on", (stage, expected) => {
    const correctCount = findCorrectCount(word.id, "reading");
    expect(buildQuestion({ stage, correctCount }, true).type).toBe(expected);
  });
});
