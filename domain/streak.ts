import { addDays } from "./localDate";

/**
 * Counts the consecutive days with a review that end today, or yesterday while today has none.
 * A learner who travels west can already have a review dated tomorrow; the run then ends there.
 */
export function calculateStreak(reviewDates: string[], currentDate: string): number {
  const dates = new Set(reviewDates);
  const lastDate = [1, 0, -1]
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
