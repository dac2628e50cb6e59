import type { ProgressByWordId } from "./learner";
import { DAY_MS } from "./time/duration";

export const MISTAKE_PERIOD_DAYS = 30;

/** Returns the words and kana missed within the period: most often failed first, then most recent. */
export function listMistakeIds(progress: ProgressByWordId, now: number): string[] {
  const periodStart = now - MISTAKE_PERIOD_DAYS * DAY_MS;
  return [...progress.values()]
    .filter(({ lastWrongAt }) => lastWrongAt !== null && lastWrongAt >= periodStart)
    .sort(
      (first, second) =>
        second.wrongCount - first.wrongCount || (second.lastWrongAt ?? 0) - (first.lastWrongAt ?? 0)
    )
    .map((record) => record.wordId);
}
