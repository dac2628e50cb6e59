import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useLearner } from "../contexts/LearnerContext";
import { useServices } from "../contexts/ServicesContext";
import type { JlptLevel } from "../domain/content";
import { buildTestItems } from "../domain/exam/generation";
import type { TestItem } from "../domain/exam/testItem";
import type { MockTest } from "../domain/learner";
import { SECOND_MS } from "../domain/time/duration";
import { readTestMaterial } from "../storage/content/testMaterial";
import { updateAttemptTimer } from "../storage/learner/mockTests";
import { useSnapshot } from "./useSnapshot";

/** Returns the scores of all levels, oldest first. */
export function useMockTests(): MockTest[] {
  const mockTests = useSnapshot(useLearner().store.mockTests);
  return [...mockTests.values()].sort((first, second) => first.at - second.at);
}

export function useTestGeneration(): UseMutationResult<TestItem[], Error, JlptLevel> {
  const { database } = useLearner();
  const { random, errorReporter } = useServices();
  return useMutation({
    mutationFn: async (level) => buildTestItems(await readTestMaterial(database, level), random),
    onError: (error) => errorReporter.reportError(error),
  });
}

/** Updates the running attempt's timer every second while the calling screen is visible. */
export function useAttemptTimerUpdates(): void {
  const { store } = useLearner();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    function updateTimer(): void {
      if (AppState.currentState !== "background") {
        updateAttemptTimer(store);
      }
    }
    updateTimer();
    const interval = setInterval(updateTimer, SECOND_MS);
    const subscription = AppState.addEventListener("change", updateTimer);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [store, isFocused]);
}

/** Opens, at launch, a mock test that was running when the app was killed. */
export function useAttemptResumption(): void {
  const { store } = useLearner();
  useEffect(() => {
    if (store.attempt.getSnapshot()?.status === "running") {
      router.navigate("/mock-test/run");
    }
  }, [store]);
}
