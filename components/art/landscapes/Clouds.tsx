import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import type { LandscapePalette } from "../../../constants/Landscapes";
import { Instances, type Placement } from "../Instances";

type CloudsProps = { palette: LandscapePalette; placements: Placement[] };

export function Clouds({ palette, placements }: CloudsProps): ReactElement {
  return (
    <Instances placements={placements}>
      <Path
        d="M-15 5a4.5 4.5 0 0 1 2-8.7a8 8 0 0 1 15-2.3a6 6 0 0 1 10 3a4 4 0 0 1 3 8z"
        fill={palette.cloud}
      />
    </Instances>
  );
}
