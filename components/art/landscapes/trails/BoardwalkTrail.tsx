import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { Stroke } from "../../Stroke";
import { fitSpacing, formatCurves } from "../geometry";
import type { TrailProps } from "../types";

const PLANK_SPACING = 8;
const GAP_WIDTH = 1.2;

export function BoardwalkTrail({ palette, curves }: TrailProps): ReactElement {
  return (
    <>
      <Stroke d={formatCurves(curves)} color={palette.trail} width={15} />
      {/* One path per curve restarts the dash phase, which aligns the dashes of adjacent rows. */}
      {curves.map((curve, index) => (
        <Path
          key={index}
          d={formatCurves([curve])}
          fill="none"
          stroke={palette.trailEdge}
          strokeWidth={15}
          strokeDasharray={[GAP_WIDTH, fitSpacing(curve, PLANK_SPACING) - GAP_WIDTH]}
        />
      ))}
    </>
  );
}
