import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { IconFrame } from "./IconFrame";
import { Stroke } from "./Stroke";

export function FruitArt({ size }: { size: number }): ReactElement {
  return (
    <IconFrame size={size}>
      <Rect x={4} y={10} width={40} height={34} rx={15} fill="#D9702E" />
      <Rect x={4} y={10} width={37} height={30} rx={14} fill="#E8843C" />
      <Stroke d="M10 27q0-4 2.5-7" color="#F6B97F" width={3} />
      <Path d="M24 9q-8-5-14 3q4 4 9 2q-1 5 5 7q6-2 5-7q5 2 9-2q-6-8-14-3z" fill="#5C7A3A" />
      <Stroke d="M24 11q0-4 2-6" color="#7A5A3A" width={3} />
    </IconFrame>
  );
}
