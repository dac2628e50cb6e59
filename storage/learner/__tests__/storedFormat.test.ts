import { NOW, TODAY } from "../../../__tests__/support/fixtures";
import { createMemoryStorage } from "../../../dev/memoryStorage";
import {
  deleteLearnerData,
  discardUnreadableData,
  NewerFormatError,
  openLearnerStore,
  UnreadableDataError,
} from "../openLearnerStore";
// Data as phones hold it. Never edit it to fit a format change: migrate it in openLearnerStore.
import fixture from "./formatVersion1.json";

function createStoredLearner(overrides: Record<string, string> = {}) {
  const jsonValues = Object.entries(fixture).map(
    ([name, value]) => [name, JSON.stringify(value)] as const
  );
  const values = new Map(
    [...jsonValues, ...Object.entries(overrides)].map(([name, json]) => [
      `learner:user:${name}`,
      json,
    ])
  );
  const storage = createMemoryStorage(values);
  return {
    values,
    storage,
    openStore: (userId = "user") => openLearnerStore(storage, userId, () => NOW),
  };
}

describe("format version 1", () => {
  test("keeps the meaning of every tuple field", async () => {
    const store = await createStoredLearner().openStore();
    expect([
      store.outbox.get("event-1"),
      store.progress.get("w00002"),
      ...store.memberships.list(),
      ...store.verifications.list(),
      ...store.rewardClaims.list(),
      ...store.practiceTimes.list(),
    ]).toEqual([
      {
        id: "event-1",
        wordId: "w00001",
        mode: "meaning",
        correct: true,
        at: 1799650000000,
        localDate: TODAY,
        revision: 8,
      },
      {
        wordId: "w00002",
        stage: 1,
        dueAt: 1799651600000,
        correctCount: 2,
        wrongCount: 1,
        lastWrongAt: 1799651000000,
        introducedOn: "2027-01-02",
        wasKnown: true,
        updatedAt: 1799651000000,
      },
      {
        forestId: "personal",
        wordId: "w00001",
        sortKey: 7,
        isRemoved: false,
        updatedAt: 1799000000000,
      },
      { wordId: "w00009", at: 1799100000000 },
      { kind: "chest", localDate: "2027-01-10", fruit: 12, shards: 0, at: 1799570000000 },
      { wordId: "w00001", at: 1799655000000 },
    ]);
  });

  test.each(["mockTests", "gameScores", "diagnosis", "plan", "settings"] as const)(
    "loads the collection %s",
    async (name) => {
      const store = await createStoredLearner().openStore();
      expect(store[name].list()).toEqual([fixture[`${name}:0`][0]![1]]);
    }
  );

  test.each(["serverState", "clockOffsetMs", "diagnosisDraft", "selectedForestId"] as const)(
    "loads the value %s",
    async (name) => {
      const store = await createStoredLearner().openStore();
      expect(store[name].getSnapshot()).toEqual(fixture[name]);
    }
  );

  test("keeps unsynced events queued, with the pending answer last", async () => {
    const store = await createStoredLearner().openStore();
    expect(store.outbox.listUnsynced()).toMatchObject([
      { record: { id: "event-2" }, clockOffsetMs: 0 },
      { record: { id: "event-3" }, clockOffsetMs: -600000 },
    ]);
  });
});

test.each([
  ["progress:0", '[[null,["w00001",4,'],
  ["progress:0", '[[null,["w00001","four"]]]'],
  ["outbox:0", "{}"],
  ["settings:0", '[[null,{"uiLocale":"xx"}]]'],
  ["serverState", ""],
])("an unreadable %s of %j is reported and left in storage", async (name, json) => {
  const { values, openStore } = createStoredLearner({ [name]: json });
  const originalValues = new Map(values);
  const error = await openStore().catch((cause) => cause);
  expect(error).toBeInstanceOf(UnreadableDataError);
  expect(error.keys).toEqual([`learner:user:${name}`]);
  expect(values).toEqual(originalValues);
});

test("discarding unreadable data keeps unsynced answers and resets the sync cursor", async () => {
  const { storage, openStore } = createStoredLearner({ "progress:0": "[" });
  await discardUnreadableData(storage, "user", await openStore().catch((cause) => cause));
  const store = await openStore();
  expect(store.outbox.listUnsynced()).toHaveLength(2);
  expect(store.serverState.getSnapshot().revision).toBe(0);
});

test("a newer format is refused and left in storage", async () => {
  const { values, openStore } = createStoredLearner({ formatVersion: "2" });
  const originalValues = new Map(values);
  await expect(openStore()).rejects.toBeInstanceOf(NewerFormatError);
  expect(values).toEqual(originalValues);
});

test("deleting a learner's data leaves other learners' data", async () => {
  const { values, storage, openStore } = createStoredLearner();
  await (await openStore("user2")).queue.flush();
  await deleteLearnerData(storage, "user");
  expect([...values.keys()]).toEqual(["learner:user2:formatVersion"]);
});
