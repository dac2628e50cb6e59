import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { usePeriodicProgress } from "../../hooks/useAnimationProgress";
import { CompanionArt } from "../art/CompanionArt";

const MOTION_DURATION_MS = 1500;
const MOTION_INTERVAL_MS = 6000;

/** A companion that sways and hops at intervals. */
export function IdleCompanion(props: ComponentProps<typeof CompanionArt>): ReactElement {
  const progress = usePeriodicProgress(MOTION_DURATION_MS, MOTION_INTERVAL_MS);
  const idleStyle = useAnimatedStyle(() => {
    const swayProgress = interpolate(progress.get(), [0, 0.65], [0, 1], "clamp");
    const hopProgress = interpolate(progress.get(), [0.72, 0.94], [0, 1], "clamp");
    return {
      transform: [
        { translateY: -8 * Math.sin(Math.PI * hopProgress) },
        { rotate: `${(5 * Math.sin(2 * Math.PI * swayProgress)).toFixed(2)}deg` },
        {
          scaleY: interpolate(
            progress.get(),
            [0.62, 0.72, 0.8, 0.95, 1],
            [1, 0.93, 1.04, 0.96, 1],
            "clamp"
          ),
        },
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
