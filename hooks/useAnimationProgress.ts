// Both hooks rest at 1. With reduced motion Reanimated skips to that value, so it is the still pose.
import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";
import {
  Easing,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

/**
 * Returns a value that runs from 0 to 1 every `intervalMs` while the screen is focused. A timer
 * starts each run, so that no frame is drawn between runs.
 */
export function usePeriodicProgress(durationMs: number, intervalMs: number): SharedValue<number> {
  const isFocused = useIsFocused();
  const progress = useSharedValue(1);
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    function startRun(): void {
      progress.set(0);
      progress.set(withTiming(1, { duration: durationMs, easing: Easing.linear }));
    }
    startRun();
    const timer = setInterval(startRun, intervalMs);
    return () => clearInterval(timer);
  }, [progress, isFocused, durationMs, intervalMs]);
  return progress;
}

/** Returns a value that runs from 0 to 1 once `value` has increased and the screen is focused. */
export function useIncreaseProgress(
  value: number,
  durationMs: number,
  delayMs = 0
): SharedValue<number> {
  const isFocused = useIsFocused();
  const progress = useSharedValue(1);
  const shownValue = useRef(value);
  useEffect(() => {
    if (!isFocused) {
      return;
    }
    if (value > shownValue.current) {
      progress.set(0);
      progress.set(withDelay(delayMs, withTiming(1, { duration: durationMs })));
    }
    shownValue.current = value;
  }, [progress, isFocused, value, durationMs, delayMs]);
  return progress;
}
