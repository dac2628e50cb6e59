import type { ReactElement } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";

import { Instances, type Placement } from "../Instances";
import { Sparkles } from "../Sparkles";
import { Stroke } from "../Stroke";
import { PathInstances } from "./PathInstances";
import { SaplingStem } from "./SaplingStem";
import type { SpeciesDrawings } from "./types";

export const CHERRY_DRAWINGS: SpeciesDrawings = {
  sapling: Sapling,
  young: Young,
  grown: Grown,
  mature: Mature,
};

const COLORS = { bark: "#74503F", shade: "#DC8CA2", canopy: "#EDA9B9", highlight: "#F7C8D1" };
const BLOSSOM_PATH =
  "M-1.9-2.6Q-3.6-5.4-1.1-7L0-5.9 1.1-7Q3.6-5.4 1.9-2.6Q4-5.1 6.3-3.2L5.6-1.8 7-1.1Q6.2 1.8 3.1 1Q6.1 2.3 5 5L3.5 4.8 3.2 6.3Q0.3 6.5 0 3.2Q-0.3 6.5-3.2 6.3L-3.5 4.8-5 5Q-6.1 2.3-3.1 1Q-6.2 1.8-7-1.1L-5.6-1.8-6.3-3.2Q-4-5.1-1.9-2.6z";
const PETAL_PATH = "M0 0C-4-2-3.5-6-1.2-7L0-5.8 1.2-7C3.5-6 4-2 0 0z";

function Blossoms({
  placements,
  color = "#FFF4F1",
}: {
  placements: Placement[];
  color?: string;
}): ReactElement {
  return (
    <Instances placements={placements}>
      <Path d={BLOSSOM_PATH} fill={color} />
      <Circle r={1.5} fill="#C95C7C" />
    </Instances>
  );
}

function Sapling(): ReactElement {
  return (
    <>
      <SaplingStem color="#8A624A" />
      <Path d="M59 114q-19 2-23-15q19-3 23 15z" fill="#8FBF6A" />
      <Stroke d="M60 112q9-1 15-7" color="#8A624A" width={2.5} />
      <Circle cx={77} cy={103} r={4.5} fill={COLORS.shade} />
      <Blossoms placements={[[61, 87, 2.1, 10]]} color={COLORS.canopy} />
    </>
  );
}

function Young(): ReactElement {
  return (
    <>
      <Path d="M55 133q3-14 2-24L45 92l5-3 10 13 10-13 5 3-12 17q-1 10 2 24z" fill={COLORS.bark} />
      <Circle cx={41} cy={83} r={15} fill={COLORS.shade} />
      <Circle cx={79} cy={83} r={15} fill={COLORS.shade} />
      <Circle cx={60} cy={80} r={15} fill={COLORS.shade} />
      <Circle cx={70} cy={69} r={17} fill={COLORS.canopy} />
      <Circle cx={50} cy={68} r={18} fill={COLORS.canopy} />
      <Circle cx={56} cy={59} r={11} fill={COLORS.highlight} />
      <Blossoms
        placements={[
          [41, 84, 0.85],
          [74, 72, 0.95, 20],
        ]}
      />
    </>
  );
}

function Grown(): ReactElement {
  return (
    <>
      <Path
        d="M50 133q6-14 5-28L36 84l6-4 15 14V78h7v16l15-14 5 5-19 20q-1 14 5 28z"
        fill={COLORS.bark}
      />
      <Circle cx={28} cy={73} r={19} fill={COLORS.shade} />
      <Circle cx={92} cy={73} r={19} fill={COLORS.shade} />
      <Ellipse cx={60} cy={70} rx={30} ry={18} fill={COLORS.shade} />
      <Circle cx={39} cy={53} r={21} fill={COLORS.canopy} />
      <Circle cx={82} cy={53} r={21} fill={COLORS.canopy} />
      <Circle cx={63} cy={46} r={24} fill={COLORS.canopy} />
      <Circle cx={51} cy={37} r={16} fill={COLORS.highlight} />
      <Blossoms
        placements={[
          [27, 76],
          [82, 50, 1.1, 20],
          [53, 61, 0.9, 40],
          [92, 79, 0.75],
        ]}
      />
      <PathInstances d={PETAL_PATH} placements={[[88, 110, 0.9, 50]]} color={COLORS.canopy} />
    </>
  );
}

function Mature(): ReactElement {
  return (
    <>
      <Path
        d="M44 133q12-14 9-38L32 62l7-4 18 22V50h9v28l17-20 6 5-21 31q-1 26 9 39z"
        fill={COLORS.bark}
      />
      <Stroke
        d="M11 58v36M25 60v46M39 58v24M81 58v22M95 60v46M109 58v34"
        color={COLORS.shade}
        width={13}
      />
      <Path
        d="M4.5 60Q4 34 30 32h60q26 2 25.5 28L80 68q-10 4-20-2q-10 6-20 2z"
        fill={COLORS.shade}
      />
      <Stroke d="M19 48v28M33 48v16M87 48v16M101 48v30" color={COLORS.canopy} width={12} />
      <Circle cx={34} cy={40} r={22} fill={COLORS.canopy} />
      <Circle cx={86} cy={41} r={22} fill={COLORS.canopy} />
      <Circle cx={62} cy={31} r={26} fill={COLORS.canopy} />
      <Circle cx={51} cy={22} r={17} fill={COLORS.highlight} />
      <Circle cx={34} cy={29} r={11} fill={COLORS.highlight} />
      <Blossoms
        placements={[
          [24, 51, 1.1],
          [74, 27, 1.15, 20],
          [53, 47, 1, 40],
          [94, 53, 1, 10],
          [25, 97, 0.7],
          [95, 95, 0.7, 30],
        ]}
      />
      <PathInstances
        d={PETAL_PATH}
        placements={[
          [36, 126, 0.9, -50],
          [84, 122, 0.9, 50],
        ]}
        color={COLORS.canopy}
      />
      <Sparkles placements={[[108, 14]]} />
    </>
  );
}
