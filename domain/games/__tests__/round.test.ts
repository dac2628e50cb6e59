import {
  createProgress,
  createWordIds,
  indexByWordId,
  NOW,
} from "../../../__tests__/support/fixtures";
import { createSeededRandom } from "../../../dev/seededRandom";
import { DAY_MS } from "../../time/duration";
import { countMissingWords, rateScore, selectRoundWordIds } from "../round";

const dueIds = createWordIds(4);
const records = [
  ...createWordIds(30, 100).map((wordId) => createProgress(wordId, { dueAt: NOW + 5 * DAY_MS })),
  ...dueIds.map((wordId) => createProgress(wordId)),
];

function selectWordIds(previousWordIds: string[] = []) {
  return selectRoundWordIds({ records, previousWordIds, now: NOW, random: createSeededRandom(1) });
}

test("a round has ten distinct words and includes the due words", () => {
  const wordIds = selectWordIds();

  expect(new Set(wordIds).size).toBe(10);
  expect(wordIds).toEqual(expect.arrayContaining(dueIds));
});

test("the next round repeats no word while other words are available", () => {
  const previousWordIds = selectWordIds();

  expect(new Set([...previousWordIds, ...selectWordIds(previousWordIds)]).size).toBe(20);
});

test("only eligible learned words count towards a round", () => {
  const progress = indexByWordId(records);

  expect(countMissingWords(progress, (wordId) => dueIds.includes(wordId))).toBe(6);
  expect(countMissingWords(progress, () => true)).toBe(0);
});

test.each([
  [10, 10, "perfect"],
  [4, 3, "newBest"],
  [8, 8, "good"],
  [0, 0, "low"],
])("a score of %i after a best of %i is rated %s", (score, previousBestScore, expected) => {
  expect(rateScore(score, previousBestScore)).toBe(expected);
});
