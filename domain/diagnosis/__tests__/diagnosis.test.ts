import { createWordIds } from "../../../__tests__/support/fixtures";
import { createSeededRandom } from "../../../dev/seededRandom";
import { classifyLevelAsUnknown, classifyWords } from "../estimate";
import { listDiagnosisLevels, selectDiagnosisWordId } from "../sampling";

const LOWER = { level: "N5", wordIds: createWordIds(1000) };
const TARGET = { level: "N4", wordIds: createWordIds(1000, 1001) };
const LEVELS = [LOWER, TARGET];

function runDiagnosis(answerItem, levels = LEVELS) {
  const random = createSeededRandom(1);
  const answers = [];
  for (let wordId; (wordId = selectDiagnosisWordId(levels, answers, random));) {
    const { level, wordIds } = levels.find((candidate) => candidate.wordIds.includes(wordId));
    const item = { wordId, level, percentile: wordIds.indexOf(wordId) / wordIds.length };
    answers.push({ ...item, isCorrect: answerItem(item) });
  }
  return answers;
}

function countItemsByLevel(answers) {
  return LEVELS.map(({ level }) => answers.filter((answer) => answer.level === level).length);
}

describe("sampling", () => {
  test.each([
    ["N5", ["N5"]],
    ["N1", ["N2", "N1"]],
  ])("%s samples %j", (level, expected) => {
    expect(listDiagnosisLevels(level)).toEqual(expected);
  });

  test("asks 20 items from the lower level and 40 from the target level", () => {
    expect(countItemsByLevel(runDiagnosis(() => true))).toEqual([20, 40]);
  });

  test("asks 60 different words when there is no lower level", () => {
    expect(new Set(runDiagnosis(() => true, [LOWER]).map((answer) => answer.wordId)).size).toBe(60);
  });

  test.each([
    ["N5", [3, 57]],
    ["N4", [57, 3]],
  ])("gives the items of a stopped %s to the other level", (failedLevel, expected) => {
    expect(countItemsByLevel(runDiagnosis(({ level }) => level !== failedLevel))).toEqual(expected);
  });

  test("ends when every level has had three misses in a row", () => {
    expect(countItemsByLevel(runDiagnosis(() => false))).toEqual([3, 3]);
  });

  test("cycles through the quintiles in the order 1, 4, 2, 5, 3", () => {
    const quintiles = runDiagnosis(() => true).map(
      ({ percentile }) => Math.floor(percentile * 5) + 1
    );
    expect(quintiles.slice(0, 6)).toEqual([1, 4, 2, 5, 3, 1]);
  });

  test("draws commoner words after each miss", () => {
    let itemCount = 0;
    const [, , afterOneMiss, afterTwoMisses] = runDiagnosis(() => (itemCount += 1) === 1);
    expect(afterOneMiss.percentile).toBeLessThan(0.2);
    expect(afterTwoMisses.percentile).toBeLessThan(0.05);
  });
});

describe("the estimate", () => {
  test("is near the true count for a learner who knows the commonest 60%", () => {
    const { unknownWordIds } = classifyWords(
      LEVELS,
      runDiagnosis(({ percentile }) => percentile < 0.6)
    );
    expect(Math.abs(unknownWordIds.length - 800)).toBeLessThan(100);
  });

  test("marks a whole level unknown when it had no correct answer", () => {
    expect(
      classifyWords(
        LEVELS,
        runDiagnosis(() => false)
      ).unknownWordIds
    ).toEqual([...LOWER.wordIds, ...TARGET.wordIds]);
  });

  test("is overridden by a word's own answer", () => {
    const { knownWordIds, unknownWordIds } = classifyWords(
      [LOWER],
      [
        { wordId: "w00001", level: "N5", isCorrect: false },
        { wordId: "w01000", level: "N5", isCorrect: true },
      ]
    );
    expect(unknownWordIds).toContain("w00001");
    expect(knownWordIds).toContain("w01000");
  });

  test("lists the known words that are least certain first", () => {
    const { knownWordIds } = classifyWords(
      [LOWER],
      [{ wordId: "w00001", level: "N5", isCorrect: true }]
    );
    expect(knownWordIds).toEqual(LOWER.wordIds.slice(0, knownWordIds.length).reverse());
  });

  test("of a skipped diagnosis marks only the target level unknown", () => {
    expect(classifyLevelAsUnknown(LEVELS, "N4").unknownWordIds).toEqual(TARGET.wordIds);
  });
});
