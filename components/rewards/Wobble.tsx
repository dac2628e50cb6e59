import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { usePeriodicProgress } from "../../hooks/useAnimationProgress";

const WOBBLE_DURATION_MS = 600;
const WOBBLE_INTERVAL_MS = 3000;

/** Rotates `children` back and forth at intervals, to draw attention to them. */
export function Wobble({ children }: { children: ReactNode }): ReactElement {
  const progress = usePeriodicProgress(WOBBLE_DURATION_MS, WOBBLE_INTERVAL_MS);
  const wobbleStyle = useAnimatedStyle(() => {
    const degrees = interpolate(progress.get(), [0, 0.2, 0.5, 0.8, 1], [0, -6, 6, -3, 0]);
    return { transform: [{ rotate: `${degrees}deg` }] };
  });
  return <Animated.View style={[styles.figure, wobbleStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ figure: { transformOrigin: "50% 90%" } });
