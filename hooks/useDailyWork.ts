import { useLearner } from "../contexts/LearnerContext";
import { planDailyWork, type DailyWork } from "../domain/dailyWork";
import { useDiagnosis, usePersonalForestWordIds, usePlan, useProgress } from "./useLearnerData";
import { useNow } from "./useNow";
import { useSnapshot } from "./useSnapshot";
import { useWordAvailability } from "./useWordAvailability";

export function useDailyWork(): DailyWork {
  const { store } = useLearner();
  const plan = usePlan();
  const diagnosis = useDiagnosis();
  const forestWordIds = usePersonalForestWordIds();
  const progress = useProgress();
  const verifications = useSnapshot(store.verifications);
  const practiceTimes = useSnapshot(store.practiceTimes);
  const isAvailable = useWordAvailability();
  const now = useNow();
  return planDailyWork({
    plan,
    diagnosis,
    forestWordIds,
    progress,
    verifications,
    practiceTimes,
    isAvailable,
    now,
  });
}
