import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "../../constants/Colors";
import { Radius, Spacing } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { Text } from "../text/Text";

type LegendItem = { label: string; color: ColorName; opacity?: number };

export function ChartLegend({ items }: { items: LegendItem[] }): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.legend}>
      {items.map(({ label, color, opacity }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: colors[color], opacity }]} />
          <Text variant="footnote" color="foregroundMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: Spacing.large,
  },
  item: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: Radius.pill },
});
