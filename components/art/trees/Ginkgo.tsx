import type { ReactElement } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";

import { Instances, type Placement } from "../Instances";
import { Sparkles } from "../Sparkles";
import { Stroke } from "../Stroke";
import { SaplingStem } from "./SaplingStem";
import type { SpeciesDrawings } from "./types";

export const GINKGO_DRAWINGS: SpeciesDrawings = {
  sapling: Sapling,
  young: Young,
  grown: Grown,
  evergreen: Evergreen,
};

const COLORS = {
  bark: "#7D6648",
  shade: "#D09A26",
  canopy: "#E6B935",
  highlight: "#F3D562",
  leaf: "#FFF4C7",
};
const LEAF_PATH = "M-.5 7V3Q-3 0-8-2Q-6-7.5-1-7.5L0-4 1-7.5Q6-7.5 8-2Q3 0 .5 3v4z";

function Leaves({ placements, color }: { placements: Placement[]; color: string }): ReactElement {
  return (
    <Instances placements={placements}>
      <Path d={LEAF_PATH} fill={color} />
    </Instances>
  );
}

function Sapling(): ReactElement {
  return (
    <>
      <SaplingStem color="#8E8F42" />
      <Leaves placements={[[48, 108, 1.7, -58]]} color={COLORS.shade} />
      <Leaves placements={[[65, 88, 2.2, 22]]} color={COLORS.canopy} />
    </>
  );
}

function Young(): ReactElement {
  return (
    <>
      <Path d="M55 133l2-36h6l2 36z" fill={COLORS.bark} />
      <Circle cx={49} cy={92} r={14} fill={COLORS.shade} />
      <Circle cx={71} cy={92} r={14} fill={COLORS.shade} />
      <Path d="M60 44c9 0 20 22 20 34q0 15-20 15T40 78c0-12 11-34 20-34z" fill={COLORS.canopy} />
      <Ellipse cx={57} cy={58} rx={8} ry={12} fill={COLORS.highlight} />
      <Leaves placements={[[66, 79, 0.85, 20]]} color={COLORS.leaf} />
    </>
  );
}

function Grown(): ReactElement {
  return (
    <>
      <Path d="M51 133q5-14 4-40h10q-1 26 4 40z" fill={COLORS.bark} />
      <Circle cx={38} cy={88} r={18} fill={COLORS.shade} />
      <Circle cx={82} cy={88} r={18} fill={COLORS.shade} />
      <Circle cx={60} cy={87} r={21} fill={COLORS.shade} />
      <Circle cx={46} cy={65} r={18} fill={COLORS.canopy} />
      <Circle cx={74} cy={65} r={18} fill={COLORS.canopy} />
      <Circle cx={60} cy={49} r={22} fill={COLORS.canopy} />
      <Path d="M59 16c7 0 16 13 16 22q0 12-16 12T43 38c0-9 9-22 16-22z" fill={COLORS.highlight} />
      <Leaves
        placements={[
          [37, 92, 0.85, -25],
          [74, 64, 0.95, 20],
          [47, 65, 0.75, -15],
          [75, 94, 0.75, 15],
        ]}
        color={COLORS.leaf}
      />
    </>
  );
}

function Evergreen(): ReactElement {
  return (
    <>
      <Path d="M44 133q9-10 9-40h14q0 30 9 40z" fill={COLORS.bark} />
      <Circle cx={25} cy={88} r={19} fill={COLORS.shade} />
      <Circle cx={95} cy={88} r={19} fill={COLORS.shade} />
      <Ellipse cx={60} cy={85} rx={32} ry={22} fill={COLORS.shade} />
      <Circle cx={35} cy={63} r={19} fill={COLORS.canopy} />
      <Circle cx={85} cy={63} r={19} fill={COLORS.canopy} />
      <Circle cx={60} cy={63} r={23} fill={COLORS.canopy} />
      <Circle cx={76} cy={39} r={17} fill={COLORS.canopy} />
      <Circle cx={44} cy={39} r={16} fill={COLORS.highlight} />
      <Path d="M60 2c8 0 19 15 19 26q0 19-19 19T41 28C41 17 52 2 60 2z" fill={COLORS.highlight} />
      <Stroke d="M52 113q8 4 16 0" color="#E9D9B4" width={3.5} />
      <Path d="M55 116h3l-1 4h2l-3 6v-4h-2zM63 116h3l-1 4h2l-3 6v-4h-2z" fill="#FFFBF1" />
      <Leaves
        placements={[
          [24, 92, 0.9, -25],
          [82, 60, 1.1, 20],
          [38, 66, 0.95, -15],
          [93, 93, 0.85, 25],
          [60, 75, 0.8],
        ]}
        color={COLORS.leaf}
      />
      <Leaves
        placements={[
          [57, 28, 1, -10],
          [96, 122, 0.75, 110],
          [26, 125, 0.7, -70],
        ]}
        color={COLORS.shade}
      />
      <Sparkles placements={[[102, 20]]} />
    </>
  );
}
