import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";

import { Sparkles } from "../Sparkles";
import { Stroke } from "../Stroke";
import { PathInstances } from "./PathInstances";
import { SaplingStem } from "./SaplingStem";
import type { SpeciesDrawings } from "./types";

export const GINKGO_DRAWINGS: SpeciesDrawings = {
  sapling: Sapling,
  young: Young,
  grown: Grown,
  mature: Mature,
};

const COLORS = {
  bark: "#7D6648",
  shade: "#D09A26",
  canopy: "#E6B935",
  highlight: "#F3D562",
  leaf: "#FFF4C7",
};
const LEAF_PATH = "M-.5 7V3Q-3 0-8-2Q-6-7.5-1-7.5L0-4 1-7.5Q6-7.5 8-2Q3 0 .5 3v4z";

function Sapling(): ReactElement {
  return (
    <>
      <PathInstances d={LEAF_PATH} placements={[[49, 108, 1.7, -58]]} color={COLORS.shade} />
      <PathInstances d={LEAF_PATH} placements={[[63, 86, 2.2, 12]]} color={COLORS.canopy} />
      <SaplingStem color="#A39A3E" />
    </>
  );
}

function Young(): ReactElement {
  return (
    <>
      <Path d="M55 133l2-38h6l2 38z" fill={COLORS.bark} />
      <Circle cx={49} cy={91} r={14} fill={COLORS.shade} />
      <Circle cx={71} cy={88} r={15} fill={COLORS.shade} />
      <Circle cx={54} cy={76} r={16} fill={COLORS.canopy} />
      <Circle cx={69} cy={72} r={12} fill={COLORS.canopy} />
      <Circle cx={60} cy={58} r={14} fill={COLORS.canopy} />
      <Circle cx={56} cy={55} r={7.5} fill={COLORS.highlight} />
      <PathInstances d={LEAF_PATH} placements={[[63, 77, 0.85, 20]]} color={COLORS.leaf} />
    </>
  );
}

function Grown(): ReactElement {
  return (
    <>
      <Path d="M51 133q5-14 4-42h10q-1 28 4 42z" fill={COLORS.bark} />
      <G fill={COLORS.shade}>
        <Circle cx={40} cy={86} r={18} />
        <Circle cx={80} cy={83} r={19} />
        <Circle cx={60} cy={86} r={17} />
        <Circle cx={79} cy={60} r={15} />
      </G>
      <G fill={COLORS.canopy}>
        <Circle cx={44} cy={63} r={18} />
        <Circle cx={63} cy={66} r={19} />
        <Circle cx={69} cy={42} r={17} />
      </G>
      <G fill={COLORS.highlight}>
        <Circle cx={59} cy={30} r={15} />
        <Circle cx={48} cy={43} r={13} />
      </G>
      <PathInstances
        d={LEAF_PATH}
        placements={[
          [38, 91, 0.85, -25],
          [71, 52, 0.9, 20],
          [46, 68, 0.8, -15],
          [82, 88, 0.8, 15],
        ]}
        color={COLORS.leaf}
      />
    </>
  );
}

function Mature(): ReactElement {
  return (
    <>
      <Path d="M44 133q9-10 9-48h14q0 38 9 48z" fill={COLORS.bark} />
      <Stroke d="M57 115L38 96M63 111l20-20" color={COLORS.bark} width={6} />
      <G fill={COLORS.shade}>
        <Circle cx={28} cy={84} r={21} />
        <Circle cx={92} cy={80} r={21} />
        <Circle cx={60} cy={75} r={23} />
        <Circle cx={88} cy={54} r={18} />
      </G>
      <G fill={COLORS.canopy}>
        <Circle cx={34} cy={58} r={20} />
        <Circle cx={64} cy={56} r={23} />
        <Circle cx={76} cy={32} r={19} />
      </G>
      <G fill={COLORS.highlight}>
        <Circle cx={59} cy={20} r={18} />
        <Circle cx={42} cy={34} r={16} />
        <Circle cx={58} cy={36} r={11} />
      </G>
      <PathInstances
        d={LEAF_PATH}
        placements={[
          [25, 90, 0.95, -25],
          [79, 42, 1, 20],
          [33, 62, 0.95, -15],
          [95, 82, 0.95, 25],
          [62, 66, 0.9],
        ]}
        color={COLORS.leaf}
      />
      <PathInstances
        d={LEAF_PATH}
        placements={[
          [53, 26, 0.95, -10],
          [96, 117, 0.75, 110],
          [26, 123, 0.7, -70],
        ]}
        color={COLORS.shade}
      />
      <Sparkles placements={[[105, 17]]} />
    </>
  );
}
