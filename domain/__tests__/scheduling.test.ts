import { createProgress, NOW, TODAY } from "../../__tests__/support/fixtures";
import { applyAnswer, createDuePredicate, listDueWordIds } from "../scheduling";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/duration";

const CORRECT = { wordId: "w1", isCorrect: true };
const WRONG = { wordId: "w1", isCorrect: false };

test.each([
  [1, 2, 1],
  [2, 3, 3],
  [3, 4, 7],
  [4, 5, 14],
  [5, 6, 30],
  [6, 7, 120],
  [7, 7, 120],
])(
  "a correct review at stage %i gives stage %i, due in %i days",
  (stage, expectedStage, dayCount) => {
    expect(applyAnswer(createProgress("w1", { stage }), CORRECT, NOW)).toMatchObject({
      stage: expectedStage,
      dueAt: NOW + dayCount * DAY_MS,
    });
  }
);

test.each([
  [1, 1],
  [2, 1],
  [3, 1],
  [4, 2],
  [7, 5],
])("a wrong review at stage %i gives stage %i, due in 10 minutes", (stage, expectedStage) => {
  expect(applyAnswer(createProgress("w1", { stage }), WRONG, NOW)).toMatchObject({
    stage: expectedStage,
    dueAt: NOW + 10 * MINUTE_MS,
    wrongCount: 1,
    lastWrongAt: NOW,
  });
});

test("a correct answer before the word is due changes nothing", () => {
  expect(applyAnswer(createProgress("w1", { dueAt: NOW + DAY_MS }), CORRECT, NOW)).toBeNull();
});

test("a wrong answer before the word is due still counts", () => {
  expect(
    applyAnswer(createProgress("w1", { stage: 5, dueAt: NOW + DAY_MS }), WRONG, NOW)?.stage
  ).toBe(3);
});

describe("a word's first answer", () => {
  test.each([
    ["correct", CORRECT, 1, 4 * HOUR_MS, false],
    ["wrong", WRONG, 1, 10 * MINUTE_MS, false],
    ["correct and claimed known", { ...CORRECT, isClaimedKnown: true }, 5, 14 * DAY_MS, true],
    ["wrong and claimed known", { ...WRONG, isClaimedKnown: true }, 1, 10 * MINUTE_MS, false],
  ])("sets its stage and interval when it is %s", (_, answer, stage, intervalMs, wasKnown) => {
    expect(applyAnswer(undefined, answer, NOW)).toMatchObject({
      stage,
      dueAt: NOW + intervalMs,
      introducedOn: TODAY,
      wasKnown,
    });
  });
});

test.each([
  ["due now", NOW, 1, true],
  ["due tonight, answered 8 hours ago", NOW + 13 * HOUR_MS, 8, true],
  ["due tonight, answered 7 hours ago", NOW + 13 * HOUR_MS, 7, false],
  ["due at midnight", NOW + 14 * HOUR_MS, 24, false],
])("a word %s is served or held back", (_, dueAt, hoursSinceAnswer, expected) => {
  const isDue = createDuePredicate(NOW);
  expect(isDue(createProgress("w1", { dueAt, updatedAt: NOW - hoursSinceAnswer * HOUR_MS }))).toBe(
    expected
  );
});

test("due words come oldest first", () => {
  const records = [createProgress("newer"), createProgress("older", { dueAt: NOW - DAY_MS })];
  expect(listDueWordIds(records, NOW)).toEqual(["older", "newer"]);
});
