import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { Text } from "../text/Text";

type Metric = { value: string; label: string };

/** A row of large figures with their captions. */
export function Metrics({ metrics }: { metrics: Metric[] }): ReactElement {
  return (
    <View style={styles.row}>
      {metrics.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={styles.metric}
        >
          <Text variant="largeTitle" isCentered>
            {value}
          </Text>
          <Text variant="footnote" color="foregroundMuted" isCentered maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: Spacing.small },
  metric: { flex: 1 },
});
