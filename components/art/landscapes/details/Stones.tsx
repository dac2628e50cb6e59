import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import type { DetailProps } from "../types";

export function Stones({ palette }: DetailProps): ReactElement {
  return <Path d="M-9 0q0-8 6-8q6 0 7 8zM5 1q0-4.5 3.5-4.5T12 1z" fill={palette.stone} />;
}
