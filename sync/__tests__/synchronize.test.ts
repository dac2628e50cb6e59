import { randomUUID } from "node:crypto";

import { FakeServer } from "../../__tests__/support/FakeServer";
import { createProgress, createWordIds, NOW, TODAY } from "../../__tests__/support/fixtures";
import {
  readDailyTotals,
  RECORD_KINDS,
  serializeStore,
} from "../../__tests__/support/syncedRecords";
import { populateLearner } from "../../dev/logins/populateLearner";
import { N4_PROFILE } from "../../dev/logins/profiles";
import { createSeededRandom } from "../../dev/seededRandom";
import { calculateFruit } from "../../domain/dailyTotals";
import { listForestWordIds } from "../../domain/personalForest";
import { MINUTE_MS } from "../../domain/time/duration";
import {
  addWordsToForest,
  readPersonalForest,
  recordVerification,
} from "../../storage/learner/profile";
import { pullChanges } from "../pull";
import { flushBackgroundWork, launchRuntime, reviewWords } from "./launchRuntime";

let server: FakeServer;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  server = new FakeServer();
});

test("after a 401, only the same account sees and uploads the unsynced events", async () => {
  const refused = await launchRuntime(server);
  const { device } = refused;
  const eventIds = reviewWords(refused.store, createWordIds(5));
  server.revokeSessions(server.getAccount());
  await refused.scheduler.syncNow();
  expect(refused.onSessionRefused).toHaveBeenCalled();
  await refused.stop();

  const other = await launchRuntime(server, { device, email: "other@example.com" });
  expect([...other.store.outbox.list(), ...other.store.progress.list()]).toEqual([]);
  expect(server.getAccount("other@example.com").events.size).toBe(0);
  await other.stop();

  await launchRuntime(server, { device });
  expect([...server.getAccount().events.keys()]).toEqual(eventIds);
});

test("300 offline events, a restart and one more review arrive as 301 events in order", async () => {
  const { device, store, stop } = await launchRuntime(server);
  device.setConnected(false);
  const eventIds = reviewWords(store, createWordIds(300));
  await stop();

  const restarted = await launchRuntime(server, { device });
  device.setConnected(true);
  eventIds.push(...reviewWords(restarted.store, ["w00301"]));
  await restarted.scheduler.syncNow();
  expect([...server.getAccount().events.keys()]).toEqual(eventIds);
});

test("a delayed pull leaves a newer unsynced stage in place and queued", async () => {
  server.getAccount().progress.merge([createProgress("w00001", { stage: 3, updatedAt: NOW })]);
  const { store, api } = await launchRuntime(server);
  jest.setSystemTime(NOW + 5 * MINUTE_MS);
  reviewWords(store, ["w00001"]);
  await pullChanges(store, api);
  expect(store.progress.listUnsynced()).toMatchObject([{ record: { wordId: "w00001", stage: 4 } }]);
});

test.each([
  ["a Wi-Fi login page answers 200", async () => new Response("<html>Wi-Fi login</html>")],
  [
    "the server commits and the response is lost",
    async (request: Request) => {
      await server.fetch(request);
      throw new TypeError("Network request failed");
    },
  ],
])("when %s, events stay queued and earn fruit once after the retry", async (_name, fetch) => {
  const { device, store, scheduler, isOffline } = await launchRuntime(server);
  const eventIds = reviewWords(store, createWordIds(5));
  jest.spyOn(server, "fetch").mockImplementationOnce(fetch);
  await scheduler.syncNow();
  expect(isOffline.getSnapshot()).toBe(true);
  expect(store.outbox.listUnsynced()).toHaveLength(5);

  await scheduler.syncNow();
  expect([...server.getAccount().events.keys()]).toEqual(eventIds);
  expect(calculateFruit(readDailyTotals(store), [])).toBe(5);
  expect(device.services.errorReporter.reportError).not.toHaveBeenCalled();
});

test("a word introduced on two offline devices has one progress record and one membership", async () => {
  const learners = [await launchRuntime(server), await launchRuntime(server)];
  addWordsToForest(learners[0]!.store, createWordIds(25, 2));
  for (const { store } of learners) {
    addWordsToForest(store, ["w00001"]);
    reviewWords(store, ["w00001"]);
  }
  for (const { scheduler } of [...learners, ...learners]) {
    await scheduler.syncNow();
  }
  for (const { store } of learners) {
    expect(store.progress.list()).toMatchObject([{ wordId: "w00001", stage: 1 }]);
    expect(listForestWordIds(readPersonalForest(store))).toEqual([
      ...createWordIds(25, 2),
      "w00001",
    ]);
  }
});

test("an event that the response does not name stays queued", async () => {
  const { store, scheduler } = await launchRuntime(server);
  const [firstId, secondId] = reviewWords(store, createWordIds(2));
  server.routes["POST /events"] = () => ({ acceptedIds: [firstId], rejected: [], revision: 1 });
  await scheduler.syncNow();
  expect(store.outbox.listUnsynced()).toMatchObject([{ record: { id: secondId } }]);
});

test("an invalid event is reported and does not block the outbox", async () => {
  const { device, store, scheduler } = await launchRuntime(server);
  const reportError = jest.mocked(device.services.errorReporter.reportError).mockImplementation();
  const [invalidId, validId] = reviewWords(store, createWordIds(2));
  const rejected = [{ index: 0, id: invalidId, code: "invalid_request" }];
  server.routes["POST /events"] = () => ({ acceptedIds: [validId], rejected, revision: 1 });
  await scheduler.syncNow();
  expect(store.outbox.list()).toEqual([]);
  expect(reportError).toHaveBeenCalledTimes(1);
});

test("a pulled reward claim replaces an unsynced claim of the same day", async () => {
  const { store, api } = await launchRuntime(server);
  const claim = { kind: "chest", localDate: TODAY, fruit: 7, shards: 0, at: NOW } as const;
  server.getAccount().rewardClaims.merge([claim]);
  store.saveRecords(store.rewardClaims, [{ ...claim, fruit: 25 }]);
  await pullChanges(store, api);
  expect(store.rewardClaims.list()).toEqual([claim]);
});

test.each([
  [0, ["GET /sync"]],
  [500, ["POST /events", "PUT /progress", "GET /sync"]],
  [501, ["POST /events", "POST /events", "PUT /progress", "PUT /progress", "GET /sync"]],
])("a sync of %i reviews sends %j", async (reviewCount, expectedRequests) => {
  const { store, scheduler } = await launchRuntime(server);
  reviewWords(store, createWordIds(reviewCount));
  server.requests = [];
  await scheduler.syncNow();
  await flushBackgroundWork();
  expect(server.requests).toEqual(expectedRequests);
});

test("a new phone restores every kind of record", async () => {
  const { store, scheduler } = await launchRuntime(server);
  populateLearner(store, N4_PROFILE, {
    wordIds: createWordIds(1000),
    locale: "th",
    random: createSeededRandom(1),
    createId: randomUUID,
  });
  recordVerification(store, "w00001", true);
  store.saveRecords(store.gameScores, [{ gameId: "cloze", bestScore: 9 }]);
  expect(RECORD_KINDS.filter((kind) => store[kind].list().length === 0)).toEqual([]);
  const expectedRecords = serializeStore(store);
  await scheduler.syncNow();

  expect(serializeStore((await launchRuntime(server)).store)).toEqual(expectedRecords);
});
