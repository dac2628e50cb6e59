import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import type { LandscapePalette } from "../../../../constants/Landscapes";
import { Instances, type Placement } from "../../Instances";
import { Stroke } from "../../Stroke";
import { Clouds } from "../Clouds";
import { Terrain } from "../Terrain";
import type { HorizonProps } from "../types";

export function MeadowHorizon({ palette, width }: HorizonProps): ReactElement {
  const poleX = width / 3 - 14;
  return (
    <>
      <Circle cx={(width * 2) / 3} cy={42} r={19} fill={palette.sun} />
      <Clouds
        palette={palette}
        placements={[
          [(width * 2) / 3 + 24, 24, 0.9],
          [26, 22, 0.7],
        ]}
      />
      <Terrain width={width}>
        <Path d="M0 60Q40 40 84 52T170 52T262 50T360 44V168H0z" fill={palette.distance} />
        <Path d="M0 86Q60 64 120 66T240 80T360 70V168H0z" fill={palette.band} />
      </Terrain>
      <Instances
        placements={[
          [width * 0.05, 68, 0.8],
          [width * 0.645, 68],
          [width * 0.7, 72, 0.75],
          [width * 0.96, 60, 0.8],
        ]}
      >
        <Stroke d="M0 0v-8" color={palette.stone} width={2} />
        <Path d="M-5-5a5 5 0 0 1-1-10a6 6 0 0 1 12 0a5 5 0 0 1-1 10z" fill={palette.flower} />
      </Instances>
      <Stroke d={`M${poleX} 70V8`} color={palette.stone} width={2} />
      <Circle cx={poleX} cy={7} r={2.8} fill={palette.sun} />
      <CarpStreamer palette={palette} color={palette.landmark} placement={[poleX + 2, 17]} />
      <CarpStreamer palette={palette} color="#5E8FAE" placement={[poleX + 2, 30, 0.85, 4]} />
      <CarpStreamer palette={palette} color={palette.flower} placement={[poleX + 2, 41, 0.68, 8]} />
    </>
  );
}

type CarpStreamerProps = { palette: LandscapePalette; color: string; placement: Placement };

function CarpStreamer({ palette, color, placement }: CarpStreamerProps): ReactElement {
  return (
    <Instances placements={[placement]}>
      <Path d="M0-3.5Q12-8 25-2l8-4-3 6 3 5-8-2Q12 8 0 3.5z" fill={color} />
      <Circle cx={5.5} cy={-0.5} r={2.4} fill={palette.highlight} />
      <Circle cx={5.5} cy={-0.5} r={1.1} fill="#33291F" />
      <Stroke d="M12-3q3 3 0 6M17.5-2.3q2.4 2.4 0 4.8" color={palette.highlight} width={1} />
    </Instances>
  );
}
