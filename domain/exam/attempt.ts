import type { JlptLevel } from "../content";
import { MINUTE_MS } from "../time/duration";
import type { TestItem } from "./testItem";

export const TEST_DURATION_MINUTES = 20;
export const TEST_DURATION_MS = TEST_DURATION_MINUTES * MINUTE_MS;
export const MAX_ABSENCE_MINUTES = 30;

export const ATTEMPT_STATUSES = ["running", "submitted", "timedOut", "discarded"] as const;
type AttemptStatus = (typeof ATTEMPT_STATUSES)[number];

export type ItemResponse = { chosenIndex: number | null; isFlagged: boolean };
export type AttemptItem = TestItem & ItemResponse;

/** A mock test with its items and the learner's responses. Its score record has the same `id`. */
export type Attempt = {
  id: string;
  level: JlptLevel;
  status: AttemptStatus;
  items: AttemptItem[];
  currentIndex: number;
};

export type AttemptTimer = {
  deadline: number;
  /** When the test was last on the screen. */
  lastSeenAt: number;
  /** The clock correction that `deadline` and `lastSeenAt` include. */
  clockOffsetMs: number;
};

export function isScored({ status }: Attempt): boolean {
  return status === "submitted" || status === "timedOut";
}

export function getRemainingMs({ deadline, lastSeenAt }: AttemptTimer): number {
  return Math.max(0, deadline - lastSeenAt);
}

/**
 * Returns the timer and the status of a running attempt that is on the screen at `now`. Neither a
 * new `clockOffsetMs` nor a clock that is set back changes the remaining time.
 */
export function advanceTimer(
  timer: AttemptTimer,
  now: number,
  clockOffsetMs: number
): { timer: AttemptTimer; status: AttemptStatus } {
  const lastSeenAt = timer.lastSeenAt + clockOffsetMs - timer.clockOffsetMs;
  const elapsedMs = Math.max(0, now - lastSeenAt);
  const deadline = now + getRemainingMs(timer) - elapsedMs;
  const nextTimer = { deadline, lastSeenAt: now, clockOffsetMs };
  if (elapsedMs > MAX_ABSENCE_MINUTES * MINUTE_MS) {
    return { timer: nextTimer, status: "discarded" };
  }
  return { timer: nextTimer, status: now < deadline ? "running" : "timedOut" };
}
