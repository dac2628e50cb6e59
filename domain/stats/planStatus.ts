import type { DailyWork } from "../dailyWork";

type PlanStatus =
  | { kind: "afterExam" }
  | { kind: "behind"; beyondPlanCount: number }
  | { kind: "backlog"; dueCount: number }
  | { kind: "allStarted" }
  | { kind: "onTrack"; daysBeforeExam: number }
  | { kind: "noExam"; daysToLastWord: number };

/** A plan is on track while its unstarted words fit before the exam and its reviews fit into today. */
export function getPlanStatus(work: DailyWork): PlanStatus {
  const { daysToExam, newPerDay, beyondPlanCount } = work.pace;
  if (daysToExam !== null && daysToExam < 0) {
    return { kind: "afterExam" };
  }
  // The pace dates from the start of the day, and words may have been started since.
  if (beyondPlanCount > 0 && work.unstartedCount > 0) {
    return { kind: "behind", beyondPlanCount: Math.min(beyondPlanCount, work.unstartedCount) };
  }
  if (work.backlogWordIds.length > 0) {
    return { kind: "backlog", dueCount: work.reviewWordIds.length + work.backlogWordIds.length };
  }
  if (work.unstartedCount === 0) {
    return { kind: "allStarted" };
  }
  const daysToLastWord = Math.ceil(
    (work.unstartedCount - work.newWordIds.length) / Math.max(1, newPerDay)
  );
  return daysToExam === null
    ? { kind: "noExam", daysToLastWord }
    : { kind: "onTrack", daysBeforeExam: daysToExam - daysToLastWord };
}
