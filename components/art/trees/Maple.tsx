import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { Instances, type Placement } from "../Instances";
import { Sparkles } from "../Sparkles";
import { Stroke } from "../Stroke";
import { SaplingStem } from "./SaplingStem";
import type { SpeciesDrawings } from "./types";

export const MAPLE_DRAWINGS: SpeciesDrawings = {
  sapling: Sapling,
  young: Young,
  grown: Grown,
  evergreen: Evergreen,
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

function Leaves({ placements, color }: { placements: Placement[]; color: string }): ReactElement {
  return (
    <Instances placements={placements}>
      <Path d={LEAF_PATH} fill={color} />
    </Instances>
  );
}

function Tiers({ placements, color }: { placements: Placement[]; color: string }): ReactElement {
  return (
    <Instances placements={placements}>
      <Path
        d="M-30 8q5-3 6-9l-3-1q7-3 9-9Q-10-21 0-21t18 10q2 6 9 9l-3 1q1 6 6 9q-6 3-12 1q-3 5-7 6l-4-3q-4 1-7 5q-3-4-7-5l-4 3q-4-1-7-6q-6 2-12-1z"
        fill={color}
      />
    </Instances>
  );
}

function Sapling(): ReactElement {
  return (
    <>
      <SaplingStem color="#8F5238" />
      <Stroke d="M59 115q-7-2-11-7" color="#8F5238" width={2.5} />
      <Leaves placements={[[43, 103, 1.5, -48]]} color={COLORS.highlight} />
      <Leaves placements={[[64, 88, 2.2, 18]]} color={COLORS.canopy} />
    </>
  );
}

function Young(): ReactElement {
  return (
    <>
      <Path d="M54 133q6-20 2-42h7q4 22 2 42z" fill={COLORS.bark} />
      <Tiers placements={[[60, 85, 1.15]]} color={COLORS.canopy} />
      <Tiers placements={[[59, 65, 0.82]]} color={COLORS.highlight} />
      <Leaves
        placements={[
          [55, 62, 0.8, -15],
          [73, 87, 0.7, 20],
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
      <Stroke d="M60 110L38 90M63 104l20-16" color={COLORS.bark} width={5} />
      <Tiers
        placements={[
          [37, 80],
          [84, 78],
        ]}
        color={COLORS.shade}
      />
      <Tiers placements={[[60, 59, 1.38]]} color={COLORS.canopy} />
      <Tiers placements={[[58, 38, 0.9]]} color={COLORS.highlight} />
      <Leaves
        placements={[
          [54, 35, 0.85, -15],
          [78, 60, 0.9, 20],
          [32, 83, 0.75, -25],
        ]}
        color={COLORS.leaf}
      />
      <Leaves placements={[[90, 113, 0.7, 130]]} color={COLORS.canopy} />
    </>
  );
}

function Evergreen(): ReactElement {
  return (
    <>
      <Path d="M44 133q16-18 10-42q-4-22 2-48h9q-3 26 3 46q5 24 9 44z" fill={COLORS.bark} />
      <Stroke d="M60 110Q42 106 32 92M66 102q16-4 24-16" color={COLORS.bark} width={6} />
      <Tiers
        placements={[
          [31, 84],
          [89, 80],
          [60, 62, 1.2],
        ]}
        color={COLORS.shade}
      />
      <Tiers
        placements={[
          [37, 55, 1.05],
          [83, 52, 1.05],
        ]}
        color={COLORS.canopy}
      />
      <Tiers placements={[[59, 28, 1.18]]} color={COLORS.highlight} />
      <Leaves
        placements={[
          [54, 23, 1.05, -15],
          [88, 53, 0.9, 20],
          [32, 56, 0.85, -25],
          [26, 85, 0.75, -10],
          [94, 82, 0.75, 25],
        ]}
        color={COLORS.leaf}
      />
      <Leaves
        placements={[
          [96, 114, 0.8, 130],
          [26, 122, 0.7, -70],
        ]}
        color={COLORS.canopy}
      />
      <Sparkles placements={[[105, 18]]} />
    </>
  );
}
