import { useLearner } from "../contexts/LearnerContext";
import type { ForestId } from "../domain/content";
import { usePlan } from "./useLearnerData";
import { useSettings } from "./useSettings";
import { useSnapshot } from "./useSnapshot";

/** Returns the forest on the home tab. The personal forest exists only once there is a plan. */
export function useSelectedForestId(): ForestId {
  const selectedId = useSnapshot(useLearner().store.selectedForestId);
  const { settings } = useSettings();
  const plan = usePlan();
  const forestId = selectedId ?? (settings.studyPath === "jlpt" ? "personal" : "beginner");
  return forestId === "personal" && !plan ? "beginner" : forestId;
}
