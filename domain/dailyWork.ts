import { startOfDay } from "date-fns/startOfDay";

import type { Diagnosis, Plan, ProgressByWordId, Verification } from "./learner";
import { calculatePace, isFinalWeek, type Pace } from "./plan";
import { createDuePredicate, listDueWordIds } from "./scheduling";
import type { Activity } from "./studySession";
import { toLocalDate } from "./time/localDate";

const MIN_REVIEW_TARGET = 100;
const REVIEW_TARGET_PER_NEW_WORD = 10;
const MAX_VERIFICATIONS_PER_DAY = 15;
const VERIFICATION_CUTOFF_DAYS = 14;
const MAX_EXTRA_REVIEWS_PER_DAY = 100;
const PACE_WITHOUT_PLAN: Pace = { daysToExam: null, newPerDay: 0, beyondPlanCount: 0 };

type DailyWorkInput = {
  plan: Plan | undefined;
  diagnosis: Diagnosis | undefined;
  /** The personal forest in teaching order. */
  forestWordIds: readonly string[];
  progress: ProgressByWordId;
  verifications: ReadonlyMap<string, Verification>;
  /** When each word was last reviewed while it was not due. */
  practiceTimes: ReadonlyMap<string, { at: number }>;
  /** False for a word that is not cached or that needs a membership that the learner lacks. */
  isAvailable: (wordId: string) => boolean;
  now: number;
};

export type DailyWork = {
  pace: Pace;
  unstartedCount: number;
  /** Words introduced or reviewed today. */
  completedCount: number;
  newWordIds: string[];
  reviewTarget: number;
  /** Due words within today's review target, oldest first. */
  reviewWordIds: string[];
  /** Due words beyond today's review target. */
  backlogWordIds: string[];
  verificationWordIds: string[];
  /** Optional practice in the last days before the exam. */
  extraWordIds: string[];
};

function listVerificationWordIds(input: DailyWorkInput, { daysToExam }: Pace): string[] {
  const { plan, diagnosis, verifications, progress, isAvailable, now } = input;
  if (!plan || !diagnosis || (daysToExam !== null && daysToExam < VERIFICATION_CUTOFF_DAYS)) {
    return [];
  }
  const startOfToday = startOfDay(now).getTime();
  const askedTodayCount = [...verifications.values()].filter(({ at }) => at >= startOfToday).length;
  const memberIds = new Set(input.forestWordIds);
  return diagnosis.knownWordIds
    .filter(
      (wordId) =>
        !verifications.has(wordId) &&
        !memberIds.has(wordId) &&
        !progress.has(wordId) &&
        isAvailable(wordId)
    )
    .slice(0, Math.max(0, MAX_VERIFICATIONS_PER_DAY - askedTodayCount));
}

function listExtraWordIds(input: DailyWorkInput, pace: Pace): string[] {
  const { forestWordIds, progress, practiceTimes, isAvailable, now } = input;
  if (!isFinalWeek(pace)) {
    return [];
  }
  const startOfToday = startOfDay(now).getTime();
  const practicedTodayCount = [...practiceTimes.values()].filter(
    ({ at }) => at >= startOfToday
  ).length;
  const isDue = createDuePredicate(now);
  return forestWordIds
    .flatMap((wordId) => progress.get(wordId) ?? [])
    .filter((record) => !isDue(record) && isAvailable(record.wordId))
    .map(({ wordId, updatedAt, wrongCount }) => {
      const lastAnswerAt = Math.max(updatedAt, practiceTimes.get(wordId)?.at ?? 0);
      return { wordId, lastAnswerAt, priority: (now - lastAnswerAt) * (1 + wrongCount) };
    })
    .filter(({ lastAnswerAt }) => lastAnswerAt < startOfToday)
    .sort((first, second) => second.priority - first.priority)
    .slice(0, Math.max(0, MAX_EXTRA_REVIEWS_PER_DAY - practicedTodayCount))
    .map(({ wordId }) => wordId);
}

/** Derives what is left of today's work from the learner's records. */
export function planDailyWork(input: DailyWorkInput): DailyWork {
  const { plan, forestWordIds, progress, isAvailable, now } = input;
  const today = toLocalDate(now);
  const startOfToday = startOfDay(now).getTime();
  const records = [...progress.values()];
  const answeredToday = records.filter((record) => record.updatedAt >= startOfToday);

  const unstartedIds = forestWordIds.filter((wordId) => !progress.has(wordId));
  const introducedTodayIds = forestWordIds.filter(
    (wordId) => progress.get(wordId)?.introducedOn === today
  );
  const newTodayCount = introducedTodayIds.filter(
    (wordId) => !progress.get(wordId)?.wasKnown
  ).length;
  const pace = plan
    ? calculatePace(plan, unstartedIds.length + introducedTodayIds.length, today)
    : PACE_WITHOUT_PLAN;

  const reviewedTodayCount = answeredToday.filter((record) => record.introducedOn !== today).length;
  const reviewTarget = Math.max(MIN_REVIEW_TARGET, REVIEW_TARGET_PER_NEW_WORD * pace.newPerDay);
  const remainingTarget = Math.max(0, reviewTarget - reviewedTodayCount);
  const dueWordIds = listDueWordIds(records, now).filter(isAvailable);

  return {
    pace,
    unstartedCount: unstartedIds.length,
    completedCount: newTodayCount + reviewedTodayCount,
    newWordIds: unstartedIds
      .filter(isAvailable)
      .slice(0, Math.max(0, pace.newPerDay - newTodayCount)),
    reviewTarget,
    reviewWordIds: dueWordIds.slice(0, remainingTarget),
    backlogWordIds: dueWordIds.slice(remainingTarget),
    verificationWordIds: listVerificationWordIds(input, pace),
    extraWordIds: listExtraWordIds(input, pace),
  };
}

export type DailyActivity = Activity & {
  part: "reviews" | "newWords" | "verification" | "backlog" | "extra";
};

/** Returns the next part of today's work: the required parts, then the optional ones. */
export function selectNextActivity(work: DailyWork): DailyActivity | undefined {
  const activities: DailyActivity[] = [
    { part: "reviews", kind: "review", wordIds: work.reviewWordIds },
    { part: "newWords", kind: "lesson", wordIds: work.newWordIds },
    { part: "backlog", kind: "review", wordIds: work.backlogWordIds },
    { part: "verification", kind: "verification", wordIds: work.verificationWordIds },
    { part: "extra", kind: "review", wordIds: work.extraWordIds },
  ];
  return activities.find((activity) => activity.wordIds.length > 0);
}

export function isRequiredActivity({ part }: DailyActivity): boolean {
  return part === "reviews" || part === "newWords";
}
