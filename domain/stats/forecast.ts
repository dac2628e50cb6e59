import type { WordProgress } from "../learner";
import { addDays, listDates, parseLocalDate, type LocalDate } from "../time/localDate";

export const FORECAST_DAY_COUNT = 14;

type ForecastDay = { date: LocalDate; dueCount: number };

/** Counts `records` by the local date of their next review. Overdue ones count for `today`. */
export function forecastReviews(records: readonly WordProgress[], today: LocalDate): ForecastDay[] {
  const days = listDates(today, FORECAST_DAY_COUNT).map((date) => ({ date, dueCount: 0 }));
  const endTimes = days.map(({ date }) => parseLocalDate(addDays(date, 1)).getTime());
  for (const { dueAt } of records) {
    const day = days[endTimes.findIndex((endTime) => dueAt < endTime)];
    if (day) {
      day.dueCount += 1;
    }
  }
  return days;
}
