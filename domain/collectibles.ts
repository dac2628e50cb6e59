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
