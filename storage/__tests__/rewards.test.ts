import { createEvents, NOW, TODAY } from "../../__tests__/support/fixtures";
import { createMemoryStorage } from "../../dev/memoryStorage";
import { openLearnerStore } from "../learner/openLearnerStore";
import { claimCheckIn, claimChest } from "../learner/rewards";

async function openStore(answerCount: number) {
  const store = await openLearnerStore(createMemoryStorage(), "user", () => NOW);
  store.saveRecords(
    store.outbox,
    createEvents(TODAY, answerCount).map((event) => ({ ...event, correct: false, revision: null }))
  );
  return store;
}

test("a chest cannot be claimed with 19 answers", async () => {
  const store = await openStore(19);
  claimChest(store, () => 0);
  expect(store.rewardClaims.list()).toEqual([]);
});

test("wrong answers unlock the chest, and a second claim does not draw again", async () => {
  const store = await openStore(20);
  claimChest(store, () => 0);
  claimChest(store, () => 0.9);
  expect(store.rewardClaims.list()).toEqual([
    { kind: "chest", localDate: TODAY, fruit: 0, shards: 1, at: NOW },
  ]);
});

test("a second check-in on the same day queues no upload", async () => {
  const store = await openStore(0);
  claimCheckIn(store);
  store.rewardClaims.markSynced(store.rewardClaims.list());
  claimCheckIn(store);
  expect(store.rewardClaims.listUnsynced()).toEqual([]);
});
