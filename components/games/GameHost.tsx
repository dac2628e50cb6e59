import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { CompanionId } from "../../domain/collectibles";
import type { GameId } from "../../domain/learner";
import { CompanionArt, type Mood } from "../art/CompanionArt";
import { useKeyframes } from "./useKeyframes";

const HOST_IDS: Record<GameId, CompanionId> = {
  spelling: "tanuki",
  rockPaperScissors: "monkey",
  cloze: "cat",
  dictation: "rabbit",
  sentenceBuilding: "frog",
  kanji: "owl",
};

/** A happy host jumps twice, and a sad host sways. */
const KEYFRAMES: Record<Mood, { offsets: number[]; anglesDeg: number[] }> = {
  neutral: { offsets: [0], anglesDeg: [0] },
  happy: { offsets: [-14, 0, -8, 0], anglesDeg: [0] },
  sad: { offsets: [0], anglesDeg: [-7, 6, -4, 0] },
};

type GameHostProps = { gameId: GameId; mood: Mood; width: number };

export function GameHost({ gameId, mood, width }: GameHostProps): ReactElement {
  const offset = useKeyframes(KEYFRAMES[mood].offsets);
  const angleDeg = useKeyframes(KEYFRAMES[mood].anglesDeg);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }, { rotate: `${angleDeg.get()}deg` }],
  }));
  return (
    <Animated.View style={[styles.host, animatedStyle]}>
      <CompanionArt companionId={HOST_IDS[gameId]} mood={mood} width={width} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ host: { transformOrigin: "bottom" } });
