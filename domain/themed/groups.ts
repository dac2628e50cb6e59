import type { Word, WordGroup } from "../content";
import type { ProgressByWordId } from "../learner";

/** The words of one kanji or of one reading. */
export type LabelledGroup = WordGroup & { label: string };

function isLabelled(group: WordGroup): group is LabelledGroup {
  return group.label !== null;
}

/** Returns a forest's word ids in teaching order. */
export function listGroupWordIds(groups: readonly WordGroup[]): string[] {
  return groups.flatMap((group) => group.wordIds);
}

/** Returns the kanji or readings that still have an unstarted word. */
export function listUpcomingGroups(
  groups: readonly WordGroup[],
  progress: ProgressByWordId
): LabelledGroup[] {
  return groups
    .filter(isLabelled)
    .filter(({ wordIds }) => wordIds.some((wordId) => !progress.has(wordId)));
}

export function findWordGroup(
  groups: readonly WordGroup[],
  wordId: string
): LabelledGroup | undefined {
  return groups.find(
    (group): group is LabelledGroup => isLabelled(group) && group.wordIds.includes(wordId)
  );
}

/**
 * Returns the groups that introduce `words`. A kanji whose words are all listed under other kanji has
 * an empty group, and gets those of `words` that are written with it.
 */
export function selectRoundGroups(
  groups: readonly WordGroup[],
  words: readonly Word[]
): LabelledGroup[] {
  const roundIds = new Set(words.map((word) => word.id));
  const listIdsWithKanji = (character: string): string[] =>
    words.filter(({ kanji }) => kanji?.includes(character)).map((word) => word.id);
  return groups
    .filter(isLabelled)
    .map((group) =>
      group.wordIds.length > 0 ? group : { ...group, wordIds: listIdsWithKanji(group.label) }
    )
    .filter(({ wordIds }) => wordIds.some((wordId) => roundIds.has(wordId)));
}
