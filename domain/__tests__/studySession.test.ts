import { createProgress, createWordIds } from "../../__tests__/support/fixtures";
import { createSteps, deferKnownWord, splitFirstRound } from "../studySession";

function createLessonSteps(wordIds) {
  return createSteps({ kind: "lesson", wordIds }, () => undefined);
}

function describeSteps(steps) {
  return steps
    .map(({ type, wordId, isClaimedKnown }) => `${isClaimedKnown ? "claim" : type} ${wordId}`)
    .join(", ");
}

test("a lesson follows each card with its question", () => {
  expect(describeSteps(createLessonSteps(["a", "b"]))).toBe(
    "card a, question a, card b, question b"
  );
});

test.each([
  [5, "question a"],
  [6, "card a, question a"],
])("a review of a word failed %i times has the steps: %s", (wrongCount, expected) => {
  expect(
    describeSteps(
      createSteps({ kind: "review", wordIds: ["a"] }, (wordId) =>
        createProgress(wordId, { wrongCount })
      )
    )
  ).toBe(expected);
});

test("a word claimed known is asked after two other cards", () => {
  expect(describeSteps(deferKnownWord(createLessonSteps(["a", "b", "c", "d"]), undefined))).toBe(
    "card b, question b, card c, question c, claim a, card d, question d"
  );
});

test("a claim on the last card is asked after a reserve word", () => {
  expect(describeSteps(deferKnownWord(createLessonSteps(["a"]), "z"))).toBe(
    "card z, question z, claim a"
  );
});

test("a claim is impossible when no other card can come in between", () => {
  expect(deferKnownWord(createLessonSteps(["a"]), undefined)).toBeUndefined();
});

test("reviews come in rounds of 20", () => {
  const { round, remainder } = splitFirstRound({ kind: "review", wordIds: createWordIds(45) });
  expect([round.wordIds.length, remainder.wordIds.length]).toEqual([20, 25]);
});
