import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

export function UnstartedTree(): ReactElement {
  return (
    <>
      <Path d="M38 133q22-24 44 0z" fill="#9A7650" />
      <Rect x={76} y={102} width={3} height={30} rx={1} fill="#7A5A3A" />
      <Rect x={66} y={96} width={23} height={14} rx={3} fill="#E9D9B4" />
    </>
  );
}
