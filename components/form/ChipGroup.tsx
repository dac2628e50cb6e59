import { selectionAsync } from "expo-haptics";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, Radius, Spacing } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { Touchable } from "../button/Touchable";
import { Icon, type IconName } from "../icon/Icon";
import { Text } from "../text/Text";

export type Chip = { label: string; icon?: IconName; isSelected: boolean; onPress: () => void };

type ChipGroupProps = {
  label: string;
  chips: Chip[];
  /** The chips share one row equally. For short labels only. */
  fillsRow?: boolean;
};

/** A single choice among wrapping pills. `label` names the choice for screen readers. */
export function ChipGroup({ label, chips, fillsRow = false }: ChipGroupProps): ReactElement {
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
            fillsRow && styles.equalChip,
            { backgroundColor: chip.isSelected ? colors.primary : colors.surface },
          ]}
        >
          {chip.icon && <Icon name={chip.icon} size={16} />}
          <Text
            style={styles.label}
            variant="subhead"
            color={chip.isSelected ? "onPrimary" : "foreground"}
            isCentered
          >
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
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.tiny,
    paddingHorizontal: Spacing.large,
    borderRadius: Radius.pill,
  },
  equalChip: { flexGrow: 1, flexBasis: 0, justifyContent: "center", paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
