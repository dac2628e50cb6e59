import { listMistakeIds } from "../domain/mistakes";
import { useProgress } from "./useLearnerData";
import { useNow } from "./useNow";
import { useWordAvailability } from "./useWordAvailability";

/** Returns the recently missed words and kana that the learner can review. */
export function useMistakeIds(): string[] {
  const progress = useProgress();
  const now = useNow();
  const isAvailable = useWordAvailability();
  return listMistakeIds(progress, now).filter(isAvailable);
}
