import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";

import { toPercent } from "../../domain/math";
import { useColors } from "../../hooks/useColors";
import { Text } from "../text/Text";
import { getProgressRoleProps } from "./progressRole";

// In a 100 × 100 view box.
const RING = { cx: 50, cy: 50, r: 45, strokeWidth: 9, fill: "none" };
const RING_LENGTH = 2 * Math.PI * RING.r;

type ProgressRingProps = {
  /** From 0 to 1. */
  ratio: number;
  label: string;
  size?: number;
  /** Replaces the percentage in the center. */
  text?: string;
};

export function ProgressRing({ ratio, label, size = 52, text }: ProgressRingProps): ReactElement {
  const colors = useColors();
  const percent = toPercent(ratio);
  return (
    <View
      {...getProgressRoleProps(label, percent)}
      aria-valuetext={text}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.outline} strokeOpacity={0.6} />
        {percent > 0 && (
          <Circle
            {...RING}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(RING_LENGTH * percent) / 100, RING_LENGTH]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <Text allowFontScaling={false} style={{ fontSize: size / 4, lineHeight: size / 3 }}>
        {text ?? `${percent}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: "center", justifyContent: "center" } });
