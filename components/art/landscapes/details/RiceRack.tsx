import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { Instances } from "../../Instances";
import { Stroke } from "../../Stroke";
import type { DetailProps } from "../types";

export function RiceRack({ palette }: DetailProps): ReactElement {
  return (
    <>
      <Stroke d="M-17 0l4-16M17 0l-4-16M-17-13h34" color={palette.landmark} width={1.4} />
      <Instances
        placements={[
          [-9, 0],
          [-3, 0],
          [3, 0],
          [9, 0],
        ]}
      >
        <Path d="M-1.8-14q1.8-2 3.6 0L3-3h-6z" fill={palette.plant} />
      </Instances>
    </>
  );
}
