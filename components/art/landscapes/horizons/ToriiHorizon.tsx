import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { Instances } from "../../Instances";
import { Stroke } from "../../Stroke";
import { Terrain } from "../Terrain";
import type { HorizonProps } from "../types";

export function ToriiHorizon({ palette, width }: HorizonProps): ReactElement {
  return (
    <>
      <Circle cx={width / 3 + 6} cy={20} r={12} fill={palette.sun} />
      <Terrain width={width}>
        <Path
          d="M0 40Q14 6 30 28l22 30 80-14q20-44 38-24l34 40 70-16q22-56 42-26l18 26q14-22 26-14V168H0z"
          fill={palette.distance}
          opacity={0.5}
        />
        <Path
          d="M0 70l24-16q20-50 40-22l16 20q18-44 36-14l24 32 30-18q16-24 30 0l20 20h66l30-24q14-18 26 2l18 18V168H0z"
          fill={palette.distance}
        />
        <Stroke
          d="M-8 62h52M16 69h60M96 54h52M120 61h62M300 62h70M282 69h44"
          color={palette.cloud}
          width={7.5}
        />
        <Path d="M0 90Q70 74 130 82T206 66Q240 52 274 68T360 84V168H0z" fill={palette.band} />
      </Terrain>
      <Instances placements={[[(width * 2) / 3, 64]]}>
        <Path
          d="M-16 0l2-38h4.5l-1 38zM16 0l-2-38H9.5l1 38zM-20-29h40v4h-40zM-2-37h4v9h-4zM-22-41h44l-1 5q-21 2-42 0z"
          fill={palette.landmark}
        />
        <Path
          d="M-26-46q26 6 52 0l-2 5.5q-24 4-48 0zM-16.5-4h6.5v5h-6.5zM10-4h6.5v5H10z"
          fill="#4A4840"
        />
      </Instances>
    </>
  );
}
