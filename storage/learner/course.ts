import { toLocalDate } from "../../domain/time/localDate";
import type { LearnerStore } from "./LearnerStore";

/** Repeating a unit keeps its first completion date. */
export function recordUnitCompletion(store: LearnerStore, unitId: string): void {
  store.unitCompletionDates.set({
    [unitId]: toLocalDate(store.getTime()),
    ...store.unitCompletionDates.getSnapshot(),
  });
}
