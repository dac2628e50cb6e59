import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";

import { Instances } from "../../Instances";
import { Stroke } from "../../Stroke";
import { Birds } from "../Birds";
import { Clouds } from "../Clouds";
import { Terrain, TERRAIN_WIDTH } from "../Terrain";
import type { HorizonProps } from "../types";

export function SeaHorizon({ palette, width }: HorizonProps): ReactElement {
  return (
    <>
      <Circle cx={width / 3 - 12} cy={20} r={10} fill={palette.sun} />
      <Clouds
        palette={palette}
        placements={[
          [26, 22, 0.8],
          [width - 28, 18, 0.9],
        ]}
      />
      <Birds
        color={palette.stone}
        placements={[
          [width / 3 + 18, 12],
          [width / 3 + 32, 20, 0.7],
        ]}
      />
      <Terrain width={width}>
        <Rect y={40} width={TERRAIN_WIDTH} height={100} fill={palette.distance} />
        <Stroke
          d="M12 52h16M48 64h20M76 48h12M136 66h18M166 50h16M306 50h16M338 60h14"
          color={palette.cloud}
          width={1.5}
        />
        <Path d="M206 84l12-20q3-5 10-5h26q6 0 9 6l14 19z" fill={palette.stone} />
        <Path
          d="M0 80q20-7 40-2q22-6 44 1q24-3 44 4q26 2 44-2q20-7 44-6q30-7 56-2q24-3 44 3q24-2 44 2V168H0z"
          fill={palette.cloud}
        />
        <Path d="M0 85Q44 78 100 87T200 82T360 84V168H0z" fill={palette.band} />
      </Terrain>
      <Instances placements={[[width / 3 + 6, 52]]}>
        <Path d="M0-21v18h-11zM2-16l8 13H2z" fill={palette.highlight} />
        <Path d="M-11-1.5h22L7 3H-7z" fill={palette.landmark} />
      </Instances>
      <Instances placements={[[(width * 2) / 3, 63]]}>
        <Path d="M0-45l-32-7v13zM0-45l32-7v13z" fill={palette.sun} opacity={0.35} />
        <Path d="M-10 0l4-40H6l4 40z" fill={palette.highlight} />
        <Rect x={-4.5} y={-50} width={9} height={9} fill={palette.sun} />
        <Path
          d="M-7.5-49L0-57l7.5 8zM-8.5-42h17v3h-17zM-6.8-32H6.8l.7 7h-15zM-8.2-18H8.2l.7 7H-8.9zM-2 0v-4a2 2 0 0 1 4 0v4z"
          fill={palette.landmark}
        />
      </Instances>
    </>
  );
}
