import type { ComponentType, ReactElement } from "react";
import { G } from "react-native-svg";

import type { CompanionId } from "../../domain/collectibles";
import { Bear } from "./companions/Bear";
import { Cat } from "./companions/Cat";
import { Crane } from "./companions/Crane";
import { Deer } from "./companions/Deer";
import { Dog } from "./companions/Dog";
import { Fox } from "./companions/Fox";
import { Frog } from "./companions/Frog";
import { Monkey } from "./companions/Monkey";
import { Owl } from "./companions/Owl";
import { Rabbit } from "./companions/Rabbit";
import { Tanuki } from "./companions/Tanuki";
import { Turtle } from "./companions/Turtle";
import type { CompanionProps, Mood } from "./companions/types";
import { FigureFrame } from "./FigureFrame";
import { Sparkles } from "./Sparkles";

export type { Mood };

const DRAWINGS: Record<CompanionId, ComponentType<CompanionProps>> = {
  fox: Fox,
  tanuki: Tanuki,
  owl: Owl,
  rabbit: Rabbit,
  cat: Cat,
  monkey: Monkey,
  frog: Frog,
  deer: Deer,
  dog: Dog,
  crane: Crane,
  turtle: Turtle,
  bear: Bear,
};

type CompanionArtProps = {
  companionId: CompanionId;
  width: number;
  mood?: Mood;
  /** Renders in translucent grayscale and ignores `mood`. */
  isLocked?: boolean;
};

export function CompanionArt({
  companionId,
  width,
  mood = "neutral",
  isLocked = false,
}: CompanionArtProps): ReactElement {
  const Drawing = DRAWINGS[companionId];
  const visibleMood = isLocked ? "neutral" : mood;
  return (
    <FigureFrame width={width}>
      <G opacity={isLocked ? 0.5 : 1}>
        <Drawing mood={visibleMood} isLocked={isLocked} />
      </G>
      {visibleMood === "happy" && (
        <Sparkles
          placements={[
            [11, 28, 0.7],
            [107, 19, 0.9],
            [114, 34, 0.45],
          ]}
        />
      )}
    </FigureFrame>
  );
}
