import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useLearner } from "../contexts/LearnerContext";
import { MINUTE_MS } from "../domain/time/duration";

/** Returns the current time, renewed on each full minute, on focus and on return to the app. */
export function useNow(): number {
  const { store } = useLearner();
  const isFocused = useIsFocused();
  const [now, setNow] = useState(() => store.getTime());

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateTime(): void {
      const time = store.getTime();
      setNow(time);
      clearTimeout(timer);
      timer = setTimeout(updateTime, MINUTE_MS - (time % MINUTE_MS));
    }
    updateTime();
    const appStateSubscription = AppState.addEventListener("change", updateTime);
    const unsubscribeFromClock = store.clockOffsetMs.subscribe(updateTime);
    return () => {
      clearTimeout(timer);
      appStateSubscription.remove();
      unsubscribeFromClock();
    };
  }, [store, isFocused]);

  return now;
}
