import type { LegendListRef } from "@legendapp/list/react-native";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { isJlptLevel } from "../../domain/content";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useWordSearch, type WordFilter } from "../../hooks/useWordBrowser";
import { ErrorText } from "../form/ErrorText";
import { useTabBarInset } from "../screen/TabScreen";
import { LoadingState } from "../status/LoadingState";
import { MessageState } from "../status/MessageState";
import { MissingLevelsNote } from "../status/MissingLevelsNote";
import { Text } from "../text/Text";
import { WordList } from "../word/WordList";

type WordResultsProps = {
  filter: WordFilter;
  searchText: string;
  listRef: Ref<LegendListRef>;
  onClearFilter: () => void;
};

export function WordResults({
  filter,
  searchText,
  listRef,
  onClearFilter,
}: WordResultsProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useTabBarInset();
  const { wordIds, error } = useWordSearch(filter, searchText);
  const errorMessage = useErrorMessage(error);
  const isSearching = searchText.trim() !== "";
  const countText = wordIds && t("common.wordCount", { count: wordIds.length });
  useAnnouncement(isSearching ? countText : undefined);
  if (!wordIds) {
    return errorMessage ? <ErrorText message={errorMessage} isCentered /> : <LoadingState />;
  }

  const emptyReason = isSearching ? "noMatches" : "noWords";
  const header = (
    <View style={styles.header}>
      {wordIds.length > 0 && (
        <Text variant="sectionHeader" color="foregroundMuted">
          {countText}
        </Text>
      )}
      {!isJlptLevel(filter) && filter !== "beginner" && <MissingLevelsNote />}
      <ErrorText message={errorMessage} />
      {wordIds.length === 0 && (
        <MessageState
          title={t(`words.${emptyReason}.title`)}
          message={t(`words.${emptyReason}.message`)}
          actions={
            filter === "all" ? [] : [{ label: t("words.filter.clear"), onPress: onClearFilter }]
          }
        />
      )}
    </View>
  );
  return <WordList ref={listRef} wordIds={wordIds} header={header} bottomInset={bottomInset} />;
}

const styles = StyleSheet.create({ header: { paddingHorizontal: Spacing.tiny } });
