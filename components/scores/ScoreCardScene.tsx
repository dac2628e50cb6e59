import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppearance } from "../../hooks/useAppearance";
import { CompanionArt } from "../art/CompanionArt";
import { LandscapeRow } from "../art/LandscapeRow";
import { TreeArt } from "../art/TreeArt";

/** Back to front. Lengths are fractions of the scene's width. */
const TREES = [
  { size: "young", left: 0.17, bottom: 0.2, width: 0.24 },
  { size: "mature", left: -0.04, bottom: 0.07, width: 0.36 },
  { size: "grown", left: 0.7, bottom: 0.11, width: 0.33 },
  { size: "sapling", left: 0.61, bottom: 0.02, width: 0.24 },
] as const;

/** The learner's companion among trees of the chosen species. */
export function ScoreCardScene({ width }: { width: number }): ReactElement {
  const { companionId, treeSpecies } = useAppearance();
  return (
    <View>
      <LandscapeRow
        forestId="personal"
        rowIndex={0}
        isLastRow
        width={width}
        height={Math.round(width * 0.46)}
      />
      {TREES.map((tree) => (
        <View
          key={tree.size}
          style={[styles.figure, { left: tree.left * width, bottom: tree.bottom * width }]}
        >
          <TreeArt size={tree.size} species={treeSpecies} width={tree.width * width} />
        </View>
      ))}
      <View style={[styles.figure, styles.companion]}>
        <CompanionArt companionId={companionId} mood="happy" width={width * 0.3} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { position: "absolute" },
  companion: { left: "35%", bottom: "3%" },
});
