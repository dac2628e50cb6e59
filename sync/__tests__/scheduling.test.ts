import { createErrorResponse, FakeServer } from "../../__tests__/support/FakeServer";
import { NOW } from "../../__tests__/support/fixtures";
import { HOUR_MS, SECOND_MS } from "../../domain/time/duration";
import { SyncScheduler } from "../SyncScheduler";
import { flushBackgroundWork, launchRuntime, reviewWords } from "./launchRuntime";

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test("the retry delay doubles from 2 seconds up to a minute", async () => {
  const startTimesSec: number[] = [];
  const scheduler = new SyncScheduler(async () => {
    startTimesSec.push((Date.now() - NOW) / SECOND_MS);
    throw new Error("Injected failure");
  });
  await scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(200 * SECOND_MS);
  expect(startTimesSec).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test("a success resets the backoff and clears the last error", async () => {
  const error = new Error("Injected failure");
  const runSync = jest.fn().mockRejectedValue(error);
  const scheduler = new SyncScheduler(runSync);
  await scheduler.syncNow();
  expect(scheduler.lastError.getSnapshot()).toBe(error);
  runSync.mockResolvedValueOnce(undefined);
  await scheduler.syncNow();
  expect(scheduler.lastError.getSnapshot()).toBeNull();

  await scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(2 * SECOND_MS);
  expect(runSync).toHaveBeenCalledTimes(4);
});

test("requests during a sync share one sync that starts after it", async () => {
  const runSync = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, SECOND_MS)));
  const scheduler = new SyncScheduler(runSync);
  for (let index = 0; index < 4; index += 1) {
    void scheduler.syncNow();
    await flushBackgroundWork();
  }
  expect(runSync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(runSync).toHaveBeenCalledTimes(2);
});

test("answers within 15 seconds share one sync, and an idle app sends nothing more", async () => {
  const server = new FakeServer();
  const { store } = await launchRuntime(server);
  server.requests = [];
  reviewWords(store, ["w00001"]);
  await jest.advanceTimersByTimeAsync(14 * SECOND_MS);
  reviewWords(store, ["w00002"]);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(server.requests).toEqual(["POST /events", "PUT /progress", "GET /sync"]);
});

test("a reconnect syncs without waiting for the backoff", async () => {
  const server = new FakeServer();
  const { device, store, isOffline } = await launchRuntime(server);
  device.setConnected(false);
  expect(isOffline.getSnapshot()).toBe(true);
  reviewWords(store, ["w00001"]);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  device.setConnected(true);
  await flushBackgroundWork();
  expect(server.getAccount().events.size).toBe(1);
  expect(isOffline.getSnapshot()).toBe(false);
});

test("a server outage counts as offline until a retry succeeds", async () => {
  const server = new FakeServer();
  jest
    .spyOn(server.routes, "GET /sync")
    .mockReturnValueOnce(createErrorResponse(503, "service_unavailable"));
  const { isOffline } = await launchRuntime(server);
  expect(isOffline.getSnapshot()).toBe(true);
  await jest.advanceTimersByTimeAsync(2 * SECOND_MS);
  expect(isOffline.getSnapshot()).toBe(false);
});

test("a stopped runtime sends nothing", async () => {
  const server = new FakeServer();
  const { device, store, stop } = await launchRuntime(server);
  reviewWords(store, ["w00001"]);
  await stop();
  server.requests = [];
  device.setConnected(true);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(server.requests).toEqual([]);
});
