import {
  classifyLevelAsUnknown,
  classifyWords,
  type WordClassification,
} from "../domain/diagnosis/estimate";
import { listDiagnosisLevels, type LevelWordIds } from "../domain/diagnosis/sampling";
import type { DiagnosisDraft } from "../storage/learner/deviceValues";
import { useContentIndex } from "./useContentQuery";

/** Classifies the words of a finished or skipped diagnosis. Its levels must be cached. */
export function useDiagnosisResult({
  targetLevel,
  isSkipped,
  answers,
}: DiagnosisDraft): WordClassification & { levels: LevelWordIds[] } {
  const { data: index } = useContentIndex();
  const levels = listDiagnosisLevels(targetLevel).map((level) => ({
    level,
    wordIds: index?.wordIdsByPack.get(`words:${level}`) ?? [],
  }));
  return {
    levels,
    ...(isSkipped ? classifyLevelAsUnknown(levels, targetLevel) : classifyWords(levels, answers)),
  };
}
