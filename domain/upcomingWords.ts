import { listForestWordIds, type PersonalForest } from "./personalForest";
import { listDueWordIds } from "./scheduling";
import { DAY_MS } from "./time/duration";

const LOOKAHEAD_DAYS = 7;
const MAX_UPCOMING_REVIEWS = 400;

/** Returns the words of the coming week: the earliest reviews, then the next new words. */
export function listUpcomingWordIds(
  forest: PersonalForest,
  newPerDay: number,
  now: number
): string[] {
  const dueIds = listDueWordIds([...forest.progress.values()], now + LOOKAHEAD_DAYS * DAY_MS);
  const unstartedIds = listForestWordIds(forest).filter((wordId) => !forest.progress.has(wordId));
  return [
    ...dueIds.slice(0, MAX_UPCOMING_REVIEWS),
    ...unstartedIds.slice(0, LOOKAHEAD_DAYS * newPerDay),
  ];
}
