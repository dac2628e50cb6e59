import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Spacing } from "../../constants/Layout";
import { FOREST_IDS, isThemedForestId, JLPT_LEVELS } from "../../domain/content";
import { useIsVip } from "../../hooks/useLearnerData";
import type { WordFilter } from "../../hooks/useWordBrowser";
import { ChipGroup, type Chip } from "../form/ChipGroup";

type WordFiltersProps = { selectedFilter: WordFilter; onSelect: (filter: WordFilter) => void };

export function WordFilters({ selectedFilter, onSelect }: WordFiltersProps): ReactElement {
  const { t } = useTranslation();
  const isVip = useIsVip();

  function createChip(filter: WordFilter, label: string): Chip {
    if (isThemedForestId(filter) && !isVip) {
      return {
        label,
        icon: "lock",
        isSelected: false,
        onPress: () => router.navigate("/membership"),
      };
    }
    return { label, isSelected: filter === selectedFilter, onPress: () => onSelect(filter) };
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipGroup
        label={t("words.filter.label")}
        chips={[
          createChip("all", t("words.filter.all")),
          ...JLPT_LEVELS.map((level) => createChip(level, level)),
          ...FOREST_IDS.map((forestId) => createChip(forestId, t(`forest.names.${forestId}`))),
        ]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: Spacing.screen, paddingVertical: Spacing.small },
});
