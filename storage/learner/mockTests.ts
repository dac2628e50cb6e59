import type { JlptLevel } from "../../domain/content";
import {
  advanceTimer,
  isScored,
  TEST_DURATION_MS,
  type Attempt,
  type ItemResponse,
} from "../../domain/exam/attempt";
import { scoreAttempt } from "../../domain/exam/scoring";
import type { TestItem } from "../../domain/exam/testItem";
import type { LearnerStore } from "./LearnerStore";

export function startAttempt(
  store: LearnerStore,
  id: string,
  level: JlptLevel,
  items: TestItem[]
): void {
  const now = store.getTime();
  store.attemptTimer.set({
    deadline: now + TEST_DURATION_MS,
    lastSeenAt: now,
    clockOffsetMs: store.clockOffsetMs.getSnapshot(),
  });
  store.attempt.set({
    id,
    level,
    status: "running",
    items: items.map((item) => ({ ...item, chosenIndex: null, isFlagged: false })),
    currentIndex: 0,
  });
}

/** The score is written first: after a kill in between, the attempt ends again with the same id. */
function saveAttempt(store: LearnerStore, attempt: Attempt | null): void {
  if (attempt && isScored(attempt)) {
    store.saveRecords(store.mockTests, [scoreAttempt(attempt, store.attemptTimer.getSnapshot())]);
  }
  store.attempt.set(attempt);
}

/** Records that the running attempt is on the screen, and ends it after a timeout or an absence. */
export function updateAttemptTimer(store: LearnerStore): void {
  const attempt = store.attempt.getSnapshot();
  if (attempt?.status !== "running") {
    return;
  }
  const { timer, status } = advanceTimer(
    store.attemptTimer.getSnapshot(),
    store.getTime(),
    store.clockOffsetMs.getSnapshot()
  );
  store.attemptTimer.set(timer);
  if (status !== "running") {
    saveAttempt(store, { ...attempt, status });
  }
}

/** Ignores a change that arrives after the attempt has ended, as from a dialog that stayed open. */
function changeRunningAttempt(
  store: LearnerStore,
  applyChange: (attempt: Attempt) => Attempt | null
): void {
  updateAttemptTimer(store);
  const attempt = store.attempt.getSnapshot();
  if (attempt?.status === "running") {
    saveAttempt(store, applyChange(attempt));
  }
}

/** Changes the answer or the flag of the current item. */
export function saveResponse(store: LearnerStore, response: Partial<ItemResponse>): void {
  changeRunningAttempt(store, (attempt) => ({
    ...attempt,
    items: attempt.items.map((item, index) =>
      index === attempt.currentIndex ? { ...item, ...response } : item
    ),
  }));
}

export function selectItem(store: LearnerStore, currentIndex: number): void {
  changeRunningAttempt(store, (attempt) => ({ ...attempt, currentIndex }));
}

export function submitAttempt(store: LearnerStore): void {
  changeRunningAttempt(store, (attempt) => ({ ...attempt, status: "submitted" }));
}

export function cancelAttempt(store: LearnerStore): void {
  changeRunningAttempt(store, () => null);
}
