import type { ReactElement } from "react";

import { Stroke } from "../../Stroke";
import { formatCurves } from "../geometry";
import type { TrailProps } from "../types";

export function SandTrail({ palette, curves }: TrailProps): ReactElement {
  const pathData = formatCurves(curves);
  return (
    <>
      <Stroke d={pathData} color={palette.trailEdge} width={16} />
      <Stroke d={pathData} color={palette.trail} width={13} />
    </>
  );
}
