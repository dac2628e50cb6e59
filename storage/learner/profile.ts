import {
  createDefaultSettings,
  type Diagnosis,
  type Plan,
  type Settings,
} from "../../domain/learner";
import type { Locale } from "../../domain/locale";
import {
  appendWords,
  listForestWordIds,
  replaceUnstartedWords,
  type PersonalForest,
} from "../../domain/personalForest";
import { REVIEW_BUFFER_DAYS } from "../../domain/plan";
import { ROUND_SIZES } from "../../domain/studySession";
import { getUpdateTime } from "../../domain/time/clock";
import { toLocalDate } from "../../domain/time/localDate";
import type { LearnerStore } from "./LearnerStore";
import { SINGLETON_KEY } from "./schemaCodecs";

export type PlanInput = Omit<Plan, "startDate" | "reviewBufferDays" | "updatedAt">;

export function readPersonalForest(store: LearnerStore): PersonalForest {
  return { memberships: store.memberships.list(), progress: store.progress.getSnapshot() };
}

/** `currentLocale` becomes the interface locale of an account that has no settings yet. */
export function saveSettings(
  store: LearnerStore,
  changes: Partial<Settings>,
  currentLocale: Locale
): void {
  const settings = store.settings.get(SINGLETON_KEY) ?? createDefaultSettings(currentLocale);
  store.saveRecords(store.settings, [
    { ...settings, ...changes, updatedAt: getUpdateTime(settings, store.getTime()) },
  ]);
}

export function savePlan(store: LearnerStore, input: PlanInput): void {
  const now = store.getTime();
  const updatedAt = getUpdateTime(store.plan.get(SINGLETON_KEY), now);
  store.saveRecords(store.plan, [
    { ...input, startDate: toLocalDate(now), reviewBufferDays: REVIEW_BUFFER_DAYS, updatedAt },
  ]);
}

/** Replaces the personal forest's unstarted words with the unknown words of `diagnosis`. */
export function saveDiagnosis(store: LearnerStore, diagnosis: Omit<Diagnosis, "updatedAt">): void {
  const updatedAt = getUpdateTime(store.diagnosis.get(SINGLETON_KEY), store.getTime());
  store.saveRecords(
    store.memberships,
    replaceUnstartedWords(readPersonalForest(store), diagnosis.unknownWordIds, updatedAt)
  );
  store.saveRecords(store.diagnosis, [{ ...diagnosis, updatedAt }]);
}

/** Appends the words that the personal forest lacks to its last tree. */
export function addWordsToForest(store: LearnerStore, wordIds: string[]): void {
  store.saveRecords(
    store.memberships,
    appendWords(readPersonalForest(store), wordIds, store.getTime())
  );
}

/** A word that was presumed known and is answered wrongly joins the personal forest. */
export function recordVerification(store: LearnerStore, wordId: string, isCorrect: boolean): void {
  if (!isCorrect) {
    addWordsToForest(store, [wordId]);
  }
  store.saveRecords(store.verifications, [{ wordId, at: store.getTime() }]);
}

/** Returns the personal forest's next unstarted words after those of a lesson. */
export function listReserveWordIds(store: LearnerStore, lessonWordIds: string[]): string[] {
  return listForestWordIds(readPersonalForest(store))
    .filter((wordId) => !store.progress.get(wordId) && !lessonWordIds.includes(wordId))
    .slice(0, ROUND_SIZES.lesson);
}
