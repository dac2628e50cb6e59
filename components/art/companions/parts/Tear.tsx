import type { ReactElement } from "react";
import { Path } from "react-native-svg";

export function Tear({ x, y }: { x: number; y: number }): ReactElement {
  return <Path d={`M${x} ${y}q4 5 4 8a4 4 0 0 1-8 0q0-3 4-8z`} fill="#7DBBE0" />;
}
