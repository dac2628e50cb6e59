import { isWordId } from "../content";
import type { Diagnosis, ProgressByWordId } from "../learner";
import { FIRST_STAGE, MAX_STAGE } from "../scheduling";

/** From this stage on, a word has been recalled after a gap of a day. */
export const MIN_KNOWN_STAGE = 3;

type StageCount = { stage: number; wordCount: number };
export type LevelCounts = { knownCount: number; learningCount: number; totalCount: number };

/** Counts the started words at each stage. Kana items are left out. */
export function countWordsByStage(progress: ProgressByWordId): StageCount[] {
  const records = [...progress.values()].filter((record) => isWordId(record.wordId));
  return Array.from({ length: MAX_STAGE }, (_, index) => {
    const stage = FIRST_STAGE + index;
    return { stage, wordCount: records.filter((record) => record.stage === stage).length };
  });
}

/** A word stops being presumed known when a missed verification or the learner adds it to the forest. */
export function findPresumedKnownIds(
  diagnosis: Diagnosis | undefined,
  forestWordIds: readonly string[]
): Set<string> {
  const memberIds = new Set(forestWordIds);
  return new Set(diagnosis?.knownWordIds.filter((wordId) => !memberIds.has(wordId)));
}

/** A started word is judged by its stage, and an unstarted one by `presumedKnownIds`. */
export function countLevelWords(
  levelWordIds: readonly string[],
  progress: ProgressByWordId,
  presumedKnownIds: ReadonlySet<string>
): LevelCounts {
  const counts = { knownCount: 0, learningCount: 0, totalCount: levelWordIds.length };
  for (const wordId of levelWordIds) {
    const record = progress.get(wordId);
    if (record ? record.stage >= MIN_KNOWN_STAGE : presumedKnownIds.has(wordId)) {
      counts.knownCount += 1;
    } else if (record) {
      counts.learningCount += 1;
    }
  }
  return counts;
}
