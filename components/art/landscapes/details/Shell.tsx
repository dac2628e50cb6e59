import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { Stroke } from "../../Stroke";
import type { DetailProps } from "../types";

export function Shell({ palette }: DetailProps): ReactElement {
  return (
    <>
      <Path
        d="M-3 1v-2l-4-4q1-6 7-6t7 6L3-1v2z"
        fill={palette.highlight}
        stroke={palette.stone}
        strokeWidth={0.8}
      />
      <Stroke d="M0-2v-6M-1.8-2.5L-4-6.5M1.8-2.5L4-6.5" color={palette.stone} width={0.8} />
    </>
  );
}
