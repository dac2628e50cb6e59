import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

import { DAY_MS } from "./duration";

/** A Gregorian calendar date as `YYYY-MM-DD`, whatever calendar the interface prints. */
export type LocalDate = string;

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: number | Date): LocalDate {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** Returns the start of `date` in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

// Date.parse reads a date-only string as UTC, where every day has 24 hours.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, offset) => addDays(startDate, offset));
}
