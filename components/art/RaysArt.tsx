import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { IconFrame } from "./IconFrame";
import { Instances, type Placement } from "./Instances";
import { Sparkles } from "./Sparkles";

const RAY_COLOR = "#F3D173";
const RAY_PLACEMENTS = Array.from({ length: 12 }, (_, index): Placement => [
  24,
  24,
  index % 2 === 0 ? 1 : 0.8,
  index * 30,
]);
const SPARKLE_PLACEMENTS = [
  [7, 12, 0.2],
  [41, 10, 0.26],
  [44, 29, 0.15],
  [4, 28, 0.13],
] as const;

export function RaysArt({ size }: { size: number }): ReactElement {
  return (
    <IconFrame size={size}>
      <Circle cx={24} cy={24} r={14} fill={RAY_COLOR} opacity={0.3} />
      <Instances placements={RAY_PLACEMENTS}>
        <Path d="M0 0l-2.4-22q2.4-2 4.8 0z" fill={RAY_COLOR} opacity={0.4} />
      </Instances>
      <Sparkles placements={SPARKLE_PLACEMENTS} />
    </IconFrame>
  );
}
