import type { ReactElement } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";

import type { DetailProps } from "../types";

export function SnowRabbit({ palette }: DetailProps): ReactElement {
  return (
    <>
      <Ellipse rx={11} ry={2.2} fill={palette.trail} />
      <Path d="M-9 0q0-10 10-10Q9-10 9 0z" fill={palette.highlight} />
      <Path d="M-4-7q0-6 5-7q0 5-5 7M-2-6q3-5 8-4q-3 4-8 4" fill={palette.plant} />
      <Circle cx={-5} cy={-4} r={1.2} fill={palette.flower} />
    </>
  );
}
