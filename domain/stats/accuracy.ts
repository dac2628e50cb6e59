import type { TotalsByDate } from "../dailyTotals";
import type { DailyTotal } from "../learner";
import { sumBy, toPercent } from "../math";
import { addDays, listDates, type LocalDate } from "../time/localDate";

/** `percent` is null when there were no answers, which is not the same as 0. */
type Accuracy = { percent: number | null; answerCount: number };
type AccuracyHistory = Accuracy & { days: (Accuracy & { date: LocalDate })[] };

function calculateAccuracy(totals: (DailyTotal | undefined)[]): Accuracy {
  const answerCount = sumBy(totals, (total) => total?.answerCount ?? 0);
  const correctCount = sumBy(totals, (total) => total?.correctCount ?? 0);
  return { percent: answerCount > 0 ? toPercent(correctCount / answerCount) : null, answerCount };
}

/** Returns the accuracy over the `dayCount` days that end `today`, and that of each day. */
export function summarizeAccuracy(
  totals: TotalsByDate,
  today: LocalDate,
  dayCount: number
): AccuracyHistory {
  const dates = listDates(addDays(today, 1 - dayCount), dayCount);
  return {
    ...calculateAccuracy(dates.map((date) => totals.get(date))),
    days: dates.map((date) => ({ date, ...calculateAccuracy([totals.get(date)]) })),
  };
}
