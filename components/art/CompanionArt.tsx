import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import type { CompanionId } from "../../domain/collectibles";
import { FigureFrame } from "./FigureFrame";
import { GroundShadow } from "./GroundShadow";
import { Stroke } from "./Stroke";

export type Mood = "neutral" | "happy" | "sad";

type CompanionArtProps = {
  companionId: CompanionId;
  width: number;
  mood?: Mood;
  isLocked?: boolean;
};

export function CompanionArt({ width }: CompanionArtProps): ReactElement {
  return (
    <FigureFrame width={width}>
      <GroundShadow radius={32} />
      <Path
        d="M76 128q36 0 30-42q-26 6-30 42zM36 132q-2-44 24-44t24 44zM26 60l2-36 26 20zM94 60l-2-36-26 20z"
        fill="#DE7F3E"
      />
      <Path d="M20 72q6-34 40-34t40 34q-12 24-40 24t-40-24z" fill="#E98F4C" />
      <Path d="M20 72q26-4 40 10q14-14 40-10q-12 24-40 24t-40-24z" fill="#FBF3E2" />
      <Stroke d="M44 66h.1M76 66h.1M59 81h2" color="#33291F" width={7} />
    </FigureFrame>
  );
}
