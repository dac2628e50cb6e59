import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { Instances, type Placement } from "./Instances";

export function Sparkles({ placements }: { placements: readonly Placement[] }): ReactElement {
  return (
    <Instances placements={placements}>
      <Path d="M0-9.5l2.5 7 7 2.5-7 2.5-2.5 7-2.5-7-7-2.5 7-2.5z" fill="#E3B341" />
    </Instances>
  );
}
