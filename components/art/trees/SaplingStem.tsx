import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { Stroke } from "../Stroke";

export function SaplingStem({ color }: { color: string }): ReactElement {
  return (
    <>
      <Path d="M42 133q18-15 36 0z" fill="#9A7650" />
      <Stroke d="M60 128q-2-18 1-32" color={color} width={4} />
    </>
  );
}
