import type { JlptLevel } from "../domain/content";
import {
  countLevelWords,
  findPresumedKnownIds,
  type LevelCounts,
} from "../domain/stats/wordCounts";
import { useContentIndex } from "./useContentQuery";
import { useDiagnosis, usePersonalForestWordIds, useProgress } from "./useLearnerData";

/** Returns a function that counts a level's known words, or gives undefined until it is cached. */
export function useLevelCounts(): (level: JlptLevel) => LevelCounts | undefined {
  const { data: index } = useContentIndex();
  const progress = useProgress();
  const diagnosis = useDiagnosis();
  const forestWordIds = usePersonalForestWordIds();
  const presumedKnownIds = findPresumedKnownIds(diagnosis, forestWordIds);
  return (level) => {
    const wordIds = index?.wordIdsByPack.get(`words:${level}`);
    return wordIds && countLevelWords(wordIds, progress, presumedKnownIds);
  };
}
