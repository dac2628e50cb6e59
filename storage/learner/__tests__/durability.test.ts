import { FaultyStorage } from "../../../__tests__/support/FaultyStorage";
import { createProgress, createWordIds, NOW } from "../../../__tests__/support/fixtures";
import { sumBy } from "../../../domain/math";
import { commitPendingAnswer, discardPendingAnswer, recordAnswer } from "../answers";
import { openLearnerStore } from "../openLearnerStore";

const WRONG_ANSWER = { wordId: "w00001", mode: "meaning", isCorrect: false } as const;

async function createStoredLearner(wordCount = 1) {
  const storage = new FaultyStorage();
  function openStore() {
    storage.remainingWriteCount = Infinity;
    return openLearnerStore(storage, "user", () => NOW);
  }
  const store = await openStore();
  store.progress.mergePulled(
    createWordIds(wordCount).map((wordId) => createProgress(wordId, { stage: 6 }))
  );
  await store.queue.flush();
  return { storage, store, openStore };
}

test.each([1, 2, 3, 4])(
  "a kill after write %i of an answer applies it exactly once",
  async (writeCount) => {
    const { storage, store, openStore } = await createStoredLearner();
    storage.remainingWriteCount = writeCount;
    recordAnswer(store, WRONG_ANSWER, "event-1");
    commitPendingAnswer(store);
    await store.queue.flush();

    const reopened = await openStore();
    expect(reopened.outbox.listUnsynced()).toMatchObject([{ record: { id: "event-1" } }]);
    expect(reopened.progress.listUnsynced()).toMatchObject([
      { record: { stage: 4, wrongCount: 1 } },
    ]);
    expect(reopened.pendingAnswer.getSnapshot()).toBeNull();
  }
);

test("an undone answer is absent after a restart", async () => {
  const { store, openStore } = await createStoredLearner();
  recordAnswer(store, WRONG_ANSWER, "event-1");
  discardPendingAnswer(store);
  await store.queue.flush();

  const reopened = await openStore();
  expect(reopened.outbox.list()).toEqual([]);
  expect(reopened.progress.get("w00001")?.stage).toBe(6);
});

test("a failed write is flagged, and is retried before the next write", async () => {
  const { storage, store, openStore } = await createStoredLearner();
  storage.remainingWriteCount = 0;
  recordAnswer(store, WRONG_ANSWER, "event-1");
  await store.queue.flush();
  expect(store.queue.hasFailed.getSnapshot()).toBe(true);

  storage.remainingWriteCount = Infinity;
  recordAnswer(store, WRONG_ANSWER, "event-2");
  await store.queue.flush();
  expect(store.queue.hasFailed.getSnapshot()).toBe(false);
  expect((await openStore()).outbox.list()).toMatchObject([{ id: "event-1" }, { id: "event-2" }]);
});

test("a closed store writes nothing", async () => {
  const { store, openStore } = await createStoredLearner();
  await store.queue.close();
  recordAnswer(store, WRONG_ANSWER, "event-1");
  await store.queue.flush();
  expect((await openStore()).outbox.list()).toEqual([]);
});

test("records in more than ten chunks keep their order after a restart", async () => {
  const { storage, openStore } = await createStoredLearner(1200);
  storage.getAllKeys = async () => [...storage.values.keys()].sort();
  expect([...(await openStore()).progress.getSnapshot().keys()]).toEqual(createWordIds(1200));
});

test("an answer writes at most 32 KB with 10,000 words in the store", async () => {
  const { storage, store } = await createStoredLearner(10_000);
  const setItem = jest.spyOn(storage, "setItem");
  recordAnswer(store, WRONG_ANSWER, "event-1");
  commitPendingAnswer(store);
  await store.queue.flush();
  expect(sumBy(setItem.mock.calls, ([, json]) => json.length)).toBeLessThanOrEqual(32 * 1024);
});
