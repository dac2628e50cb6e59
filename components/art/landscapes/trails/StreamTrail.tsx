import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { Instances } from "../../Instances";
import { Stroke } from "../../Stroke";
import { formatCurves, sampleCurve } from "../geometry";
import type { TrailProps } from "../types";

export function StreamTrail({ palette, curves }: TrailProps): ReactElement {
  const pathData = formatCurves(curves);
  const ripplePathData = curves
    .flatMap((curve) =>
      sampleCurve(curve, 80).map(([x, y], index) =>
        index % 2 === 0 ? `M${x - 5} ${y - 2}q3 2 6 0m-2 4q3 2 6 0` : `M${x - 2} ${y + 2}q2 1.5 4 0`
      )
    )
    .join("");
  return (
    <>
      <Stroke d={pathData} color={palette.trailEdge} width={20} />
      <Stroke d={pathData} color={palette.trail} width={16} />
      <Stroke d={ripplePathData} color={palette.highlight} width={1} />
      <Instances placements={curves.flatMap((curve) => sampleCurve(curve, 200))}>
        <Path d="M0 0l5.5-1.5A6 4 0 1 0 5.5 1.5z" fill={palette.plant} />
        <Path d="M-2 0l-3-4 2 .5 1-2.5 1 2.5 2-.5z" fill={palette.highlight} />
      </Instances>
    </>
  );
}
