import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { Instances } from "../../Instances";
import { Stroke } from "../../Stroke";
import { FirTree } from "../details/FirTree";
import { Terrain } from "../Terrain";
import type { HorizonProps } from "../types";

export function HighlandHorizon({ palette, width }: HorizonProps): ReactElement {
  const cabinX = (width * 2) / 3;
  return (
    <>
      <Circle cx={cabinX + 4} cy={14} r={8} fill={palette.sun} />
      <Terrain width={width}>
        <Path
          d="M0 46l30-24 42 30 48-46 50 42 28-20 42 16 52-26 34 24 34-18V168H0z"
          fill={palette.distance}
        />
        <Path
          d="M30 22l42 30 20 40H44l-12-40zM120 6l50 42 30 44h-62l-16-40 5-16zM292 18l34 24 30 50h-52l-10-40z"
          fill={palette.landmark}
        />
        <Path
          d="M30 22l20 14-11-1-5 7-7-8-13 1zM120 6l28 23.5-12-2-6 10-9-9-10 8-3-9-13 1.5zM292 18l21 15-12-1-6 7-8-8-22 .5zM198 28l19 7-12 1-5 5-4-6-9 1z"
          fill={palette.highlight}
        />
        <Path d="M0 78Q50 62 110 76T200 68Q240 54 284 68T360 70V168H0z" fill={palette.band} />
      </Terrain>
      <Instances
        placements={[
          [cabinX - 28, 70, 0.8],
          [cabinX + 27, 69],
          [width / 3 - 5, 82, 0.9],
          [width / 3 + 9, 84, 0.7],
          [14, 80, 0.8],
        ]}
      >
        <FirTree palette={palette} />
      </Instances>
      <Instances placements={[[cabinX, 66]]}>
        <Path d="M-15 0v-9L0-33 15-9v9z" fill="#7A5A3A" />
        <Stroke d="M-18-7L0-34 18-7" color={palette.highlight} width={5} />
        <Path d="M-2.5-21h5v5h-5zM-9-10h5v5h-5zM-2.5-10h5v5h-5zM4-10h5v5H4z" fill="#F3D173" />
      </Instances>
    </>
  );
}
