import type { RewardClaim } from "../../domain/learner";
import type { Random } from "../../domain/random";
import {
  CHECK_IN_FRUIT,
  countShards,
  drawChestReward,
  getChestState,
  getClaimKey,
} from "../../domain/rewards";
import { toLocalDate } from "../../domain/time/localDate";
import type { LearnerStore } from "./LearnerStore";
import { combineDailyTotals } from "./totals";

/** Stores today's check-in, unless it exists. */
export function claimCheckIn(store: LearnerStore): void {
  const at = store.getTime();
  const localDate = toLocalDate(at);
  if (!store.rewardClaims.get(getClaimKey("checkIn", localDate))) {
    store.saveRecords<RewardClaim>(store.rewardClaims, [
      { kind: "checkIn", localDate, fruit: CHECK_IN_FRUIT, shards: 0, at },
    ]);
  }
}

/** Draws and stores the reward of today's chest, if that chest is ready. */
export function claimChest(store: LearnerStore, random: Random): void {
  const at = store.getTime();
  const localDate = toLocalDate(at);
  const totals = combineDailyTotals(store.serverState.getSnapshot(), store.outbox.getSnapshot());
  const shardCount = countShards(store.rewardClaims.list());
  const { status } = getChestState(
    totals.get(localDate)?.answerCount ?? 0,
    store.rewardClaims.get(getClaimKey("chest", localDate)),
    shardCount
  );
  if (status === "ready") {
    store.saveRecords<RewardClaim>(store.rewardClaims, [
      { kind: "chest", localDate, ...drawChestReward(shardCount, random), at },
    ]);
  }
}
