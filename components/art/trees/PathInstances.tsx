import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { Instances, type Placement } from "../Instances";

type PathInstancesProps = { d: string; color: string; placements: Placement[] };

export function PathInstances({ d, color, placements }: PathInstancesProps): ReactElement {
  return (
    <Instances placements={placements}>
      <Path d={d} fill={color} />
    </Instances>
  );
}
