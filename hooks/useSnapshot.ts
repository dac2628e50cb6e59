import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";

import type { Subscribable } from "../storage/Observable";

function subscribeToNothing(): () => void {
  return () => {};
}

/**
 * Reads `source`, and follows it while the screen is focused. The tabs stay mounted under a review,
 * and would otherwise recompute their counts over all words after every answer.
 */
export function useSnapshot<Value>(source: Subscribable<Value>): Value {
  const isFocused = useIsFocused();
  return useSyncExternalStore(
    isFocused ? source.subscribe : subscribeToNothing,
    source.getSnapshot
  );
}
