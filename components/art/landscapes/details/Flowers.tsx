import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { Instances } from "../../Instances";
import { Stroke } from "../../Stroke";
import type { DetailProps } from "../types";

export function Flowers({ palette }: DetailProps): ReactElement {
  return (
    <>
      <Stroke d="M-3 0l-1-9M4 1l2-6" color={palette.plant} width={1.5} />
      <Instances
        placements={[
          [-4, -10],
          [6, -5.5, 0.75, 30],
        ]}
      >
        <Path
          d="M-1.3-1.8a1.9 1.9 0 1 1 2.6 0a1.9 1.9 0 1 1 .8 2.5A1.9 1.9 0 1 1 0 2.2A1.9 1.9 0 1 1-2.1.7a1.9 1.9 0 1 1 .8-2.5z"
          fill={palette.flower}
        />
        <Circle r={1.5} fill={palette.highlight} />
      </Instances>
    </>
  );
}
