import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { selectionAsync } from "expo-haptics";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import type { ForestId, WordGroup } from "../../domain/content";
import { groupIntoTrees } from "../../domain/tree";
import { useAppearance } from "../../hooks/useAppearance";
import { useProgress } from "../../hooks/useLearnerData";
import { useNow } from "../../hooks/useNow";
import { useLandscapePalette } from "../art/useLandscapePalette";
import { ForestRow, getTreeRowIndex, ROW_HEIGHT, type ForestScene } from "./ForestRow";
import { TreePanel } from "./TreePanel";

type ForestViewProps = {
  forestId: ForestId;
  /** In teaching order. */
  wordIds: readonly string[];
  /** The kanji or readings by which a tree's panel groups its words. */
  groups?: readonly WordGroup[];
  /** The cards above the horizon. */
  children: ReactNode;
};

/** A scrolling landscape of trees, with the panel of the selected tree over it. */
export function ForestView({
  forestId,
  wordIds,
  groups = [],
  children,
}: ForestViewProps): ReactElement {
  const { height } = useWindowDimensions();
  const { treeSpecies } = useAppearance();
  const progress = useProgress();
  const now = useNow();
  const overscrollColor = useLandscapePalette(forestId).ground;
  const listRef = useRef<LegendListRef>(null);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const trees = groupIntoTrees(wordIds);
  const selectedTree = selectedIndex === null ? undefined : trees[selectedIndex];
  // Empty rows fill the screen and let the last trees scroll above the panel.
  const rowCount = getTreeRowIndex(trees.length) + Math.ceil(height / ROW_HEIGHT) - 1;
  const rowIndexes = Array.from({ length: rowCount }, (_, rowIndex) => rowIndex);

  function selectTree(index: number): void {
    void selectionAsync();
    if (selectedIndex === null) {
      void listRef.current?.scrollToIndex({
        index: getTreeRowIndex(index),
        viewOffset: Spacing.large,
        animated: true,
      });
    }
    setSelectedIndex(index);
  }

  const scene: ForestScene = {
    forestId,
    trees,
    rowCount,
    species: treeSpecies,
    progress,
    now,
    selectedIndex,
    onSelectTree: selectTree,
  };
  return (
    <View style={styles.container}>
      <LegendList
        // The list sizes its container pool by its first data, so it remounts when the trees load.
        key={trees.length > 0 ? "loaded" : "empty"}
        ref={listRef}

        style={styles.container}
        data={rowIndexes}
        extraData={scene}
        keyExtractor={String}
        getFixedItemSize={() => ROW_HEIGHT}
        recycleItems={false}

        showsVerticalScrollIndicator={false}
        ListHeaderComponent={<View style={styles.cards}>{children}</View>}
        ListFooterComponent={
          <View style={{ height, marginBottom: -height, backgroundColor: overscrollColor }} />
        }
        renderItem={({ item }) => <ForestRow rowIndex={item} scene={scene} />}
      />
      {selectedTree && (
        <TreePanel
          forestId={forestId}
          tree={selectedTree}
          groups={groups}
          progress={progress}
          now={now}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  cards: {
    gap: Spacing.medium,
    paddingHorizontal: Spacing.screen,
    paddingTop: Spacing.tiny,
    paddingBottom: Spacing.section,
  },
});
