import { startOfDay } from "date-fns/startOfDay";

import type { ProgressByWordId } from "../learner";
import { listDueWordIds } from "../scheduling";
import type { Activity } from "../studySession";
import { toLocalDate, type LocalDate } from "../time/localDate";
import { listItemIds, type CourseUnit } from "./course";

/** The date on which each unit was first completed on this device, by unit id. */
type UnitCompletionDates = Record<string, LocalDate>;

/** A quiz is locked until all its items are started. */
export type TrackedUnit = CourseUnit & {
  status: "locked" | "open" | "complete";
  completedOn: LocalDate | undefined;
};

export type CourseDay = {
  newCount: number;
  reviewCount: number;
  completedCount: number;
  dueItemIds: string[];
  /** Undefined once the course is complete. */
  nextUnit: TrackedUnit | undefined;
};

function introducesItems(unit: CourseUnit): boolean {
  return unit.kind === "lesson" && unit.trackId !== "contrast";
}

/**
 * A lesson that introduces items is complete once they are started. Other units leave no synced
 * record, so on another device they are complete once their items have passed a review and the
 * lesson after them is complete.
 */
export function trackUnits(
  units: readonly CourseUnit[],
  progress: ProgressByWordId,
  completionDates: UnitCompletionDates
): TrackedUnit[] {
  const isStarted = ({ items }: CourseUnit): boolean => items.every(({ id }) => progress.has(id));
  const isReviewed = ({ items }: CourseUnit): boolean =>
    items
      .map(({ id }) => progress.get(id))
      .every((record) => record && (record.wasKnown || record.correctCount > 1));

  function isComplete(unit: CourseUnit, index: number): boolean {
    if (introducesItems(unit)) {
      return isStarted(unit);
    }
    const nextLesson = units.slice(index).find(introducesItems);
    return unit.id in completionDates || (isReviewed(unit) && isStarted(nextLesson ?? unit));
  }

  return units.map((unit, index) => {
    const pendingStatus = unit.kind === "quiz" && !isStarted(unit) ? "locked" : "open";
    const status = isComplete(unit, index) ? "complete" : pendingStatus;
    return { ...unit, status, completedOn: completionDates[unit.id] };
  });
}

export function findNextUnit(units: readonly TrackedUnit[]): TrackedUnit | undefined {
  return units.find((unit) => unit.status === "open");
}

/** Returns the unit to offer after `finishedUnitId`. A learner who skipped ahead stays in that track. */
export function findFollowingUnit(
  units: readonly TrackedUnit[],
  finishedUnitId: string
): TrackedUnit | undefined {
  const finishedIndex = units.findIndex((unit) => unit.id === finishedUnitId);
  const hasSkippedUnits = findNextUnit(units.slice(0, finishedIndex)) !== undefined;
  const sameTrackUnits = units.filter((unit) => unit.trackId === units[finishedIndex]?.trackId);
  return findNextUnit(hasSkippedUnits ? [...sameTrackUnits, ...units] : units);
}

export function countCompleteUnits(units: readonly TrackedUnit[]): number {
  return units.filter((unit) => unit.status === "complete").length;
}

/** An interrupted lesson resumes at its unstarted items. Any other unit runs in full. */
export function createUnitActivity(unit: CourseUnit, progress: ProgressByWordId): Activity {
  const itemIds = listItemIds([unit]);
  const unstartedIds = itemIds.filter((itemId) => !progress.has(itemId));
  const wordIds = introducesItems(unit) && unstartedIds.length > 0 ? unstartedIds : itemIds;
  return { kind: unit.kind, wordIds, drill: unit.drill };
}

/**
 * A day's work is the due reviews and the course up to its next quiz, that quiz included.
 * `otherWordIds` are words outside the course that are reviewed with it.
 */
export function planCourseDay(
  units: readonly TrackedUnit[],
  progress: ProgressByWordId,
  now: number,
  otherWordIds: readonly string[] = []
): CourseDay {
  const today = toLocalDate(now);
  const startOfToday = startOfDay(now).getTime();
  const itemIds = [...listItemIds(units), ...otherWordIds];
  const records = itemIds.flatMap((itemId) => progress.get(itemId) ?? []);
  const dueItemIds = listDueWordIds(records, now);

  const pendingUnits = units.filter((unit) => unit.status !== "complete");
  const isGoalMet = units.some((unit) => unit.kind === "quiz" && unit.completedOn === today);
  const goalUnitCount = isGoalMet ? 0 : pendingUnits.findIndex((unit) => unit.kind === "quiz") + 1;
  const goalUnits = pendingUnits.slice(0, goalUnitCount).filter((unit) => unit.status === "open");
  const practiceIds = listItemIds(goalUnits.filter((unit) => !introducesItems(unit)));
  return {
    newCount: listItemIds(goalUnits).filter((itemId) => !progress.has(itemId)).length,
    reviewCount: dueItemIds.length + practiceIds.length,
    completedCount: records.filter((record) => record.updatedAt >= startOfToday).length,
    dueItemIds,
    nextUnit: findNextUnit(units),
  };
}
