import type { JlptLevel } from "./content";
import type { Plan } from "./learner";
import { clamp } from "./math";
import { addDays, countDaysBetween, type LocalDate } from "./time/localDate";

export const REVIEW_BUFFER_DAYS = 7;
export const MIN_DAYS_TO_EXAM = 7;
export const MAX_DAYS_TO_EXAM = 3 * 365;
export const MIN_NEW_PER_DAY = 5;
export const MAX_NEW_PER_DAY = 40;
export const DEFAULT_NEW_PER_DAY = 10;
export const MIN_GOAL_SCORE = 80;
export const MAX_SCORE = 180;
export const PASS_SCORES: Record<JlptLevel, number> = { N5: 80, N4: 90, N3: 95, N2: 90, N1: 100 };

export function calculateNewWordsPerDay(unknownWordCount: number, daysToExam: number): number {
  const learningDayCount = daysToExam - REVIEW_BUFFER_DAYS;
  return learningDayCount > 0 && unknownWordCount > 0
    ? clamp(Math.ceil(unknownWordCount / learningDayCount), MIN_NEW_PER_DAY, MAX_NEW_PER_DAY)
    : 0;
}

export type Pace = {
  /** Null without an exam date; negative after the exam. */
  daysToExam: number | null;
  newPerDay: number;
  /** Unstarted words that do not fit before the review-only days. */
  beyondPlanCount: number;
};

/** Applies the plan formula to the words that were unstarted at the start of `date`. */
export function calculatePace(
  plan: Pick<Plan, "examDate" | "newPerDay">,
  unstartedCount: number,
  date: LocalDate
): Pace {
  if (plan.examDate === null) {
    return { daysToExam: null, newPerDay: plan.newPerDay, beyondPlanCount: 0 };
  }
  const daysToExam = countDaysBetween(date, plan.examDate);
  const newPerDay = calculateNewWordsPerDay(unstartedCount, daysToExam);
  const capacity = newPerDay * Math.max(0, daysToExam - REVIEW_BUFFER_DAYS);
  return { daysToExam, newPerDay, beyondPlanCount: Math.max(0, unstartedCount - capacity) };
}

/** Covers the review-only days and exam day. */
export function isFinalWeek({ daysToExam }: Pace): boolean {
  return daysToExam !== null && daysToExam >= 0 && daysToExam <= REVIEW_BUFFER_DAYS;
}

function findFirstSunday(year: number, month: "07" | "12"): LocalDate {
  const firstDay = `${year}-${month}-01`;
  return addDays(firstDay, (7 - new Date(firstDay).getUTCDay()) % 7);
}

/** Returns the next two JLPT dates, the first Sundays of July and December, that a plan allows. */
export function suggestExamDates(today: LocalDate): LocalDate[] {
  const currentYear = Number(today.slice(0, 4));
  return [currentYear, currentYear + 1]
    .flatMap((year) => [findFirstSunday(year, "07"), findFirstSunday(year, "12")])
    .filter((date) => countDaysBetween(today, date) >= MIN_DAYS_TO_EXAM)
    .slice(0, 2);
}
