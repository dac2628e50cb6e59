import { useEffect } from "react";
import {
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

const KEYFRAME_DURATION_MS = 150;

/** Starts at 0, and animates through `keyframes` whenever the array's identity changes. */
export function useKeyframes(keyframes: readonly number[]): SharedValue<number> {
  const value = useSharedValue(0);
  useEffect(() => {
    value.set(
      withSequence(
        ...keyframes.map((keyframe) => withTiming(keyframe, { duration: KEYFRAME_DURATION_MS }))
      )
    );
  }, [keyframes, value]);
  return value;
}
