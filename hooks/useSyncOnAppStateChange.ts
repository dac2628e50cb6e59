import { useEffect } from "react";
import { AppState } from "react-native";

import { useLearner } from "../contexts/LearnerContext";

/** Pulls when the app returns to the foreground, and uploads before it is suspended. */
export function useSyncOnAppStateChange(): void {
  const { scheduler } = useLearner();
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "inactive") {
        void scheduler.syncNow();
      }
    });
    return () => subscription.remove();
  }, [scheduler]);
}
