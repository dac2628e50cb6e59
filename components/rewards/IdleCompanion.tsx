import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { useLoopProgress } from "../../hooks/useAnimationProgress";
import { CompanionArt } from "../art/CompanionArt";

const LOOP_DURATION_MS = 6000;

/** A companion that breathes twice, sways and hops once in each loop. */
export function IdleCompanion(props: ComponentProps<typeof CompanionArt>): ReactElement {
  const progress = useLoopProgress(LOOP_DURATION_MS);
  const idleStyle = useAnimatedStyle(() => {
    const angle = 2 * Math.PI * progress.get();
    const hopProgress = interpolate(progress.get(), [0.47, 0.53], [0, 1], "clamp");
    return {
      transform: [
        { translateY: -7 * Math.sin(Math.PI * hopProgress) },
        { rotate: `${(2 * Math.sin(angle)).toFixed(2)}deg` },
        { scaleY: 1 + 0.02 * Math.sin(2 * angle) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.figure, idleStyle]}>
      <CompanionArt {...props} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ figure: { transformOrigin: "50% 95%" } });
