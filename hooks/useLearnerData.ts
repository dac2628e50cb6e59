import { useLearner } from "../contexts/LearnerContext";
import type { TotalsByDate } from "../domain/dailyTotals";
import type { Diagnosis, Plan, ProgressByWordId } from "../domain/learner";
import { listForestWordIds } from "../domain/personalForest";
import { SINGLETON_KEY } from "../storage/learner/schemaCodecs";
import { combineDailyTotals } from "../storage/learner/totals";
import { isVipActive } from "../storage/learner/vip";
import { useNow } from "./useNow";
import { useSnapshot } from "./useSnapshot";

/** Copies every record after each change, so a screen that takes answers uses `store.progress.get`. */
export function useProgress(): ProgressByWordId {
  return useSnapshot(useLearner().store.progress);
}

export function usePlan(): Plan | undefined {
  return useSnapshot(useLearner().store.plan).get(SINGLETON_KEY);
}

export function useDiagnosis(): Diagnosis | undefined {
  return useSnapshot(useLearner().store.diagnosis).get(SINGLETON_KEY);
}

export function usePersonalForestWordIds(): string[] {
  const memberships = useSnapshot(useLearner().store.memberships);
  const progress = useProgress();
  return listForestWordIds({ memberships: [...memberships.values()], progress });
}

export function useDailyTotals(): TotalsByDate {
  const { store } = useLearner();
  const serverState = useSnapshot(store.serverState);
  const outbox = useSnapshot(store.outbox);
  return combineDailyTotals(serverState, outbox);
}

export function useIsVip(): boolean {
  const serverState = useSnapshot(useLearner().store.serverState);
  return isVipActive(serverState, useNow());
}
