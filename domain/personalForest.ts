import type { ForestMembership, ProgressByWordId } from "./learner";

export type PersonalForest = {
  memberships: readonly ForestMembership[];
  progress: ProgressByWordId;
};

/**
 * Returns the forest's word ids in teaching order. A started word stays even when another device
 * removed it while it was still unstarted there.
 */
export function listForestWordIds({ memberships, progress }: PersonalForest): string[] {
  return memberships
    .filter(({ wordId, isRemoved }) => !isRemoved || progress.has(wordId))
    .sort(
      (first, second) => first.sortKey - second.sortKey || (first.wordId < second.wordId ? -1 : 1)
    )
    .map((membership) => membership.wordId);
}

/** Returns the memberships that append those of `wordIds` that the forest lacks. */
export function appendWords(
  forest: PersonalForest,
  wordIds: string[],
  now: number
): ForestMembership[] {
  const memberIds = new Set(listForestWordIds(forest));
  const firstSortKey = forest.memberships.reduce(
    (maximum, { sortKey }) => Math.max(maximum, sortKey + 1),
    0
  );
  return wordIds
    .filter((wordId) => !memberIds.has(wordId))
    .map((wordId, index) => ({
      forestId: "personal",
      wordId,
      sortKey: firstSortKey + index,
      isRemoved: false,
      updatedAt: now,
    }));
}

/** Returns the memberships that keep the started words and replace the others with `wordIds`. */
export function replaceUnstartedWords(
  { memberships, progress }: PersonalForest,
  wordIds: string[],
  now: number
): ForestMembership[] {
  const replacementIds = new Set(wordIds);
  const removals = memberships
    .filter(
      ({ wordId, isRemoved }) => !isRemoved && !progress.has(wordId) && !replacementIds.has(wordId)
    )
    .map((membership) => ({ ...membership, isRemoved: true, updatedAt: now }));
  const startedMemberships = memberships.filter(({ wordId }) => progress.has(wordId));
  return [...removals, ...appendWords({ memberships: startedMemberships, progress }, wordIds, now)];
}
