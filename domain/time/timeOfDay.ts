import { lightFormat } from "date-fns/lightFormat";

/** A local time as `HH:mm`, whatever clock and digits the interface prints. */
export type TimeOfDay = string;

export function toTimeOfDay(date: Date): TimeOfDay {
  return lightFormat(date, "HH:mm");
}

/** Returns `time` on a fixed local date, so that no daylight saving transition can shift it. */
export function parseTimeOfDay(time: TimeOfDay): Date {
  const [hour, minute] = time.split(":").map(Number);
  return new Date(2026, 0, 15, hour, minute);
}
