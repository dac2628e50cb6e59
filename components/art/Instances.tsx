import type { ReactElement, ReactNode } from "react";
import { G } from "react-native-svg";

export type Placement = readonly [x: number, y: number, scale?: number, rotationDegrees?: number];

type InstancesProps = { placements: readonly Placement[]; children: ReactNode };

/** Renders `children`, drawn around the origin, once per placement. */
export function Instances({ placements, children }: InstancesProps): ReactElement {
  return (
    <>
      {placements.map(([x, y, scale = 1, rotationDegrees = 0], index) => (
        <G
          key={index}
          transform={`translate(${x} ${y}) rotate(${rotationDegrees}) scale(${scale})`}
        >
          {children}
        </G>
      ))}
    </>
  );
}
