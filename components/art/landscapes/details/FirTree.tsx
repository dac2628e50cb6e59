import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import type { DetailProps } from "../types";

export function FirTree({ palette }: DetailProps): ReactElement {
  return (
    <>
      <Path d="M0-21l6 10H4l5 9H1.5v2h-3v-2H-9l5-9h-2z" fill={palette.plant} />
      <Path d="M0-21l4 6.6-2.5-.8L0-13.5l-1.5-1.7-2.5.8z" fill={palette.highlight} />
    </>
  );
}
