import { startOfDay } from "date-fns/startOfDay";

import type { WordProgress } from "./learner";
import { sumBy } from "./math";
import type { Pace } from "./plan";
import { FIRST_STAGE, getNextStage, getStageIntervalMs } from "./scheduling";
import { DAY_MS } from "./time/duration";

const EXPECTED_ACCURACY = 0.88;
const SECONDS_PER_REVIEW = 6;
const SECONDS_PER_NEW_WORD = 20;
const DAY_COUNT_WITHOUT_EXAM = 90;

export type DailyWorkload = { newCount: number; reviewCount: number };

type WorkloadInput = {
  pace: Pace;
  unstartedCount: number;
  startedWords: Iterable<WordProgress>;
  now: number;
};

export function estimateMinutes({ newCount, reviewCount }: DailyWorkload): number {
  return Math.ceil((newCount * SECONDS_PER_NEW_WORD + reviewCount * SECONDS_PER_REVIEW) / 60);
}

/**
 * Returns the expected work of each day from today until the exam, for one session a day. Expected
 * counts propagate through the stages, and each miss costs one retry on the same day.
 */
export function estimateWorkload({
  pace,
  unstartedCount,
  startedWords,
  now,
}: WorkloadInput): DailyWorkload[] {
  const dayCount = Math.max(0, pace.daysToExam ?? DAY_COUNT_WITHOUT_EXAM);
  const dueCountsByDay = Array.from({ length: dayCount }, () => new Map<number, number>());

  function addDueCount(dayIndex: number, stage: number, count: number): void {
    const countByStage = dueCountsByDay[dayIndex];
    countByStage?.set(stage, (countByStage.get(stage) ?? 0) + count);
  }

  function scheduleReviews(dayIndex: number, stage: number, count: number): void {
    addDueCount(dayIndex + Math.ceil(getStageIntervalMs(stage) / DAY_MS), stage, count);
  }

  const startOfToday = startOfDay(now).getTime();
  for (const { dueAt, stage } of startedWords) {
    addDueCount(Math.max(0, Math.floor((dueAt - startOfToday) / DAY_MS)), stage, 1);
  }

  const workload: DailyWorkload[] = [];
  let remainingCount = unstartedCount - pace.beyondPlanCount;
  for (const [dayIndex, countByStage] of dueCountsByDay.entries()) {
    const newCount = Math.min(pace.newPerDay, remainingCount);
    remainingCount -= newCount;
    scheduleReviews(dayIndex, FIRST_STAGE, newCount);

    let reviewCount = 0;
    for (const [stage, dueCount] of countByStage) {
      const missCount = dueCount * (1 - EXPECTED_ACCURACY);
      const stageAfterRetry = getNextStage(getNextStage(stage, false), true);
      scheduleReviews(dayIndex, getNextStage(stage, true), dueCount - missCount);
      scheduleReviews(dayIndex, stageAfterRetry, missCount);
      reviewCount += dueCount + missCount;
    }
    workload.push({ newCount, reviewCount });
  }
  return workload;
}

export function calculateMeanReviewCount(workload: DailyWorkload[]): number {
  return workload.length === 0
    ? 0
    : Math.round(sumBy(workload, (day) => day.reviewCount) / workload.length);
}
