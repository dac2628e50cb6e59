import { createWord } from "../../../__tests__/support/fixtures";
import { readSnapshotKanji } from "../../../dev/node/contentSnapshot";
import { createSeededRandom } from "../../../dev/seededRandom";
import type { Word } from "../../content";
import { createKanjiReadingIndex } from "../../questions/kanjiDistractors";
import { joinSegmentText } from "../../text/sentence";
import { buildKanjiPuzzle } from "../kanjiPuzzle";
import { buildSentencePuzzle } from "../sentenceItems";
import { buildSpellingPuzzle } from "../spellingPuzzle";
import { getAnswerLengthRange, isCorrectArrangement } from "../tilePuzzle";

const kanjiByCharacter = readSnapshotKanji();
const readingIndex = createKanjiReadingIndex([...kanjiByCharacter.values()]);

function createSource(pool: Word[] = []) {
  return { pool, kanjiByCharacter, random: createSeededRandom(1) };
}

function createTarget(kanji: string | null, kana: string, overrides: Partial<Word> = {}) {
  return createWord({ id: "w00001", kanji, kana, meanings: ["target"], ...overrides });
}

function listTexts(puzzle): string[] {
  return puzzle.tiles.map((tile) => tile.text);
}

function findTiles(puzzle, texts: string[]) {
  return texts.flatMap((text) => puzzle.tiles.filter((tile) => tile.text === text));
}

describe("spelling", () => {
  test("two identical tiles can be swapped", () => {
    const puzzle = buildSpellingPuzzle(createTarget("母", "はは"), createSource());
    const [first, second] = findTiles(puzzle, ["は"]);

    expect(isCorrectArrangement(puzzle, [first, second])).toBe(true);
    expect(isCorrectArrangement(puzzle, [second, first])).toBe(true);
  });

  test("two different tiles cannot be swapped", () => {
    const puzzle = buildSpellingPuzzle(createTarget("猫", "ねこ"), createSource());

    expect(isCorrectArrangement(puzzle, findTiles(puzzle, ["こ", "ね"]))).toBe(false);
  });

  test("an alternate reading is correct", () => {
    const puzzle = buildSpellingPuzzle(
      createTarget("夜", "よる", { alternateReadings: ["よ"] }),
      createSource()
    );

    expect(isCorrectArrangement(puzzle, findTiles(puzzle, ["よ"]))).toBe(true);
  });

  test("a katakana word gets phonetic and visual distractors in katakana", () => {
    const texts = listTexts(buildSpellingPuzzle(createTarget(null, "ショー"), createSource()));

    expect(texts).toEqual(expect.arrayContaining(["ジ", "ヨ", "ツ"]));
    expect(texts.join("")).toMatch(/^[ァ-ヶー]{8}$/);
  });
});

describe("kanji", () => {
  test("every distractor shares a reading with a kanji of the word", () => {
    const puzzle = buildKanjiPuzzle(createTarget("会社", "かいしゃ"), createSource(), readingIndex);

    const readings = listTexts(puzzle).map((text) =>
      readingIndex.readingsByCharacter
        .get(text)!
        .find((reading) => ["かい", "しゃ"].includes(reading))
    );

    expect(new Set(readings)).toEqual(new Set(["かい", "しゃ"]));
  });

  test("a shorter alternate spelling can be submitted and is correct", () => {
    const word = createTarget("受け付け", "うけつけ", { alternateSpellings: ["受付"] });
    const puzzle = buildKanjiPuzzle(word, createSource(), readingIndex);

    expect(getAnswerLengthRange(puzzle)).toEqual({ minLength: 2, maxLength: 4 });
    expect(isCorrectArrangement(puzzle, findTiles(puzzle, ["受", "付"]))).toBe(true);
  });

  test("a kanji that may form an unlisted spelling is not a distractor", () => {
    expect(
      listTexts(buildKanjiPuzzle(createTarget("川", "かわ"), createSource(), readingIndex))
    ).not.toContain("河");
  });

  test("a homophone is a distractor only if its meaning differs", () => {
    const pool = [
      createTarget("熱い", "あつい"),
      createTarget("厚い", "あつい", { meanings: ["thick"] }),
    ];

    const texts = listTexts(
      buildKanjiPuzzle(createTarget("暑い", "あつい"), createSource(pool), readingIndex)
    );

    expect(texts).toContain("厚");
    expect(texts).not.toContain("熱");
  });
});

test("sentence building keeps trailing punctuation and phrases outside the range fixed", () => {
  const word = createTarget("本", "ほん", {
    exampleJa: "毎日[まいにち]、 私[わたし]の {本[ほん]}を 読[よ]みます。",
    shufflePhraseRange: { start: 2, end: 4 },
  });

  const { solution, context } = buildSentencePuzzle(word, createSeededRandom(1));

  expect(solution).toEqual(["私の", "本を", "読みます"]);
  expect(context!.before.map(joinSegmentText)).toEqual(["毎日、"]);
  expect(context!.after.map(joinSegmentText)).toEqual(["。"]);
});
