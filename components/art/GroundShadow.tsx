import type { ReactElement } from "react";
import { Ellipse } from "react-native-svg";

export function GroundShadow({ radius }: { radius: number }): ReactElement {
  return <Ellipse cx={60} cy={133} rx={radius} ry={5} fill="#2B3A22" opacity={0.16} />;
}
