import { isWordId } from "../content";
import type { ProgressByWordId } from "../learner";
import { FIRST_STAGE, MAX_STAGE } from "../scheduling";

export type StageCount = { stage: number; wordCount: number };

/** Counts the started words at each stage. Kana items are left out. */
export function countWordsByStage(progress: ProgressByWordId): StageCount[] {
  const records = [...progress.values()].filter((record) => isWordId(record.wordId));
  return Array.from({ length: MAX_STAGE }, (_, index) => {
    const stage = FIRST_STAGE + index;
    return { stage, wordCount: records.filter((record) => record.stage === stage).length };
  });
}
