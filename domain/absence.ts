import type { Plan, ProgressByWordId } from "./learner";
import { calculatePace } from "./plan";
import { countDaysBetween, type LocalDate } from "./time/localDate";

type AbsenceInput = {
  plan: Plan;
  reviewDates: LocalDate[];
  forestWordIds: readonly string[];
  progress: ProgressByWordId;
  today: LocalDate;
};

/** Returns the pace before the missed days that end yesterday, or null when none was missed. */
export function findPaceBeforeAbsence(input: AbsenceInput): number | null {
  const { plan, reviewDates, forestWordIds, progress, today } = input;
  const lastReviewDate = reviewDates
    .filter((date) => date < today)
    .sort()
    .pop();
  if (lastReviewDate === undefined) {
    return null;
  }
  // Days before the plan was saved are not missed days of that plan.
  const lastActiveDate = plan.startDate > lastReviewDate ? plan.startDate : lastReviewDate;
  if (countDaysBetween(lastActiveDate, today) <= 1) {
    return null;
  }
  const unstartedCount = forestWordIds.filter(
    (wordId) => (progress.get(wordId)?.introducedOn ?? today) >= lastActiveDate
  ).length;
  return calculatePace(plan, unstartedCount, lastActiveDate).newPerDay;
}
