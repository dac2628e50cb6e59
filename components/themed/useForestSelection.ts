import { useLearner } from "../../contexts/LearnerContext";
import type { ForestId } from "../../domain/content";
import { returnToForest } from "../../hooks/navigation";

/** Returns a function that shows a forest on the home tab. */
export function useForestSelection(): (forestId: ForestId) => void {
  const { store } = useLearner();
  return (forestId) => {
    store.selectedForestId.set(forestId);
    returnToForest();
  };
}
