import { chunkItems } from "./chunk";
import type { ProgressByWordId } from "./learner";
import { sumBy } from "./math";
import { listDueWordIds, MAX_STAGE } from "./scheduling";

const WORDS_PER_TREE = 20;

export type TreeSize = "unstarted" | "sapling" | "young" | "grown" | "mature";
export type Tree = { index: number; wordIds: string[] };

export type TreeSummary = {
  size: TreeSize;
  /** How far the tree is through its size, from 0 to 1. */
  growth: number;
  dueWordIds: string[];
  startedWordIds: string[];
  unstartedWordIds: string[];
};

const LARGEST_SIZE = { size: "mature", startStage: 6.5, endStage: MAX_STAGE } as const;
const SMALLER_SIZES = [
  { size: "sapling", startStage: 0, endStage: 2 },
  { size: "young", startStage: 2, endStage: 4 },
  { size: "grown", startStage: 4, endStage: 6.5 },
] as const;

export function groupIntoTrees(wordIds: readonly string[]): Tree[] {
  return chunkItems(wordIds, WORDS_PER_TREE).map((chunk, index) => ({ index, wordIds: chunk }));
}

export function summarizeTree(
  { wordIds }: Tree,
  progress: ProgressByWordId,
  now: number
): TreeSummary {
  const records = wordIds.flatMap((wordId) => progress.get(wordId) ?? []);
  const meanStage = sumBy(records, (record) => record.stage) / wordIds.length;
  const { size, startStage, endStage } =
    SMALLER_SIZES.find((range) => meanStage < range.endStage) ?? LARGEST_SIZE;
  return {
    size: records.length === 0 ? "unstarted" : size,
    growth: (meanStage - startStage) / (endStage - startStage),
    dueWordIds: listDueWordIds(records, now),
    startedWordIds: records.map((record) => record.wordId),
    unstartedWordIds: wordIds.filter((wordId) => !progress.has(wordId)),
  };
}

/** A tree's review takes its due words, or practices its started words when none is due. */
export function listTreeReviewWordIds({ dueWordIds, startedWordIds }: TreeSummary): string[] {
  return dueWordIds.length > 0 ? dueWordIds : startedWordIds;
}
