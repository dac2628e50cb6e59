import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { CompanionArt } from "../art/CompanionArt";
import { LandscapeRow } from "../art/LandscapeRow";
import { TreeArt } from "../art/TreeArt";
import { ROW_HEIGHT } from "../forest/ForestRow";

/** One tree at each size, from sapling to mature. */
export function WelcomeScene(): ReactElement {
  const colors = useColors();
  const width = useWindowDimensions().width - 2 * Spacing.screen;
  const treeWidth = Math.min(130, width / 3);
  return (
    <View style={[styles.scene, { backgroundColor: colors.surface }]}>
      <LandscapeRow forestId="personal" rowIndex={0} isLastRow width={width} height={ROW_HEIGHT} />
      <View style={[styles.figure, { left: "-5%", bottom: 30 }]}>
        <TreeArt size="sapling" species="persimmon" width={treeWidth} />
      </View>
      <View style={[styles.figure, { left: "14%", bottom: 52 }]}>
        <TreeArt size="young" species="persimmon" width={treeWidth} />
      </View>
      <View style={[styles.figure, { left: "38%", bottom: 58 }]}>
        <TreeArt size="grown" species="persimmon" width={treeWidth} />
      </View>
      <View style={[styles.figure, { right: "1%", bottom: 34 }]}>
        <TreeArt size="mature" species="persimmon" width={treeWidth} />
      </View>
      <View style={[styles.figure, { left: "32%", bottom: 12 }]}>
        <CompanionArt companionId="fox" mood="happy" width={treeWidth * 0.62} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    height: 216,
    justifyContent: "flex-end",
    borderRadius: Radius.wordCard,
    overflow: "hidden",
  },
  figure: { position: "absolute" },
});
