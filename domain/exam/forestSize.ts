import type { ProgressByWordId } from "../learner";
import type { LocalDate } from "../time/localDate";
import { groupIntoTrees } from "../tree";

type ForestSize = { treeCount: number; wordCount: number };

/** Counts the words of a forest that were started by the end of `date`, and the trees with one. */
export function measureForest(
  wordIds: string[],
  progress: ProgressByWordId,
  date: LocalDate
): ForestSize {
  const wasStarted = (wordId: string): boolean => {
    const record = progress.get(wordId);
    return record !== undefined && record.introducedOn <= date;
  };
  return {
    treeCount: groupIntoTrees(wordIds).filter((tree) => tree.wordIds.some(wasStarted)).length,
    wordCount: wordIds.filter(wasStarted).length,
  };
}
