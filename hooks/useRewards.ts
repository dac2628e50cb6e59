import { useLearner } from "../contexts/LearnerContext";
import { calculateFruit } from "../domain/dailyTotals";
import { countShards, getChestState, getClaimKey, type ChestState } from "../domain/rewards";
import { toLocalDate } from "../domain/time/localDate";
import { useDailyTotals } from "./useLearnerData";
import { useNow } from "./useNow";
import { useSnapshot } from "./useSnapshot";

export function useFruit(): number {
  const claims = useSnapshot(useLearner().store.rewardClaims);
  const totals = useDailyTotals();
  return calculateFruit(totals, claims.values());
}

export function useShardCount(): number {
  const claims = useSnapshot(useLearner().store.rewardClaims);
  return countShards(claims.values());
}

export function useHasCheckedIn(): boolean {
  const today = toLocalDate(useNow());
  return useSnapshot(useLearner().store.rewardClaims).has(getClaimKey("checkIn", today));
}

export function useChestState(): ChestState {
  const today = toLocalDate(useNow());
  const claim = useSnapshot(useLearner().store.rewardClaims).get(getClaimKey("chest", today));
  const answerCount = useDailyTotals().get(today)?.answerCount ?? 0;
  const shardCount = useShardCount();
  return getChestState(answerCount, claim, shardCount);
}
