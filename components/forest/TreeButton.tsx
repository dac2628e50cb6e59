import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Ellipse, Svg } from "react-native-svg";

import { Radius, Spacing } from "../../constants/Layout";
import type { TreeSpecies } from "../../domain/collectibles";
import type { TreeSize, TreeSummary } from "../../domain/tree";
import { useColors } from "../../hooks/useColors";
import { DropArt } from "../art/DropArt";
import { Touchable } from "../button/Touchable";
import { Text } from "../text/Text";
import { GrowingTree } from "./GrowingTree";

const BADGE_TOPS = {
  unstarted: "50%",
  sapling: "38%",
  young: "22%",
  grown: "8%",
  mature: "2%",
} as const satisfies Record<TreeSize, string>;

type TreeButtonProps = {
  index: number;
  summary: TreeSummary;
  species: TreeSpecies;
  width: number;
  isSelected: boolean;
  onPress: () => void;
};

export function useTreeTitle(index: number, size: TreeSize): string {
  const { t } = useTranslation();
  return t("forest.tree.title", { number: index + 1, size: t(`forest.tree.sizes.${size}`) });
}

export function TreeButton({
  index,
  summary: { size, growth, dueWordIds },
  species,
  width,
  isSelected,
  onPress,
}: TreeButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const title = useTreeTitle(index, size);
  const dueCount = dueWordIds.length;

  return (
    <Touchable
      aria-label={
        dueCount > 0 ? `${title}, ${t("forest.tree.dueCount", { count: dueCount })}` : title
      }
      aria-expanded={isSelected}
      onPress={onPress}
    >
      {isSelected && (
        <Svg width={width} height={26} style={styles.selection}>
          <Ellipse
            cx={width / 2}
            cy={13}
            rx={width * 0.42}
            ry={11}
            stroke={colors.foreground}
            strokeWidth={2}
            fill="none"
          />
        </Svg>
      )}
      <GrowingTree size={size} growth={growth} species={species} width={width} />
      {dueCount > 0 && (
        <View style={[styles.badge, { top: BADGE_TOPS[size], backgroundColor: colors.badge }]}>
          <DropArt size={13} />
          <Text
            variant="headline"
            color="onBadge"
            allowFontScaling={false}
            style={styles.badgeText}
          >
            {dueCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selection: { position: "absolute", bottom: -6 },
  badge: {
    position: "absolute",
    right: Spacing.tiny,
    flexDirection: "row",
    alignItems: "center",
    gap: 1,
    paddingLeft: 6,
    paddingRight: Spacing.small,
    borderRadius: Radius.pill,
  },
  badgeText: { fontSize: 14, lineHeight: 24 },
});
