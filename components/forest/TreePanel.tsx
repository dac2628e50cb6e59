import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { isWordId, parseThemedForestId, type ForestId, type WordGroup } from "../../domain/content";
import type { ProgressByWordId } from "../../domain/learner";
import type { ActivityKind } from "../../domain/studySession";
import { listTreeReviewWordIds, summarizeTree, type Tree } from "../../domain/tree";
import { getStudyHref } from "../../hooks/navigation";
import { Button } from "../button/Button";
import { FocusedHeading } from "../text/FocusedHeading";
import { Text } from "../text/Text";
import { BottomPanel } from "./BottomPanel";
import { useTreeTitle } from "./TreeButton";
import { TreeWordList } from "./TreeWordList";

type TreePanelProps = {
  forestId: ForestId;
  tree: Tree;
  groups: readonly WordGroup[];
  progress: ProgressByWordId;
  now: number;
  onClose: () => void;
};

function startActivity(forestId: ForestId, kind: ActivityKind, wordIds: string[]): void {
  router.navigate(getStudyHref({ kind, wordIds, forestId: parseThemedForestId(forestId) }));
}

export function TreePanel({
  forestId,
  tree,
  groups,
  progress,
  now,
  onClose,
}: TreePanelProps): ReactElement {
  const { t } = useTranslation();
  const summary = summarizeTree(tree, progress, now);
  const { size, dueWordIds, unstartedWordIds } = summary;
  const title = useTreeTitle(tree.index, size);
  const wordCount = tree.wordIds.filter(isWordId).length;
  const kanaCount = tree.wordIds.length - wordCount;
  const details = [
    kanaCount > 0 && t("beginner.tree.kanaCount", { count: kanaCount }),
    wordCount > 0 && t("common.wordCount", { count: wordCount }),
    dueWordIds.length > 0 && t("forest.tree.dueCount", { count: dueWordIds.length }),
  ];
  const lessonAction = {
    label: t(unstartedWordIds.every(isWordId) ? "forest.tree.lesson" : "beginner.tree.lesson"),
    onPress: () => startActivity(forestId, "lesson", unstartedWordIds),
  };
  const reviewAction = {
    label: t("forest.tree.review"),
    onPress: () => startActivity(forestId, "review", listTreeReviewWordIds(summary)),
  };

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <FocusedHeading key={tree.index} variant="title" maxFontSizeMultiplier={1.1}>
          {title}
        </FocusedHeading>
        <Text variant="footnote" color="foregroundMuted" maxFontSizeMultiplier={1.2}>
          {details.filter(Boolean).join(" · ")}
        </Text>
      </View>
      <Button style={styles.action} {...(size === "unstarted" ? lessonAction : reviewAction)} />
    </View>
  );
  return (
    <BottomPanel header={header} onClose={onClose}>
      {size !== "unstarted" && unstartedWordIds.length > 0 && (
        <Button variant="secondary" {...lessonAction} />
      )}
      <TreeWordList wordIds={tree.wordIds} groups={groups} progress={progress} />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.medium,
    paddingBottom: Spacing.small,
  },
  titles: { flex: 1 },
  action: { maxWidth: "52%" },
});
