import type { DailyTotal, ReviewEvent, RewardClaim } from "./learner";
import { sumBy } from "./math";
import type { LocalDate } from "./time/localDate";

export type TotalsByDate = ReadonlyMap<LocalDate, DailyTotal>;

/** Adds `events`, which `totals` must not include yet, to the totals of their dates. */
export function addEventsToTotals(totals: DailyTotal[], events: ReviewEvent[]): TotalsByDate {
  const totalsByDate = new Map(totals.map((total) => [total.localDate, total]));
  for (const { localDate, correct } of events) {
    const total = totalsByDate.get(localDate);
    totalsByDate.set(localDate, {
      localDate,
      answerCount: (total?.answerCount ?? 0) + 1,
      correctCount: (total?.correctCount ?? 0) + (correct ? 1 : 0),
    });
  }
  return totalsByDate;
}

/** One fruit per correct answer, plus the fruit of check-ins and chests. */
export function calculateFruit(totals: TotalsByDate, claims: Iterable<RewardClaim>): number {
  return (
    sumBy(totals.values(), (total) => total.correctCount) + sumBy(claims, (claim) => claim.fruit)
  );
}
