import { FakeServer } from "../../__tests__/support/FakeServer";
import { createProgress, NOW, TODAY } from "../../__tests__/support/fixtures";
import { DAY_MS, MINUTE_MS } from "../../domain/time/duration";
import { launchRuntime, reviewWords } from "./launchRuntime";

const YEAR_MS = 365 * DAY_MS;

/** The device's clock becomes wrong after its first sync, and it then reviews a word at stage 3. */
async function reviewWithWrongClock(clockErrorMs: number, isCorrect = true) {
  const server = new FakeServer();
  const account = server.getAccount();
  account.progress.merge([createProgress("w00001")]);
  const clock = { errorMs: 0 };
  const learner = await launchRuntime(server, { getDeviceTime: () => Date.now() + clock.errorMs });
  clock.errorMs = clockErrorMs;
  reviewWords(learner.store, ["w00001"], isCorrect);
  return { ...learner, server, account, clock };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test("a review from a clock that is a year ahead loses to a later review, and both events stay", async () => {
  const { server, account, store, scheduler } = await reviewWithWrongClock(YEAR_MS);
  jest.setSystemTime(NOW + 10 * MINUTE_MS);
  const other = await launchRuntime(server);
  reviewWords(other.store, ["w00001"], false);
  await other.scheduler.syncNow();
  await scheduler.syncNow();

  expect(account.events.size).toBe(2);
  expect(account.progress.list()).toMatchObject([{ stage: 1, updatedAt: NOW + 10 * MINUTE_MS }]);
  expect(store.progress.list()).toEqual(account.progress.list());
});

test.each([YEAR_MS, -YEAR_MS])(
  "a clock error of %i ms is removed from times, dates and due dates",
  async (clockErrorMs) => {
    const { account, scheduler } = await reviewWithWrongClock(clockErrorMs, false);
    await scheduler.syncNow();
    expect(account.events.list()).toMatchObject([{ at: NOW, localDate: TODAY }]);
    expect(account.progress.list()).toMatchObject([
      { updatedAt: NOW, lastWrongAt: NOW, dueAt: NOW + 10 * MINUTE_MS, introducedOn: "2027-01-01" },
    ]);
  }
);

test("a retry after a restart does not correct a record twice", async () => {
  const { server, account, device, scheduler, stop } = await reviewWithWrongClock(YEAR_MS);
  jest
    .spyOn(server.routes, "POST /events")
    .mockImplementationOnce(() => Promise.reject(new TypeError("Network request failed")));
  await scheduler.syncNow();
  await stop();

  jest.setSystemTime(NOW + DAY_MS);
  await launchRuntime(server, { device, getDeviceTime: () => Date.now() + YEAR_MS });
  expect(account.events.list()).toMatchObject([{ at: NOW }]);
  expect(account.progress.list()).toMatchObject([{ stage: 4, dueAt: NOW + 7 * DAY_MS }]);
});

test("the offset returns to 0 when the device clock is set right", async () => {
  const { account, store, scheduler, clock } = await reviewWithWrongClock(YEAR_MS);
  await scheduler.syncNow();
  clock.errorMs = 0;
  reviewWords(store, ["w00002"]);
  await scheduler.syncNow();
  expect(store.clockOffsetMs.getSnapshot()).toBe(0);
  expect(account.events.list()).toMatchObject([{ at: NOW }, { at: NOW }]);
});

test("a record written before the clock became wrong keeps its time", async () => {
  const { account, scheduler, clock } = await reviewWithWrongClock(0);
  clock.errorMs = YEAR_MS;
  await scheduler.syncNow();
  expect(account.events.list()).toMatchObject([{ at: NOW }]);
});

test("an event that the server finds in the future is sent again before the pull", async () => {
  const { server, scheduler } = await reviewWithWrongClock(0);
  const rejected = [{ index: 0, code: "timestamp_in_future" }];
  server.routes["POST /events"] = jest
    .fn(server.routes["POST /events"])
    .mockReturnValueOnce({ acceptedIds: [], rejected, revision: 0 });
  server.requests = [];

  await scheduler.syncNow();

  expect(server.requests).toEqual(["POST /events", "POST /events", "PUT /progress", "GET /sync"]);
});
