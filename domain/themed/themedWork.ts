import { startOfDay } from "date-fns/startOfDay";

import type { ProgressByWordId } from "../learner";
import { listDueWordIds } from "../scheduling";
import { ROUND_SIZES, type Activity } from "../studySession";
import { toLocalDate } from "../time/localDate";

const NEW_WORDS_PER_DAY = 10;

type ThemedWork = {
  newCount: number;
  reviewCount: number;
  /** Words introduced or reviewed today. */
  completedCount: number;
  /** Due reviews, then today's new words, then an optional lesson while unstarted words remain. */
  nextActivity: Activity | undefined;
};

/** Derives today's work in a themed forest, whose `wordIds` are in teaching order. */
export function planThemedWork(
  wordIds: readonly string[],
  progress: ProgressByWordId,
  now: number
): ThemedWork {
  const today = toLocalDate(now);
  const startOfToday = startOfDay(now).getTime();
  const records = wordIds.flatMap((wordId) => progress.get(wordId) ?? []);
  const unstartedIds = wordIds.filter((wordId) => !progress.has(wordId));
  const newTodayCount = records.filter(
    ({ introducedOn, wasKnown }) => introducedOn === today && !wasKnown
  ).length;
  const newWordIds = unstartedIds.slice(0, Math.max(0, NEW_WORDS_PER_DAY - newTodayCount));
  const dueWordIds = listDueWordIds(records, now);
  const activities: Activity[] = [
    { kind: "review", wordIds: dueWordIds },
    { kind: "lesson", wordIds: newWordIds },
    { kind: "lesson", wordIds: unstartedIds.slice(0, ROUND_SIZES.lesson) },
  ];
  return {
    newCount: newWordIds.length,
    reviewCount: dueWordIds.length,
    completedCount: records.filter((record) => record.updatedAt >= startOfToday).length,
    nextActivity: activities.find((activity) => activity.wordIds.length > 0),
  };
}
