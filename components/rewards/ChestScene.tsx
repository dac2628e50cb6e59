import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  type DerivedValue,
} from "react-native-reanimated";

import type { ChestPrize } from "../../domain/rewards";
import { ChestArt } from "../art/ChestArt";
import { CompanionArt } from "../art/CompanionArt";
import { FruitArt } from "../art/FruitArt";
import { RaysArt } from "../art/RaysArt";
import { ShardArt } from "../art/ShardArt";

// Keyframes of the opening, as fractions of its duration.
const SHAKE_END = 0.35;
const LID_UPRIGHT = 0.43;
const LID_OPEN = 0.53;
export const PRIZE_SHOWN = 0.8;

function PrizeArt({ prize, size }: { prize: ChestPrize; size: number }): ReactElement {
  switch (prize.kind) {
    case "fruit":
      return <FruitArt size={size} />;
    case "shard":
      return <ShardArt size={size} />;
    case "companion":
      return <CompanionArt companionId={prize.companionId} width={1.3 * size} mood="happy" />;
  }
}

type ChestSceneProps = {
  /** The size of the chest. The open scene overflows to twice this height. */
  size: number;
  prize: ChestPrize;
  /** Runs from 0 (closed) to 1 (open). */
  progress: DerivedValue<number>;
};

/** The chest shakes, its lid swings open, and the prize rises out of it. */
export function ChestScene({ size, prize, progress }: ChestSceneProps): ReactElement {
  const chestStyle = useAnimatedStyle(() => {
    const degrees = interpolate(
      progress.get() / SHAKE_END,
      [0, 0.15, 0.3, 0.5, 0.7, 0.85, 1],
      [0, -4, 5, -7, 8, -8, 0],
      "clamp"
    );
    return {
      transform: [
        {
          translateY: interpolate(
            progress.get(),
            [LID_UPRIGHT, PRIZE_SHOWN],
            [0, 0.45 * size],
            "clamp"
          ),
        },
        { rotate: `${degrees}deg` },
        {
          scaleY: interpolate(
            progress.get(),
            [0, SHAKE_END, LID_OPEN, PRIZE_SHOWN],
            [1, 0.88, 1.08, 1],
            "clamp"
          ),
        },
      ],
    };
  });
  const closedLidStyle = useAnimatedStyle(() => ({
    opacity: progress.get() < LID_UPRIGHT ? 1 : 0,
    transform: [
      { scaleY: interpolate(progress.get(), [SHAKE_END, LID_UPRIGHT], [1, 0.2], "clamp") },
    ],
  }));
  const openLidStyle = useAnimatedStyle(() => ({
    opacity: progress.get() < LID_UPRIGHT ? 0 : 1,
    transform: [
      { scaleY: interpolate(progress.get(), [LID_UPRIGHT, LID_OPEN], [0.2, 1], "clamp") },
    ],
  }));
  const prizeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [LID_UPRIGHT, LID_OPEN], [0, 1], "clamp"),
    transform: [
      {
        translateY:
          size *
          interpolate(progress.get(), [LID_UPRIGHT, PRIZE_SHOWN, 1], [0, -0.42, -0.36], "clamp"),
      },
      {
        scale: interpolate(progress.get(), [LID_UPRIGHT, PRIZE_SHOWN, 1], [0.2, 1.12, 1], "clamp"),
      },
    ],
  }));
  const raysStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${180 * (progress.get() - 1)}deg` }],
  }));

  return (
    <View style={styles.centered}>
      <Animated.View style={[styles.chest, chestStyle]}>
        <Animated.View style={[styles.lid, closedLidStyle]}>
          <ChestArt size={size} part="lid" />
        </Animated.View>
        <Animated.View style={[styles.lid, openLidStyle]}>
          <ChestArt size={size} part="lid" isOpen />
        </Animated.View>
        <View>
          <ChestArt size={size} part="base" isOpen />
        </View>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, styles.centered, prizeStyle]}>
        <Animated.View style={[styles.rays, raysStyle]}>
          <RaysArt size={1.25 * size} />
        </Animated.View>
        <View>
          <PrizeArt prize={prize} size={0.5 * size} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  chest: { transformOrigin: "50% 90%" },
  lid: { position: "absolute" },
  rays: { position: "absolute" },
});
