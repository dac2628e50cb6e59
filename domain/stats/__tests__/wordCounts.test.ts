import { createProgress, createWordIds, indexByWordId } from "../../../__tests__/support/fixtures";
import { readSnapshotForest } from "../../../dev/node/contentSnapshot";
import { countLevelWords, countWordsByStage, findPresumedKnownIds } from "../wordCounts";

test("words are counted by stage without any kana item", () => {
  const progress = indexByWordId([
    ...readSnapshotForest("beginner").kanaItems.map((item) => createProgress(item.id)),
    createProgress("w00001", { stage: 1 }),
    createProgress("w00002", { stage: 7 }),
    createProgress("w00003", { stage: 7 }),
  ]);

  expect(countWordsByStage(progress).map((count) => count.wordCount)).toEqual([
    1, 0, 0, 0, 0, 0, 2,
  ]);
});

test("a level's known words are its presumed-known words and those from stage 3", () => {
  const progress = indexByWordId([
    createProgress("w00001", { stage: 2 }),
    createProgress("w00002", { stage: 3 }),
    createProgress("w09000", { stage: 7 }),
  ]);

  expect(countLevelWords(createWordIds(5), progress, new Set(["w00003", "w09001"]))).toEqual({
    knownCount: 2,
    learningCount: 1,
    totalCount: 5,
  });
});

test("a low stage overrides the diagnosis", () => {
  const progress = indexByWordId([createProgress("w00001", { stage: 1 })]);

  expect(countLevelWords(["w00001"], progress, new Set(["w00001"])).knownCount).toBe(0);
});

test("a word that joined the forest is no longer presumed known", () => {
  const knownWordIds = createWordIds(2);

  expect(
    findPresumedKnownIds({ id: "", level: "N5", knownWordIds, unknownWordIds: [], updatedAt: 0 }, [
      "w00001",
    ])
  ).toEqual(new Set(["w00002"]));
});
