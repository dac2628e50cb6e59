import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { keepPreviousData } from "@tanstack/react-query";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import type { Word } from "../../domain/content";
import { SECOND_MS } from "../../domain/time/duration";
import { useColors } from "../../hooks/useColors";
import { useContentQuery } from "../../hooks/useContentQuery";
import { useProgress } from "../../hooks/useLearnerData";
import { readWords } from "../../storage/content/words";
import { StageIndicator } from "../progress/StageIndicator";
import { Text } from "../text/Text";
import { WordRow } from "./WordRow";

const PAGE_SIZE = 40;
const PAGE_RETENTION_MS = 10 * SECOND_MS;
const MIN_ROW_HEIGHT = 73;

type PagedRowProps = {
  wordIds: string[];
  index: number;
  renderTrailing: (word: Word) => ReactElement;
};

/** The rows of a page share one query, so only the pages near the viewport are read and parsed. */
function PagedRow({ wordIds, index, renderTrailing }: PagedRowProps): ReactElement {
  const colors = useColors();
  const startIndex = index - (index % PAGE_SIZE);
  const pageIds = wordIds.slice(startIndex, startIndex + PAGE_SIZE);
  const page = useContentQuery(["words", pageIds], (database) => readWords(database, pageIds), {
    placeholderData: keepPreviousData,
    gcTime: PAGE_RETENTION_MS,
  });
  const word = page.data?.[index - startIndex];
  return (
    <View
      testID="word-list-row"
      style={[
        styles.row,
        { backgroundColor: colors.surface },
        index === 0 && styles.firstRow,
        index === wordIds.length - 1 && styles.lastRow,
      ]}
    >
      {index > 0 && <View style={[styles.divider, { backgroundColor: colors.outline }]} />}
      {word && <WordRow word={word} trailing={renderTrailing(word)} />}
    </View>
  );
}

type WordListProps = {
  wordIds: string[];
  header: ReactElement;
  /** Returns the text under a word's stage, instead of its level or forest. */
  getCaption?: (word: Word) => string;
  bottomInset?: number;
  ref?: Ref<LegendListRef>;
};

/** A virtualized list of cached words with their stages. */
export function WordList({
  wordIds,
  header,
  getCaption,
  bottomInset = 0,
  ref,
}: WordListProps): ReactElement {
  const { t } = useTranslation();
  const progress = useProgress();

  function renderTrailing(word: Word): ReactElement {
    const source = word.forestId === "personal" ? word.level : t(`forest.names.${word.forestId}`);
    return (
      <View style={styles.trailing}>
        <StageIndicator stage={progress.get(word.id)?.stage ?? 0} />
        <Text variant="caption" color="foregroundMuted" maxFontSizeMultiplier={1.4}>
          {getCaption?.(word) ?? source}
        </Text>
      </View>
    );
  }

  const rowProps = { wordIds, renderTrailing };
  return (
    <LegendList
      ref={ref}
      data={wordIds}
      extraData={rowProps}
      // With index keys, a row shows its previous word instead of a blank while new results load.
      keyExtractor={(_, index) => String(index)}
      estimatedItemSize={MIN_ROW_HEIGHT}
      recycleItems={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={{ paddingBottom: bottomInset + Spacing.large }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderItem={({ index }) => <PagedRow index={index} {...rowProps} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: {
    gap: Spacing.screen,
    paddingHorizontal: Spacing.screen,
    paddingTop: Spacing.tiny,
    paddingBottom: Spacing.small,
  },
  row: {
    minHeight: MIN_ROW_HEIGHT,
    marginHorizontal: Spacing.screen,
    paddingHorizontal: Spacing.large,
  },
  firstRow: { borderTopLeftRadius: Radius.card, borderTopRightRadius: Radius.card },
  lastRow: { borderBottomLeftRadius: Radius.card, borderBottomRightRadius: Radius.card },
  divider: { height: StyleSheet.hairlineWidth },
  trailing: { alignItems: "flex-end", gap: Spacing.tiny },
});
