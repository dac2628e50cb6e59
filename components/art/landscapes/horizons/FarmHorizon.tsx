import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";

import { Instances } from "../../Instances";
import { Stroke } from "../../Stroke";
import { Birds } from "../Birds";
import { Terrain } from "../Terrain";
import type { HorizonProps } from "../types";

export function FarmHorizon({ palette, width }: HorizonProps): ReactElement {
  const sunX = (width * 2) / 3;
  return (
    <>
      <Circle cx={sunX} cy={38} r={19} fill={palette.sun} />
      <Birds
        color={palette.landmark}
        placements={[
          [sunX - 24, 16, 0.9],
          [sunX - 9, 9, 0.7],
          [sunX + 24, 14, 0.7],
        ]}
      />
      <Terrain width={width}>
        <Path d="M0 48Q30 24 66 38T140 36T210 46T290 42T360 38V168H0z" fill={palette.distance} />
        <Path d="M0 70Q60 56 120 58T240 68T360 62V168H0z" fill={palette.band} />
        <Path
          d="M44 63l34-4-14 14-46 5zM170 62q36 6 70 6l14 14q-40 0-80-6zM64 73q28-2 56-1l-4 17q-36-2-70 2zM254 82q34 0 72-3l26 14q-42 5-80 5z"
          fill={palette.trailEdge}
          opacity={0.55}
        />
        <Stroke
          d="M0 81Q60 70 120 72T240 82T360 76M0 98Q60 86 120 89T240 98T360 92"
          color={palette.trailEdge}
          width={1.5}
        />
      </Terrain>
      <Instances placements={[[width / 3, 62]]}>
        <Rect x={-19} y={-16} width={38} height={16} fill={palette.highlight} />
        <Path
          d="M-26-13l14-25h24l14 25q-26 3-52 0zM-4-10h8V0h-8zM-20-14h2V0h-2zM18-14h2V0h-2z"
          fill={palette.landmark}
        />
        <Stroke d="M-13-38h26" color="#6B4B30" width={4} />
        <Stroke d="M-8-31l-5 13M0-31v13M8-31l5 13" color={palette.plant} width={1} />
        <Path d="M-15-9h7v5h-7zM8-9h7v5H8z" fill={palette.sun} />
      </Instances>
    </>
  );
}
