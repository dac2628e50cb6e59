import { addDays, countDaysBetween } from "./time/localDate";

/**
 * Counts the consecutive days with a review that end today, or yesterday while today has none.
 * A learner who travels west can already have a review dated tomorrow, which extends today's run.
 */
export function calculateStreak(reviewDates: string[], currentDate: string): number {
  const dates = new Set(reviewDates);
  const dayOffsets = dates.has(currentDate) ? [1, 0] : [-1, 1];
  const lastDate = dayOffsets
    .map((offset) => addDays(currentDate, offset))
    .find((date) => dates.has(date));
  if (lastDate === undefined) {
    return 0;
  }
  let streak = 1;
  while (dates.has(addDays(lastDate, -streak))) {
    streak += 1;
  }
  return streak;
}

/** Returns the length of the longest run of consecutive days with a review. */
export function calculateBestStreak(reviewDates: string[]): number {
  let bestStreak = 0;
  let streak = 0;
  let previousDate: string | undefined;
  for (const date of [...new Set(reviewDates)].sort()) {
    streak = previousDate && countDaysBetween(previousDate, date) === 1 ? streak + 1 : 1;
    bestStreak = Math.max(bestStreak, streak);
    previousDate = date;
  }
  return bestStreak;
}
