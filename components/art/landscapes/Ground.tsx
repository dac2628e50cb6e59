import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import type { LandscapePalette } from "../../../constants/Landscapes";
import { VIEW_BOX_HEIGHT } from "./geometry";
import { Terrain, TERRAIN_WIDTH } from "./Terrain";

const BAND_PATHS = [
  "M0 30Q70 4 160 24T360 18V140H0z",
  "M0 16Q80 46 180 30T360 40V140H0z",
  "M0 44Q90 14 190 34T360 22V140H0z",
];
const FOREGROUND_PATHS = [
  "M0 112Q80 94 180 106T360 100V169H0z",
  "M0 94Q80 66 180 88T360 80V169H0z",
  "M0 76Q90 108 190 90T360 92V169H0z",
];

type GroundProps = { palette: LandscapePalette; rowIndex: number; width: number };

/** Row 0 gets only the foreground, because its horizon supplies the layers behind it. */
export function Ground({ palette, rowIndex, width }: GroundProps): ReactElement {
  return (
    <Terrain width={width}>
      {rowIndex > 0 && (
        <>
          <Rect width={TERRAIN_WIDTH} height={VIEW_BOX_HEIGHT} fill={palette.ground} />
          <Path d={BAND_PATHS[rowIndex % BAND_PATHS.length]} fill={palette.band} />
        </>
      )}
      <Path d={FOREGROUND_PATHS[rowIndex % FOREGROUND_PATHS.length]} fill={palette.ground} />
    </Terrain>
  );
}
