import { selectionAsync } from "expo-haptics";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, Radius, Spacing } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { Touchable } from "../button/Touchable";
import { Text } from "../text/Text";

export type Chip = { label: string; isSelected: boolean; onPress: () => void };

/** A single choice among wrapping pills. `label` names the choice for screen readers. */
export function ChipGroup({ label, chips }: { label: string; chips: Chip[] }): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {chips.map((chip) => (
        <Touchable
          key={chip.label}
          role="radio"
          aria-checked={chip.isSelected}
          onPress={() => {
            void selectionAsync();
            chip.onPress();
          }}
          style={[
            styles.chip,
            { backgroundColor: chip.isSelected ? colors.primary : colors.surface },
          ]}
        >
          <Text variant="subhead" color={chip.isSelected ? "onPrimary" : "foreground"} isCentered>
            {chip.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: Spacing.small },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: Spacing.large,
    borderRadius: Radius.pill,
  },
});
