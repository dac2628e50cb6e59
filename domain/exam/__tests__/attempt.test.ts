import { NOW } from "../../../__tests__/support/fixtures";
import { DAY_MS, MINUTE_MS } from "../../time/duration";
import { advanceTimer, getRemainingMs } from "../attempt";

const TIMER = { deadline: NOW + 15 * MINUTE_MS, lastSeenAt: NOW, clockOffsetMs: 0 };

test.each([
  [15 * MINUTE_MS - 1, "running"],
  [15 * MINUTE_MS, "timedOut"],
  [30 * MINUTE_MS, "timedOut"],
  [30 * MINUTE_MS + 1, "discarded"],
])("with 15 minutes left, an absence of %i ms gives the status %s", (absenceMs, expectedStatus) => {
  expect(advanceTimer(TIMER, NOW + absenceMs, 0)).toMatchObject({
    status: expectedStatus,
    timer: { deadline: TIMER.deadline },
  });
});

test.each([DAY_MS, -DAY_MS])("a clock correction of %i ms keeps the remaining time", (offsetMs) => {
  const { timer, status } = advanceTimer(TIMER, NOW + MINUTE_MS + offsetMs, offsetMs);

  expect([status, getRemainingMs(timer)]).toEqual(["running", 14 * MINUTE_MS]);
});

test("a device clock that is set back adds no time", () => {
  const { timer } = advanceTimer(TIMER, NOW - 10 * MINUTE_MS, 0);

  expect(getRemainingMs(timer)).toBe(15 * MINUTE_MS);
});
