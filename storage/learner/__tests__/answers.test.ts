import { createProgress, NOW } from "../../../__tests__/support/fixtures";
import { createMemoryStorage } from "../../../dev/memoryStorage";
import { DAY_MS } from "../../../domain/time/duration";
import { commitPendingAnswer, recordAnswer } from "../answers";
import { openLearnerStore } from "../openLearnerStore";

async function reviewWord(dueAt: number, isCorrect: boolean) {
  const store = await openLearnerStore(createMemoryStorage(), "user", () => NOW);
  store.progress.mergePulled([createProgress("w00001", { dueAt })]);
  recordAnswer(store, { wordId: "w00001", mode: "meaning", isCorrect }, "event-1");
  commitPendingAnswer(store);
  return store;
}

describe.each([
  ["correct", true],
  ["wrong", false],
])("a %s answer", (_, isCorrect) => {
  test("before the word is due counts toward the extra reviews", async () => {
    const store = await reviewWord(NOW + 5 * DAY_MS, isCorrect);
    expect(store.practiceTimes.list()).toEqual([{ wordId: "w00001", at: NOW }]);
  });

  test("to a due word does not count toward the extra reviews", async () => {
    const store = await reviewWord(NOW, isCorrect);
    expect(store.practiceTimes.list()).toEqual([]);
  });
});
