import type { Locale } from "../locale";
import { addDays, countDaysBetween, listDates, type LocalDate } from "../time/localDate";

const DAYS_PER_WEEK = 7;

const MONDAY_FIRST_LOCALES: Locale[] = ["vi", "zh-Hans"];

/** Returns the first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const instant = new Date(date);
  instant.setUTCMonth(instant.getUTCMonth() + monthOffset, 1);
  return instant.toISOString().slice(0, 10);
}

/** Returns the whole weeks that cover a month, so the first and last can have days of other months. */
export function listMonthWeeks(monthStart: LocalDate, locale: Locale): LocalDate[][] {
  const firstWeekday = MONDAY_FIRST_LOCALES.includes(locale) ? 1 : 0;
  const leadingDayCount =
    (new Date(monthStart).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const firstDate = addDays(monthStart, -leadingDayCount);
  const dayCount = countDaysBetween(firstDate, getMonthStart(monthStart, 1));
  return Array.from({ length: Math.ceil(dayCount / DAYS_PER_WEEK) }, (_, weekIndex) =>
    listDates(addDays(firstDate, weekIndex * DAYS_PER_WEEK), DAYS_PER_WEEK)
  );
}
