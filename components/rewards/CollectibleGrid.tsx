import { selectionAsync } from "expo-haptics";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

export type Collectible = {
  name: string;
  art: ReactNode;
  /** What is missing to unlock it, or null when it is unlocked. */
  requirement: string | null;
  isSelected: boolean;
  onSelect: () => void;
};

function CollectibleOption({
  name,
  art,
  requirement,
  isSelected,
  onSelect,
}: Collectible): ReactElement {
  const colors = useColors();
  const isLocked = requirement !== null;

  function handlePress(): void {
    void selectionAsync();
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-label={isLocked ? `${name}, ${requirement}` : name}
      aria-checked={isSelected}
      disabled={isLocked}
      onPress={handlePress}
      style={[
        styles.option,
        isSelected
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.surface },
      ]}
    >
      {art}
      <Text variant="subhead" isCentered maxFontSizeMultiplier={1.4}>
        {name}
      </Text>
      {isLocked && (
        <Text variant="caption" color="foregroundMuted" isCentered maxFontSizeMultiplier={1.6}>
          {requirement}
        </Text>
      )}
      <View style={styles.status}>
        {isSelected && <Icon name="check" size={18} color="primary" />}
        {isLocked && <Icon name="lock" size={16} />}
      </View>
    </Touchable>
  );
}

type CollectibleGridProps = { label: string; columnCount: number; collectibles: Collectible[] };

export function CollectibleGrid({
  label,
  columnCount,
  collectibles,
}: CollectibleGridProps): ReactElement {
  // Rounded down, so that floating-point error cannot wrap the last column.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {collectibles.map((collectible) => (
        <View key={collectible.name} style={[styles.cell, { width }]}>
          <CollectibleOption {...collectible} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -Spacing.tiny },
  cell: { padding: Spacing.tiny },
  option: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: Spacing.tiny,
    paddingVertical: Spacing.small,
    borderWidth: 2,
    borderRadius: Radius.card,
  },
  status: { position: "absolute", top: 6, right: 6 },
});
