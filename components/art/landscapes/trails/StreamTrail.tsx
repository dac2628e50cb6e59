import type { ReactElement } from "react";

import { Stroke } from "../../Stroke";
import { formatCurves, sampleCurve } from "../geometry";
import type { TrailProps } from "../types";

export function StreamTrail({ palette, curves }: TrailProps): ReactElement {
  const pathData = formatCurves(curves);
  const ripplePathData = curves
    .flatMap((curve) => sampleCurve(curve, 52))
    .map(([x, y]) => `M${x - 4} ${y}q2-2 4 0t4 0`)
    .join("");
  return (
    <>
      <Stroke d={pathData} color={palette.trailEdge} width={20} />
      <Stroke d={pathData} color={palette.trail} width={16} />
      <Stroke d={ripplePathData} color={palette.highlight} width={1.2} />
    </>
  );
}
