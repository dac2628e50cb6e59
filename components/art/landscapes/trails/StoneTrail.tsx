import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { sampleCurve } from "../geometry";
import type { TrailProps } from "../types";

export function StoneTrail({ palette, curves }: TrailProps): ReactElement {
  const pathData = curves
    .flatMap((curve) => sampleCurve(curve, 23))
    .map(([x, y]) => `M${x - 9} ${y}q0-6 9-6t9 5q0 6-9 6t-9-5z`)
    .join("");
  return (
    <>
      <Path d={pathData} fill={palette.trailEdge} transform="translate(0 2.5)" />
      <Path d={pathData} fill={palette.trail} />
    </>
  );
}
