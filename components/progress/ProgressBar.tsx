import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Radius } from "../../constants/Layout";
import { toPercent } from "../../domain/math";
import { useColors } from "../../hooks/useColors";
import { getProgressRoleProps } from "./progressRole";

/** `ratio` runs from 0 to 1. */
export function ProgressBar({ ratio, label }: { ratio: number; label: string }): ReactElement {
  const colors = useColors();
  const percent = toPercent(ratio);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  return (
    <View
      {...getProgressRoleProps(label, percent)}
      style={[styles.track, { backgroundColor: colors.outline }]}
    >
      <Animated.View style={[styles.track, { backgroundColor: colors.primary }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: Radius.pill } });
