import type { ReactElement } from "react";

import { Instances, type Placement } from "../Instances";
import { Stroke } from "../Stroke";

type BirdsProps = { color: string; placements: Placement[] };

export function Birds({ color, placements }: BirdsProps): ReactElement {
  return (
    <Instances placements={placements}>
      <Stroke d="M-6-1q4-2 6 2q2-4 6-2" color={color} width={1.4} />
    </Instances>
  );
}
