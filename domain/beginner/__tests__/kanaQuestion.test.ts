import { createProgress } from "../../../__tests__/support/fixtures";
import { readSnapshotWords } from "../../../dev/node/contentSnapshot";
import { createSeededRandom } from "../../../dev/seededRandom";
import { buildItemQuestion, type ItemQuestionSource } from "../../questions/itemQuestion";
import type { Question, QuestionText } from "../../questions/question";
import type { StudyItem } from "../../studyItem";
import { foldKatakana } from "../../text/japaneseText";
import { buildCourse } from "../course";
import { listKanaInText } from "../kana";
import { CONTENT, findKana } from "./content";

const { kanaItems, words } = CONTENT;
const random = createSeededRandom(1);
const HOMOPHONES: Record<string, string> = { ぢ: "じ", づ: "ず", を: "お" };

/** Returns the questions of `attemptCount` consecutive answers to `item`. */
function buildQuestions(
  item: StudyItem,
  attemptCount: number,
  overrides: Partial<ItemQuestionSource> = {}
) {
  const source = {
    kanaItems,
    pool: words,
    kanjiByCharacter: new Map(),
    isStarted: () => true,
    random,
  };
  return Array.from({ length: attemptCount }, (_, correctCount) =>
    buildItemQuestion(
      item,
      createProgress(item.id, { correctCount }),
      { ...source, ...overrides },
      false
    )
  );
}

/** Returns the hiragana that `text` is pronounced as, whether it is kana or romaji. */
function getSound(text: string) {
  const hiragana = foldKatakana(kanaItems.find((item) => item.romaji === text)?.char ?? text);
  return HOMOPHONES[hiragana] ?? hiragana;
}

function listOptionTexts(questions: Question[]) {
  return questions.flatMap((question) => question.options.map((option) => option.text));
}

function listShownKana({ prompt, options }: Question) {
  return [prompt, ...options].flatMap(({ text }: QuestionText) => listKanaInText(text, kanaItems));
}

describe.each([
  ["all kana are started", () => true],
  ["no kana is started", () => false],
  ["only homophones are started", (itemId: string) => /-(ji|di|zu|du|o|wo)$/.test(itemId)],
])("when %s", (_title, isStarted) => {
  test.each([undefined, "mixed", "scriptPair", "lookAlike"] as const)(
    "every question of drill %s has exactly one valid option in sound and in text form",
    (drill) => {
      const questions = kanaItems.flatMap((item) => buildQuestions(item, 6, { isStarted, drill }));
      const invalidQuestions = questions.filter(({ prompt, pronunciation, options }) => {
        const promptSounds = [prompt.text, pronunciation?.kana ?? prompt.text].map(getSound);
        return (
          new Set(options.map(({ text }) => getSound(text))).size !== 4 ||
          options.filter(({ isCorrect }) => isCorrect).length !== 1 ||
          options.some(({ text, isCorrect }) =>
            promptSounds.some((sound) => (sound === getSound(text)) !== isCorrect)
          )
        );
      });
      expect(invalidQuestions).toEqual([]);
    }
  );
});

test.each([
  ["ぢ", "じ"],
  ["じ", "ぢ"],
  ["ヅ", "ズ"],
  ["を", "お"],
  ["お", "wo"],
  ["り", "リ"],
])("%s never competes with %s, which sounds the same", (char, homophone) => {
  expect(listOptionTexts(buildQuestions(findKana(char), 300))).not.toContain(homophone);
});

test("every option for kya is a yōon", () => {
  const texts = listOptionTexts(buildQuestions(findKana("きゃ"), 90));
  expect(texts.filter((text) => !/^(.[ゃゅょ]|(.y|sh|ch|j)[auo])$/.test(text))).toEqual([]);
});

test("a script pair question names the script of its options", () => {
  const questions = buildQuestions(findKana("リ"), 20, { drill: "scriptPair" });
  const descriptions = questions.flatMap(({ type, prompt, options }) =>
    options.map(({ text }) => `${prompt.text} ${type} ${findKana(text).script}`)
  );
  expect(new Set(descriptions)).toEqual(new Set(["り toKatakana kata", "リ toHiragana hira"]));
});

test.each(["シツ", "ソン", "ぬめ", "われ"])(
  "the look-alikes %s always compete in their drill",
  (pair) => {
    const { char, romaji } = findKana(pair.charAt(1));
    for (const question of buildQuestions(findKana(pair.charAt(0)), 20, { drill: "lookAlike" })) {
      expect(question.options.filter(({ text }) => text === char || text === romaji)).toHaveLength(
        1
      );
    }
  }
);

test("a combo quiz plays the word, offers its minimal contrasts and has a romaji text form", () => {
  for (const question of buildQuestions(findKana("きって"), 4, { drill: "mixed" })) {
    expect(question).toMatchObject({
      pronunciation: { kana: "きって" },
      prompt: { text: "kitte" },
    });
    expect(listOptionTexts([question])).toEqual(
      expect.arrayContaining(["きて", "きって", "きいて"])
    );
  }
});

test("reviews of a kana rotate through reading, spelling and listening", () => {
  const reviews = buildQuestions(findKana("は"), 6).slice(1);
  const startIndex = reviews.findIndex((question) => question.type === "reading");
  expect(reviews.slice(startIndex, startIndex + 3)).toMatchObject([
    { type: "reading", mode: "reading" },
    { type: "romajiToKana", mode: "reading" },
    { type: "romajiToKana", mode: "listening", pronunciation: { kana: "ハ" } },
  ]);
});

test("a starter word's options never have kanji", () => {
  const pool = [...words, ...readSnapshotWords("N5")];
  const texts = listOptionTexts(words.flatMap((word) => buildQuestions(word, 2, { pool })));
  expect(texts.filter((text) => /\p{Script=Han}/u.test(text))).toEqual([]);
});

test("along the course, every unstarted kana in a question has a romaji hint", () => {
  const startedIds = new Set<string>();
  const isStarted = (itemId: string) => startedIds.has(itemId);
  for (const { items, drill } of buildCourse(CONTENT)) {
    for (const item of items) {
      const unexplainedKana = buildQuestions(item, 3, { isStarted, drill }).flatMap((question) =>
        listShownKana(question).filter(
          (kana) => kana !== item && !isStarted(kana.id) && !question.kanaHints?.includes(kana)
        )
      );
      expect(unexplainedKana).toEqual([]);
      startedIds.add(item.id);
    }
  }
});

test("a hint never gives the romaji of the kana that is asked", () => {
  const questions = kanaItems.flatMap((item) =>
    buildQuestions(item, 3, { isStarted: () => false })
  );
  expect(
    questions.filter(({ wordId, kanaHints }) => kanaHints?.some(({ id }) => id === wordId))
  ).toEqual([]);
});
