import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { Instances } from "../../Instances";
import { Clouds } from "../Clouds";
import { Terrain } from "../Terrain";
import type { HorizonProps } from "../types";

export function HillsHorizon({ palette, width }: HorizonProps): ReactElement {
  return (
    <>
      <Circle cx={width / 3} cy={20} r={10} fill={palette.sun} />
      <Instances placements={[[(width * 2) / 3, 70]]}>
        <Path d="M-72 4Q-28-20-9-56q9-3 18 0Q28-20 72 4z" fill={palette.landmark} />
        <Path
          d="M-9-56q9-3 18 0q5 10 12 18l-8-3-4 6-6-6-6 7-5-7-6 5-1-5-6 3q7-8 12-18z"
          fill={palette.highlight}
        />
      </Instances>
      <Clouds
        palette={palette}
        placements={[
          [width / 3 + 16, 27, 0.8],
          [width - 26, 14, 0.7],
        ]}
      />
      <Terrain width={width}>
        <Path d="M0 66Q50 22 112 46T236 62T360 34V168H0z" fill={palette.distance} />
        <Path d="M0 92Q60 62 140 78T270 88T360 72V168H0z" fill={palette.band} />
      </Terrain>
    </>
  );
}
