import {
  createProgress,
  createWordIds,
  indexByWordId,
  NOW,
} from "../../__tests__/support/fixtures";
import { appendWords, listForestWordIds, replaceUnstartedWords } from "../personalForest";
import { groupIntoTrees, summarizeTree } from "../tree";

function createForest(wordIds, startedIds = []) {
  const progress = indexByWordId(startedIds.map((wordId) => createProgress(wordId)));
  return { progress, memberships: appendWords({ memberships: [], progress }, wordIds, NOW) };
}

function listWordIdsAfter(forest, changes) {
  return listForestWordIds({
    ...forest,
    memberships: [...indexByWordId([...forest.memberships, ...changes]).values()],
  });
}

function summarizeStages(stages) {
  const wordIds = createWordIds(stages.length);
  const records = wordIds.map((wordId, index) => createProgress(wordId, { stage: stages[index] }));
  return summarizeTree(
    { index: 0, wordIds },
    indexByWordId(records.filter(({ stage }) => stage > 0)),
    NOW
  );
}

test("appending keeps a member where it is and adds other words at the end", () => {
  const forest = createForest(["c", "b"]);
  expect(listWordIdsAfter(forest, appendWords(forest, ["a", "c"], NOW))).toEqual(["c", "b", "a"]);
});

test("a new diagnosis replaces only the unstarted words", () => {
  const forest = createForest(["a", "b", "c"], ["b"]);
  expect(listWordIdsAfter(forest, replaceUnstartedWords(forest, ["d", "a"], NOW))).toEqual([
    "b",
    "d",
    "a",
  ]);
});

test("a word that one device started stays although another device removed it", () => {
  const removals = replaceUnstartedWords(createForest(["a", "b"]), [], NOW);
  expect(listWordIdsAfter(createForest(["a", "b"], ["a"]), removals)).toEqual(["a"]);
});

test("trees hold 20 words, and the last one the rest", () => {
  expect(groupIntoTrees(createWordIds(45)).map((tree) => tree.wordIds.length)).toEqual([20, 20, 5]);
});

test.each([
  [[0, 0], "unstarted"],
  [[3, 0], "sapling"],
  [[4, 0], "young"],
  [[4, 4], "grown"],
  [[6, 6], "grown"],
  [[6, 7], "mature"],
])("a tree with the stages %j has the size %s", (stages, expected) => {
  expect(summarizeStages(stages).size).toBe(expected);
});

test("one more stage enlarges a tree within its size", () => {
  expect(summarizeStages([4, 5]).growth).toBeGreaterThan(summarizeStages([4, 4]).growth);
});
