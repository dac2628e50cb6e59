import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { useLoopProgress } from "../../hooks/useAnimationProgress";

const LOOP_DURATION_MS = 2400;

/** Rotates `children` back and forth at intervals, to draw attention to them. */
export function Wobble({ children }: { children: ReactNode }): ReactElement {
  const progress = useLoopProgress(LOOP_DURATION_MS);
  const wobbleStyle = useAnimatedStyle(() => {
    const degrees = interpolate(
      progress.get(),
      [0.1, 0.15, 0.21, 0.27, 0.33],
      [0, -6, 6, -3, 0],
      "clamp"
    );
    return { transform: [{ rotate: `${degrees}deg` }] };
  });
  return <Animated.View style={[styles.figure, wobbleStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ figure: { transformOrigin: "50% 90%" } });
