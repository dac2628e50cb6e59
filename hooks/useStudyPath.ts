import { useLearner } from "../contexts/LearnerContext";
import { returnToForest } from "./navigation";
import { useSettings } from "./useSettings";

/** Returns a function that ends onboarding on a study path and opens that path's forest. */
export function useStudyPath(): (studyPath: "beginner" | "jlpt") => void {
  const { store, scheduler } = useLearner();
  const { updateSettings } = useSettings();
  return (studyPath) => {
    updateSettings({ studyPath });
    store.selectedForestId.set(null);
    store.diagnosisDraft.set(null);
    void scheduler.syncNow();
    returnToForest();
  };
}
