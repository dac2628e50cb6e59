import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import type { TreeSpecies } from "../../domain/collectibles";
import type { TreeSize, TreeSummary } from "../../domain/tree";
import { useIncreaseProgress } from "../../hooks/useAnimationProgress";
import { FigureFrame } from "../art/FigureFrame";
import { Sparkles } from "../art/Sparkles";
import { TreeArt } from "../art/TreeArt";

const SIZE_INDEXES: Record<TreeSize, number> = {
  unstarted: 0,
  sapling: 1,
  young: 2,
  grown: 3,
  mature: 4,
};
/** The drawing's scale at the start of a size. It reaches 1 at the end, so every review shows. */
const MIN_SCALE = 0.8;
/** Lets the screen transition end first. */
const GROWTH_DELAY_MS = 350;
const GROWTH_DURATION_MS = 1400;
const SPARKLE_PLACEMENTS = [
  [18, 70, 0.8],
  [60, 34, 1],
  [102, 62, 0.7],
  [88, 100, 0.5],
] as const;

type GrowingTreeProps = Pick<TreeSummary, "size" | "growth"> & {
  species: TreeSpecies;
  width: number;
};

/** A tree that stretches and sparkles when its mean stage has increased. */
export function GrowingTree({ size, growth, species, width }: GrowingTreeProps): ReactElement {
  const sizeIndex = SIZE_INDEXES[size];
  const totalGrowth = sizeIndex + growth;
  const minScale = size === "unstarted" ? 1 : MIN_SCALE;
  const progress = useIncreaseProgress(totalGrowth, GROWTH_DURATION_MS, GROWTH_DELAY_MS);
  const shownGrowth = useDerivedValue(() =>
    withDelay(GROWTH_DELAY_MS, withTiming(totalGrowth, { duration: GROWTH_DURATION_MS / 2 }))
  );
  const treeStyle = useAnimatedStyle(() => ({
    transform: [
      // The input is negative while a tree that has just reached this size grows into it.
      {
        scale: interpolate(shownGrowth.get() - sizeIndex, [-1, 0, 1], [0.2, minScale, 1], "clamp"),
      },
      { scaleY: interpolate(progress.get(), [0, 0.1, 0.45, 0.8, 1], [1, 0.92, 1.16, 0.97, 1]) },
    ],
  }));
  const sparkleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.8, 1], [0, 1, 1, 0]),
    transform: [{ translateY: interpolate(progress.get(), [0, 1], [12, -16]) }],
  }));
  return (
    <View>
      <Animated.View style={[styles.tree, treeStyle]}>
        <TreeArt size={size} species={species} width={width} />
      </Animated.View>
      <Animated.View style={[styles.sparkles, sparkleStyle]}>
        <FigureFrame width={width}>
          <Sparkles placements={SPARKLE_PLACEMENTS} />
        </FigureFrame>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  tree: { transformOrigin: "50% 95%" },
  sparkles: { position: "absolute", pointerEvents: "none" },
});
