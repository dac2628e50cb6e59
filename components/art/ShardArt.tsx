import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { IconFrame } from "./IconFrame";
import { Sparkles } from "./Sparkles";

export function ShardArt({ size }: { size: number }): ReactElement {
  return (
    <IconFrame size={size}>
      <Path d="M29 2l11 15-5 19-16 10L8 30l5-18z" fill="#4FA598" />
      <Path d="M29 2L13 12 8 30l9-3 3-12z" fill="#86CDBC" />
      <Path d="M40 17l-5 19-16 10 9-14 3-13z" fill="#37847C" />
      <Path d="M29 2l2 17-3 13-11-5 3-12z" fill="#B5E5D4" />
      <Sparkles placements={[[41, 39, 0.6]]} />
    </IconFrame>
  );
}
