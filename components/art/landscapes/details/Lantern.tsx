import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import type { DetailProps } from "../types";

export function Lantern({ palette }: DetailProps): ReactElement {
  return (
    <>
      <Path d="M-5 0v-2h3v-5h-3v-2h1v-6h-4q5-2 8-7q3 5 8 7H4v6h1v2H2v5h3v2z" fill={palette.stone} />
      <Rect x={-2} y={-14} width={4} height={4} rx={1} fill={palette.sun} />
    </>
  );
}
