import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { IconFrame } from "./IconFrame";

export function DropArt({ size }: { size: number }): ReactElement {
  return (
    <IconFrame size={size}>
      <Path d="M24 3c5 8 15 17 15 27a15 15 0 0 1-30 0c0-10 10-19 15-27z" fill="#FFFFFF" />
    </IconFrame>
  );
}
