import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { TreeSpecies } from "../../domain/collectibles";
import type { ForestId } from "../../domain/content";
import type { ProgressByWordId } from "../../domain/learner";
import { summarizeTree, type Tree } from "../../domain/tree";
import { LandscapeRow } from "../art/LandscapeRow";
import { ForestCompanion } from "./ForestCompanion";
import { TreeButton } from "./TreeButton";

export const ROW_HEIGHT = 168;

const SLOTS_PER_ROW = 3;
/** The middle of the second row, which is visible without scrolling. */
const COMPANION_SLOT_INDEX = 4;
const MAX_TREE_WIDTH = 116;
/** Staggers the trees so that they do not stand on a grid. */
const SLOT_BOTTOM_OFFSETS = [32, 21, 36, 27, 22, 35, 24];

export function getTreeRowIndex(treeIndex: number): number {
  return Math.floor((treeIndex < COMPANION_SLOT_INDEX ? treeIndex : treeIndex + 1) / SLOTS_PER_ROW);
}

export type ForestScene = {
  forestId: ForestId;
  trees: Tree[];
  rowCount: number;
  species: TreeSpecies;
  progress: ProgressByWordId;
  now: number;
  selectedIndex: number | null;
  onSelectTree: (index: number) => void;
};

export function ForestRow({
  rowIndex,
  scene,
}: {
  rowIndex: number;
  scene: ForestScene;
}): ReactElement {
  // react-native-svg truncates a fractional width, which would leave a gap at the screen edge.
  const width = Math.ceil(useWindowDimensions().width);
  const treeWidth = Math.min(MAX_TREE_WIDTH, Math.floor((0.9 * width) / SLOTS_PER_ROW));

  function renderSlot(slotIndex: number): ReactNode {
    if (slotIndex === COMPANION_SLOT_INDEX) {
      return <ForestCompanion width={treeWidth * 0.62} />;
    }
    const tree = scene.trees[slotIndex < COMPANION_SLOT_INDEX ? slotIndex : slotIndex - 1];
    return (
      tree && (
        <TreeButton
          index={tree.index}
          summary={summarizeTree(tree, scene.progress, scene.now)}
          species={scene.species}
          width={treeWidth}
          isSelected={tree.index === scene.selectedIndex}
          onPress={() => scene.onSelectTree(tree.index)}
        />
      )
    );
  }

  const slotIndexes = Array.from(
    { length: SLOTS_PER_ROW },
    (_, column) => rowIndex * SLOTS_PER_ROW + column
  );
  return (
    <View testID="forest-row" style={styles.row}>
      <View style={StyleSheet.absoluteFill}>
        <LandscapeRow
          forestId={scene.forestId}
          rowIndex={rowIndex}
          isLastRow={rowIndex === scene.rowCount - 1}
          width={width}
          height={ROW_HEIGHT}
        />
      </View>
      {slotIndexes.map((slotIndex) => (
        <View
          key={slotIndex}
          style={[
            styles.slot,
            { paddingBottom: SLOT_BOTTOM_OFFSETS[slotIndex % SLOT_BOTTOM_OFFSETS.length] },
          ]}
        >
          {renderSlot(slotIndex)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT, flexDirection: "row" },
  slot: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
});
