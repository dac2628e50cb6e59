export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

type RoundedDuration = { unit: "minutes" | "hours" | "days"; count: number };

/** Rounds `durationMs` to the largest unit that it fills, and to at least one minute. */
export function roundDuration(durationMs: number): RoundedDuration {
  const minutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
  if (minutes < 60) {
    return { unit: "minutes", count: minutes };
  }
  const hours = Math.round(durationMs / HOUR_MS);
  if (hours < 24) {
    return { unit: "hours", count: hours };
  }
  return { unit: "days", count: Math.round(durationMs / DAY_MS) };
}

/** Formats `durationMs` as `m:ss`, rounded up to a whole second. */
export function formatMinutesAndSeconds(durationMs: number): string {
  const seconds = Math.ceil(durationMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
