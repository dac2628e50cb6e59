import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { IconFrame } from "./IconFrame";

export function FlameArt({ size }: { size: number }): ReactElement {
  return (
    <IconFrame size={size}>
      <Path
        d="M25 2c1 10 15 15 15 28c0 9-7 15-16 15S8 39 8 30c0-6 3-11 7-15c0 3 1 5 3 6c-1-8 2-15 7-19z"
        fill="#D65F31"
      />
      <Path d="M25 22c1 5 8 8 8 14c0 5-4 9-9 9s-9-4-9-9c0-6 7-8 10-14z" fill="#F0A143" />
      <Path d="M24 33c2 3 4.5 4 4.5 7.5a4.5 4.5 0 0 1-9 0c0-3.5 3-4.5 4.5-7.5z" fill="#FBE3A6" />
    </IconFrame>
  );
}
