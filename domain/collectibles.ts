/** In unlock order. The first is the starter companion. */
export const COMPANION_IDS = [
  "fox",
  "tanuki",
  "owl",
  "rabbit",
  "cat",
  "monkey",
  "frog",
  "deer",
  "dog",
  "crane",
  "turtle",
  "bear",
] as const;
export type CompanionId = (typeof COMPANION_IDS)[number];

/** In unlock order. The first is the default species. */
export const TREE_SPECIES = ["persimmon", "cherry", "maple", "ginkgo"] as const;
export type TreeSpecies = (typeof TREE_SPECIES)[number];

export const SHARDS_PER_COMPANION = 10;

/** The fruit total that unlocks each species. Fruit is never spent. */
export const FRUIT_MILESTONES: Record<TreeSpecies, number> = {
  persimmon: 0,
  cherry: 300,
  maple: 1500,
  ginkgo: 5000,
};

/** Returns the shard total that unlocks `companionId`. */
export function getShardMilestone(companionId: CompanionId): number {
  return COMPANION_IDS.indexOf(companionId) * SHARDS_PER_COMPANION;
}

/** Returns the first locked companion, or undefined when `shardCount` unlocks all of them. */
export function findNextCompanion(shardCount: number): CompanionId | undefined {
  return COMPANION_IDS.find((companionId) => getShardMilestone(companionId) > shardCount);
}

export function listUnlockedCompanions(shardCount: number): CompanionId[] {
  return COMPANION_IDS.filter((companionId) => getShardMilestone(companionId) <= shardCount);
}

export function listUnlockedSpecies(fruit: number): TreeSpecies[] {
  return TREE_SPECIES.filter((species) => FRUIT_MILESTONES[species] <= fruit);
}
