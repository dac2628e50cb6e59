// Generates mock tests from the whole bank as the app does: from the SQLite cache.
import { listAllWords } from "../../dev/node/answerKey";
import { installSnapshot } from "../../dev/node/installSnapshot";
import { openSqlJsDatabase } from "../../dev/node/sqlJsDatabase";
import { createSeededRandom } from "../../dev/seededRandom";
import { JLPT_LEVELS, listReadings, listSpellings, type Word } from "../../domain/content";
import { buildTestItems, type TestMaterial } from "../../domain/exam/generation";
import { ITEM_TYPES, type TestItem } from "../../domain/exam/testItem";
import { GAP_TEXT } from "../../domain/text/sentence";
import type { SqlDatabase } from "../../services/sqlDatabase";
import { readTestMaterial } from "../content/testMaterial";

const SEED_COUNT = 100;
const TARGET_PATTERN = /\{(.*)\}/;
const OKURIGANA_PATTERN = /[ぁ-ゖ]+$/;
/** In the order of ITEM_TYPES. */
const EXPECTED_COUNTS = {
  N5: [10, 7, 0, 9, 4, 0],
  N4: [8, 5, 0, 9, 4, 4],
  N3: [7, 5, 0, 10, 4, 4],
  N2: [5, 5, 3, 7, 5, 5],
  N1: [7, 0, 0, 9, 7, 7],
};

const allWords = listAllWords();
const wordsById = new Map<string | null, Word>(allWords.map((word) => [word.id, word]));
/** Every spelling with every reading: 食べる has the stem 食, read た, and always keeps べ. */
const allForms = allWords.flatMap((word) =>
  listSpellings(word).flatMap((spelling) => {
    const stem = spelling.replace(OKURIGANA_PATTERN, "");
    return listReadings(word).map((reading) => ({
      spelling,
      stem,
      fixedOkurigana: spelling.slice(stem.length).replace(/([すず]る|.)$/, ""),
      stemReading: reading.slice(0, reading.length - spelling.length + stem.length),
    }));
  })
);
let database: SqlDatabase;

beforeAll(async () => {
  database = await openSqlJsDatabase();
  await installSnapshot(database);
});

function getTarget(markup: string) {
  return TARGET_PATTERN.exec(markup)![1]!;
}

/** Whether one of `forms`, with any ending, is written `spelling` and read `reading`. */
function matchesInflection(forms: typeof allForms, spelling: string, reading: string) {
  const stem = spelling.replace(OKURIGANA_PATTERN, "");
  return forms.some(
    (form) =>
      form.stem === stem &&
      spelling.startsWith(stem + form.fixedOkurigana) &&
      form.stemReading + spelling.slice(stem.length) === reading
  );
}

/** Judges `option` from the content alone, without `answerIndex`. */
function isValidOption(
  { type, wordId, prompt }: TestItem,
  option: string,
  { examItems }: TestMaterial
) {
  const word = wordsById.get(wordId);
  const sourceItems = examItems.filter((item) => item.type === type && item.wordId === wordId);
  const completedPrompt = prompt.replace(GAP_TEXT, option);
  switch (type) {
    case "kanji_reading":
      return matchesInflection(
        allForms.filter((form) => form.spelling === word!.kanji),
        getTarget(prompt),
        option
      );
    case "orthography":
      return matchesInflection(allForms, option, getTarget(prompt));
    case "context":
      return completedPrompt === word!.exampleJa;
    case "word_formation":
      return sourceItems.some((item) => item.prompt === completedPrompt);
    default:
      return sourceItems.some((item) =>
        [item.answer, item.prompt.replace(TARGET_PATTERN, item.answer)].includes(option)
      );
  }
}

describe.each(JLPT_LEVELS)("every %s test", (level) => {
  let material: TestMaterial;
  let tests: TestItem[][];

  beforeAll(async () => {
    material = await readTestMaterial(database, level);
    tests = Array.from({ length: SEED_COUNT }, (_, seed) =>
      buildTestItems(material, createSeededRandom(seed))
    );
  });

  test("has the level's mix of item types, in order", () => {
    const expectedTypes = ITEM_TYPES.flatMap((type, index) =>
      Array(EXPECTED_COUNTS[level][index]).fill(type)
    );
    for (const items of tests) {
      expect(items.map((item) => item.type)).toEqual(expectedTypes);
    }
  });

  test("has 180 points: ten items each of 5, 6 and 7", () => {
    for (const items of tests) {
      const counts = [5, 6, 7].map(
        (points) => items.filter((item) => item.points === points).length
      );
      expect(counts).toEqual([10, 10, 10]);
    }
  });

  test("gives rarer words more points", () => {
    for (const items of tests) {
      const pointsByRank = items
        .filter((item) => wordsById.get(item.wordId)?.level === level)
        .sort(
          (first, second) => wordsById.get(first.wordId)!.rank - wordsById.get(second.wordId)!.rank
        )
        .map((item) => item.points);
      expect(pointsByRank.join("")).toMatch(/^5*6+7+$/);
    }
  });

  test("asks no word twice", () => {
    for (const items of tests) {
      const wordIds = items.flatMap((item) => item.wordId ?? []);
      expect([...new Set(wordIds)]).toEqual(wordIds);
    }
  });

  test("has four distinct options per item, of which only the answer is valid", () => {
    const invalidItems = tests
      .flat()
      .filter(
        (item) =>
          new Set(item.options).size !== 4 ||
          item.options.filter((option) => isValidOption(item, option, material)).join() !==
            item.options[item.answerIndex]
      );
    expect(invalidItems).toEqual([]);
  });

  test("shows no furigana for a word whose reading or spelling it asks", () => {
    for (const items of tests) {
      const paper = items.flatMap((item) => [item.prompt, ...item.options]).join();
      const revealedTargets = items
        .filter(({ type }) => type === "kanji_reading" || type === "orthography")
        .map((item) => getTarget(wordsById.get(item.wordId)!.exampleJa))
        .filter((target) => paper.includes(target));
      expect(revealedTargets).toEqual([]);
    }
  });
});
