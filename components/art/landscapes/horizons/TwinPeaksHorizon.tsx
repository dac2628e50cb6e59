import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { Instances } from "../../Instances";
import { Clouds } from "../Clouds";
import { Terrain } from "../Terrain";
import type { HorizonProps } from "../types";

export function TwinPeaksHorizon({ palette, width }: HorizonProps): ReactElement {
  return (
    <>
      <Circle cx={width / 2} cy={14} r={9} fill={palette.sun} />
      <Clouds
        palette={palette}
        placements={[
          [28, 24, 0.8],
          [width - 28, 24, 0.8],
        ]}
      />
      <Instances
        placements={[
          [width / 3, 90],
          [(width * 2) / 3, 90],
        ]}
      >
        <Path d="M-100 0Q-36-34-6-78q6-7 12 0Q36-34 100 0z" fill={palette.distance} />
        <Path d="M6-78Q36-34 100 0H20L4-30l6-18z" fill={palette.landmark} />
        <Path
          d="M-6-78q6-7 12 0q7 10 15 19l-9-2-5 7-7-7-8 6-3-7-10 3q8-9 15-19z"
          fill={palette.highlight}
        />
      </Instances>
      <Terrain width={width}>
        <Path d="M0 64Q44 58 90 74T180 80T270 74T360 64V168H0z" fill={palette.band} />
      </Terrain>
    </>
  );
}
