import { createSeededRandom } from "../../dev/seededRandom";
import { findNextCompanion, listUnlockedCompanions, listUnlockedSpecies } from "../collectibles";
import { countShards, drawChestReward, getChestState } from "../rewards";

function drawRewards(shardCount: number) {
  const random = createSeededRandom(1);
  return Array.from({ length: 4000 }, () => drawChestReward(shardCount, random));
}

test("half of the chests hold a shard", () => {
  const rewards = drawRewards(109);
  expect(countShards(rewards) / rewards.length).toBeCloseTo(0.5, 1);
});

test("a chest without a shard holds 5 to 25 fruit", () => {
  const amounts = drawRewards(0)
    .filter(({ shards }) => shards === 0)
    .map(({ fruit }) => fruit);
  expect(new Set(amounts)).toEqual(new Set(Array.from({ length: 21 }, (_, index) => 5 + index)));
});

test("chests hold only fruit once every companion is unlocked", () => {
  expect(countShards(drawRewards(110))).toBe(0);
});

test.each([
  [19, "locked"],
  [20, "ready"],
])("after %i answers the chest is %s", (answerCount, expected) => {
  expect(getChestState(answerCount, undefined, 0).status).toBe(expected);
});

test.each([
  [{ fruit: 7, shards: 0 }, 20, { kind: "fruit", fruit: 7 }],
  [{ fruit: 0, shards: 1 }, 19, { kind: "shard" }],
  [{ fruit: 0, shards: 1 }, 20, { kind: "companion", companionId: "owl" }],
])("the claim %j with %i shards in total reveals %j", (claim, shardCount, prize) => {
  expect(getChestState(40, claim, shardCount)).toEqual({ status: "opened", prize });
});

test.each([
  [9, 1, "tanuki"],
  [10, 2, "owl"],
  [110, 12, undefined],
])("%i shards unlock %i companions, and the next is %s", (shardCount, unlockedCount, nextId) => {
  expect(listUnlockedCompanions(shardCount)).toHaveLength(unlockedCount);
  expect(findNextCompanion(shardCount)).toBe(nextId);
});

test.each([
  [299, "persimmon"],
  [300, "cherry"],
  [1500, "maple"],
  [5000, "ginkgo"],
])("%i fruit unlock the species up to %s", (fruit, expected) => {
  expect(listUnlockedSpecies(fruit).at(-1)).toBe(expected);
});
