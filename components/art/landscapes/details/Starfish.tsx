import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import type { DetailProps } from "../types";

export function Starfish({ palette }: DetailProps): ReactElement {
  return (
    <Path
      d="M1-10l1.2 4.2 4.3.8-3.7 2.3.6 4.2L0-1.2-4 .7l1.5-4L-5.5-6.5l4.4.2z"
      fill={palette.flower}
      stroke={palette.flower}
      strokeWidth={1.6}
      strokeLinejoin="round"
    />
  );
}
