import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { Text } from "../text/Text";

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
/** With more bars than this, the text is smaller and ignores the system font scale. */
const MAX_WIDE_BAR_COUNT = 7;

type Bar = {
  value: number;
  /** The short text under the bar. */
  tick: string;
  /** The bar and its value in words, for screen readers. */
  description: string;
  opacity?: number;
};

/** Vertical bars from zero, each with its value above it. */
export function BarChart({ bars }: { bars: Bar[] }): ReactElement {
  const colors = useColors();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const isDense = bars.length > MAX_WIDE_BAR_COUNT;
  const textProps = isDense
    ? ({ variant: "caption", allowFontScaling: false } as const)
    : ({ variant: "footnote", maxFontSizeMultiplier: 1.2 } as const);
  return (
    <View
      accessible
      role="img"
      aria-label={bars.map((bar) => bar.description).join("; ")}
      style={[styles.chart, { gap: isDense ? Spacing.tiny : Spacing.medium }]}
    >
      {bars.map(({ value, tick, opacity }, index) => (
        <View key={index} style={styles.column}>
          <Text {...textProps} color="foregroundMuted" isCentered style={styles.text}>
            {value}
          </Text>
          <View
            style={{
              height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * value) / maxValue),
              borderRadius: isDense ? 4 : 7,
              backgroundColor: value > 0 ? colors.primary : colors.outline,
              opacity: value > 0 ? opacity : 1,
            }}
          />
          <Text {...textProps} color="foregroundMuted" isCentered style={styles.text}>
            {tick}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end" },
  column: { flex: 1, gap: 2 },
  // A number can be wider than its bar.
  text: { marginHorizontal: -Spacing.small },
});
