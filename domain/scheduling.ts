import { endOfDay } from "date-fns/endOfDay";

import type { WordProgress } from "./learner";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "./time/duration";
import { toLocalDate } from "./time/localDate";

export const FIRST_STAGE = 1;
export const MAX_STAGE = 7;

const KNOWN_WORD_STAGE = 5;
const STAGES_LOST_PER_MISS = 2;
const RETRY_DELAY_MS = 10 * MINUTE_MS;
const MIN_EARLY_REVIEW_GAP_MS = 8 * HOUR_MS;
const STAGE_INTERVALS_MS = [4 * HOUR_MS, DAY_MS, 3 * DAY_MS, 7 * DAY_MS, 14 * DAY_MS, 30 * DAY_MS];
const MAX_STAGE_INTERVAL_MS = 120 * DAY_MS;

export function getStageIntervalMs(stage: number): number {
  return STAGE_INTERVALS_MS[stage - FIRST_STAGE] ?? MAX_STAGE_INTERVAL_MS;
}

export function getNextStage(stage: number, isCorrect: boolean): number {
  return isCorrect
    ? Math.min(MAX_STAGE, stage + 1)
    : Math.max(FIRST_STAGE, stage - STAGES_LOST_PER_MISS);
}

/**
 * A word that is due later today also counts once its last answer is 8 hours old. Otherwise most
 * one-day reviews would slip by a day for a learner who studies once a day.
 */
export function createDuePredicate(now: number): (progress: WordProgress) => boolean {
  const endOfToday = endOfDay(now).getTime();
  return ({ dueAt, updatedAt }) =>
    dueAt <= now || (dueAt <= endOfToday && now - updatedAt >= MIN_EARLY_REVIEW_GAP_MS);
}

/** Returns the ids of the due words among `records`, oldest first. */
export function listDueWordIds(records: readonly WordProgress[], now: number): string[] {
  return records
    .filter(createDuePredicate(now))
    .sort((first, second) => first.dueAt - second.dueAt)
    .map((progress) => progress.wordId);
}

export type Answer = {
  wordId: string;
  isCorrect: boolean;
  /** The learner said "I know this" on the word's lesson card. */
  isClaimedKnown?: boolean;
};

function introduceWord(
  { wordId, isCorrect, isClaimedKnown = false }: Answer,
  now: number
): WordProgress {
  const wasKnown = isCorrect && isClaimedKnown;
  const stage = wasKnown ? KNOWN_WORD_STAGE : FIRST_STAGE;
  return {
    wordId,
    stage,
    dueAt: now + (isCorrect ? getStageIntervalMs(stage) : RETRY_DELAY_MS),
    correctCount: isCorrect ? 1 : 0,
    wrongCount: isCorrect ? 0 : 1,
    lastWrongAt: isCorrect ? null : now,
    introducedOn: toLocalDate(now),
    wasKnown,
    updatedAt: now,
  };
}

/**
 * Returns the word's progress after `answer`, or null when the schedule does not change. A wrong
 * answer always counts; a correct answer adds a stage only when the word is due.
 */
export function applyAnswer(
  progress: WordProgress | undefined,
  answer: Answer,
  now: number
): WordProgress | null {
  if (!progress) {
    return introduceWord(answer, now);
  }
  const stage = getNextStage(progress.stage, answer.isCorrect);
  if (!answer.isCorrect) {
    return {
      ...progress,
      stage,
      dueAt: now + RETRY_DELAY_MS,
      wrongCount: progress.wrongCount + 1,
      lastWrongAt: now,
      updatedAt: now,
    };
  }
  const isDue = createDuePredicate(now);
  if (!isDue(progress)) {
    return null;
  }
  return {
    ...progress,
    stage,
    dueAt: now + getStageIntervalMs(stage),
    correctCount: progress.correctCount + 1,
    updatedAt: now,
  };
}
