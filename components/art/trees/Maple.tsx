import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { Sparkles } from "../Sparkles";
import { Stroke } from "../Stroke";
import { PathInstances } from "./PathInstances";
import { SaplingStem } from "./SaplingStem";
import type { SpeciesDrawings } from "./types";

export const MAPLE_DRAWINGS: SpeciesDrawings = {
  sapling: Sapling,
  young: Young,
  grown: Grown,
  mature: Mature,
};

const COLORS = {
  bark: "#6B4634",
  shade: "#B2402F",
  canopy: "#D25A36",
  highlight: "#E8843C",
  leaf: "#F7C671",
};
const LEAF_PATH =
  "M0 3.5L-4.5 5-3.4 2.4Q-6.5 1.5-8-1.5L-4.6-1.4Q-6-3.5-5.8-6L-2.2-3.8Q-2-6.5 0-9Q2-6.5 2.2-3.8L5.8-6Q6-3.5 4.6-1.4L8-1.5Q6.5 1.5 3.4 2.4L4.5 5zM-.5 3h1v4.5h-1z";
const FOLIAGE_PATH =
  "M-5.9-16.1Q-4.4-18.9 0-20Q4.4-18.9 5.9-16.1Q9.1-17.8 13.5-16.8Q16.4-14 15.9-11Q19.7-11 22.7-8.3Q23.3-4.7 20.8-2.4Q24-0.8 24.7 2.8Q22.7 6.1 19.1 7Q20.7 9.7 18.9 13.1Q15 15 11.4 14.1Q10.8 17.1 7 19.2Q2.5 19.1 0 16.8Q-2.5 19.1-7 19.2Q-10.8 17.1-11.4 14.1Q-15 15-18.9 13.1Q-20.7 9.7-19.1 7Q-22.7 6.1-24.7 2.8Q-24-0.8-20.8-2.4Q-23.3-4.7-22.7-8.3Q-19.7-11-15.9-11Q-16.4-14-13.5-16.8Q-9.1-17.8-5.9-16.1z";

function Sapling(): ReactElement {
  return (
    <>
      <SaplingStem color="#8F5238" />
      <Stroke d="M59 115q-7-2-11-7" color="#8F5238" width={2.5} />
      <PathInstances d={LEAF_PATH} placements={[[43, 103, 1.5, -48]]} color={COLORS.highlight} />
      <PathInstances d={LEAF_PATH} placements={[[63, 87, 2.2, 12]]} color={COLORS.canopy} />
    </>
  );
}

function Young(): ReactElement {
  return (
    <>
      <Path d="M54 133q6-20 2-44h7q4 24 2 44z" fill={COLORS.bark} />
      <Stroke d="M62 111l14-17" color={COLORS.bark} width={4} />
      <PathInstances
        d={FOLIAGE_PATH}
        placements={[
          [45, 85, 0.8],
          [75, 84, 0.8],
        ]}
        color={COLORS.shade}
      />
      <PathInstances d={FOLIAGE_PATH} placements={[[61, 71, 1.1]]} color={COLORS.canopy} />
      <PathInstances d={FOLIAGE_PATH} placements={[[53, 61, 0.6]]} color={COLORS.highlight} />
      <PathInstances
        d={LEAF_PATH}
        placements={[
          [71, 75, 0.8, 20],
          [37, 88, 0.6, -20],
        ]}
        color={COLORS.leaf}
      />
    </>
  );
}

function Grown(): ReactElement {
  return (
    <>
      <Path d="M50 133q9-22 4-60h10q5 34 6 60z" fill={COLORS.bark} />
      <Stroke d="M60 112L38 88M63 106l20-20" color={COLORS.bark} width={5} />
      <PathInstances
        d={FOLIAGE_PATH}
        placements={[
          [33, 76, 1, -10],
          [87, 74, 1, 10],
          [60, 73],
        ]}
        color={COLORS.shade}
      />
      <PathInstances
        d={FOLIAGE_PATH}
        placements={[
          [42, 54, 1.1, -12],
          [76, 50, 1.15, 12],
        ]}
        color={COLORS.canopy}
      />
      <PathInstances d={FOLIAGE_PATH} placements={[[56, 37, 0.9]]} color={COLORS.highlight} />
      <PathInstances
        d={LEAF_PATH}
        placements={[
          [40, 59, 0.8, -15],
          [83, 54, 0.9, 20],
          [28, 82, 0.7, -25],
          [84, 82, 0.65, 10],
        ]}
        color={COLORS.leaf}
      />
      <PathInstances d={LEAF_PATH} placements={[[90, 113, 0.7, 130]]} color={COLORS.canopy} />
    </>
  );
}

function Mature(): ReactElement {
  return (
    <>
      <Path d="M44 133q16-18 10-42q-4-22 2-48h9q-3 26 3 46q5 24 9 44z" fill={COLORS.bark} />
      <Stroke d="M60 110Q40 104 30 84M66 100q16-4 24-20" color={COLORS.bark} width={6} />
      <PathInstances
        d={FOLIAGE_PATH}
        placements={[
          [28, 76, 1.08, -10],
          [92, 71, 1.08, 10],
          [60, 62, 1.1],
        ]}
        color={COLORS.shade}
      />
      <PathInstances
        d={FOLIAGE_PATH}
        placements={[
          [35, 48, 1.2, -14],
          [84, 45, 1.2, 14],
          [60, 46],
        ]}
        color={COLORS.canopy}
      />
      <PathInstances
        d={FOLIAGE_PATH}
        placements={[
          [65, 22, 1.02, 8],
          [43, 27, 0.85, -14],
        ]}
        color={COLORS.highlight}
      />
      <PathInstances
        d={LEAF_PATH}
        placements={[
          [58, 23, 1.05, -15],
          [90, 48, 0.95, 20],
          [29, 54, 0.85, -25],
          [60, 54, 0.7],
          [25, 82, 0.75, -10],
          [96, 78, 0.75, 25],
        ]}
        color={COLORS.leaf}
      />
      <PathInstances
        d={LEAF_PATH}
        placements={[
          [96, 112, 0.8, 130],
          [26, 120, 0.7, -70],
        ]}
        color={COLORS.canopy}
      />
      <Sparkles placements={[[107, 14]]} />
    </>
  );
}
