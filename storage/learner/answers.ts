import type { ReviewMode, WordProgress } from "../../domain/learner";
import { applyAnswer, createDuePredicate, type Answer } from "../../domain/scheduling";
import { getUpdateTime } from "../../domain/time/clock";
import { toLocalDate } from "../../domain/time/localDate";
import type { PendingAnswer } from "./deviceValues";
import type { LearnerStore } from "./LearnerStore";

export type AnswerInput = Answer & {
  mode: ReviewMode;
  /** False for an exercise that never changes a stage. */
  changesProgress?: boolean;
};

/** `progress` is `previousProgress` itself when the answer leaves the schedule unchanged. */
export type RecordedAnswer = {
  isCorrect: boolean;
  previousProgress: WordProgress | undefined;
  progress: WordProgress | undefined;
};

function calculateProgress(
  previous: WordProgress | undefined,
  answer: PendingAnswer
): WordProgress | null {
  const progress = answer.changesProgress ? applyAnswer(previous, answer, answer.at) : null;
  return progress && { ...progress, updatedAt: answer.updatedAt };
}

/** Moves the pending answer into the outbox and the word's progress. Safe to repeat after a kill. */
export function commitPendingAnswer(store: LearnerStore): void {
  const answer = store.pendingAnswer.getSnapshot();
  if (!answer) {
    return;
  }
  const { eventId, wordId, mode, isCorrect, at, localDate, clockOffsetMs } = answer;
  store.outbox.put(
    [{ id: eventId, wordId, mode, correct: isCorrect, at, localDate, revision: null }],
    clockOffsetMs
  );

  const previous = store.progress.get(wordId);
  const isAlreadyApplied = previous?.updatedAt === answer.updatedAt;
  if (!isAlreadyApplied) {
    const isDue = createDuePredicate(at);
    if (previous && !isDue(previous) && mode !== "game") {
      store.practiceTimes.put([{ wordId, at }], null);
    }
    const progress = calculateProgress(previous, answer);
    store.progress.put(progress ? [progress] : [], clockOffsetMs);
  }
  store.pendingAnswer.set(null);
}

/** Stores an answer as pending, after committing the previous one, and returns its effect. */
export function recordAnswer(
  store: LearnerStore,
  input: AnswerInput,
  eventId: string
): RecordedAnswer {
  commitPendingAnswer(store);
  const { wordId, mode, isCorrect, isClaimedKnown = false, changesProgress = true } = input;
  const at = store.getTime();
  const previousProgress = store.progress.get(wordId);
  const answer: PendingAnswer = {
    eventId,
    wordId,
    mode,
    isCorrect,
    isClaimedKnown,
    changesProgress,
    at,
    localDate: toLocalDate(at),
    updatedAt: getUpdateTime(previousProgress, at),
    clockOffsetMs: store.clockOffsetMs.getSnapshot(),
  };
  store.pendingAnswer.set(answer);
  return {
    isCorrect,
    previousProgress,
    progress: calculateProgress(previousProgress, answer) ?? previousProgress,
  };
}

export function discardPendingAnswer(store: LearnerStore): void {
  store.pendingAnswer.set(null);
}
