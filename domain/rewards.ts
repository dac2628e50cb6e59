import {
  COMPANION_IDS,
  findNextCompanion,
  getShardMilestone,
  type CompanionId,
} from "./collectibles";
import type { RewardClaim } from "./learner";
import { sumBy } from "./math";
import type { Random } from "./random";
import type { LocalDate } from "./time/localDate";

export const CHECK_IN_FRUIT = 5;
export const ANSWERS_PER_CHEST = 20;
export const MIN_CHEST_FRUIT = 5;
export const MAX_CHEST_FRUIT = 25;
const SHARD_PROBABILITY = 0.5;

type Reward = Pick<RewardClaim, "fruit" | "shards">;

export type ChestPrize =
  | { kind: "fruit"; fruit: number }
  | { kind: "shard" }
  | { kind: "companion"; companionId: CompanionId };

export type ChestState =
  | { status: "locked"; answerCount: number }
  | { status: "ready" }
  | { status: "opened"; prize: ChestPrize };

/** A date has at most one claim of each kind. */
export function getClaimKey(kind: RewardClaim["kind"], localDate: LocalDate): string {
  return `${kind}:${localDate}`;
}

export function countShards(claims: Iterable<Reward>): number {
  return sumBy(claims, (claim) => claim.shards);
}

/** Draws a shard or fruit with equal odds, and only fruit once every companion is unlocked. */
export function drawChestReward(shardCount: number, random: Random): Reward {
  if (findNextCompanion(shardCount) && random() < SHARD_PROBABILITY) {
    return { fruit: 0, shards: 1 };
  }
  const fruit = MIN_CHEST_FRUIT + Math.floor(random() * (MAX_CHEST_FRUIT - MIN_CHEST_FRUIT + 1));
  return { fruit, shards: 0 };
}

function getChestPrize({ fruit, shards }: Reward, shardCount: number): ChestPrize {
  if (shards === 0) {
    return { kind: "fruit", fruit };
  }
  const companionId = COMPANION_IDS.find((id) => getShardMilestone(id) === shardCount);
  return companionId ? { kind: "companion", companionId } : { kind: "shard" };
}

/** `answerCount` and `claim` belong to one date. `shardCount` includes the shards of `claim`. */
export function getChestState(
  answerCount: number,
  claim: Reward | undefined,
  shardCount: number
): ChestState {
  if (claim) {
    return { status: "opened", prize: getChestPrize(claim, shardCount) };
  }
  return answerCount < ANSWERS_PER_CHEST ? { status: "locked", answerCount } : { status: "ready" };
}
