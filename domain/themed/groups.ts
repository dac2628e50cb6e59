import type { WordGroup } from "../content";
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
