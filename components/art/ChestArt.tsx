import type { ReactElement } from "react";
import { Circle, Ellipse, Path, Rect } from "react-native-svg";

import { IconFrame } from "./IconFrame";
import { Instances } from "./Instances";
import { Sparkles } from "./Sparkles";
import { Stroke } from "./Stroke";

const COLORS = {
  wood: "#9A6538",
  lid: "#B27A45",
  grain: "#84532C",
  interior: "#5A381E",
  metal: "#E3B341",
  metalShade: "#C9952F",
};

type ChestArtProps = {
  size: number;
  isOpen?: boolean;
  /** Draws only this part of an empty chest, so that the two can be animated separately. */
  part?: "lid" | "base";
};

export function ChestArt({ size, isOpen = false, part }: ChestArtProps): ReactElement {
  return (
    <IconFrame size={size}>
      {part !== "base" && (isOpen ? <OpenLid /> : <ClosedLid />)}
      {isOpen && !part && <Contents />}
      {part !== "lid" && <Base isOpen={isOpen} />}
    </IconFrame>
  );
}

function Base({ isOpen }: { isOpen: boolean }): ReactElement {
  return (
    <>
      <Ellipse cx={24} cy={43} rx={22} ry={2} fill="#2B3A22" opacity={0.16} />
      <Path d="M5 24h38v16q0 3-3 3H8q-3 0-3-3z" fill={COLORS.wood} />
      <Path d="M5 32h38v.7H5zM5 37.4h38v.7H5z" fill={COLORS.grain} />
      <Path d="M9.5 24h4.5v19H9.5zM34 24h4.5v19H34z" fill={COLORS.metalShade} />
      <Instances
        placements={[
          [11.75, 31],
          [11.75, 39],
          [36.25, 31],
          [36.25, 39],
        ]}
      >
        <Circle r={0.8} fill={COLORS.grain} />
      </Instances>
      <Rect x={4} y={23.5} width={40} height={3.5} rx={1.4} fill="#6B4325" />
      <Rect
        x={19}
        y={isOpen ? 23.5 : 20.5}
        width={10}
        height={isOpen ? 9 : 12}
        rx={2.6}
        fill={COLORS.metal}
      />
      <Path d="M23.2 27.4a1.7 1.7 0 1 1 1.6 0l.5 2.8h-2.6z" fill={COLORS.interior} />
    </>
  );
}

function ClosedLid(): ReactElement {
  return (
    <>
      <Path d="M5 24v-6Q5 8 15 8h18q10 0 10 10v6z" fill={COLORS.lid} />
      <Path d="M5 17.5h38v.7H5z" fill={COLORS.wood} />
      <Stroke d="M20 11.5h8" color="#CB9760" width={1.4} />
      <Path
        d="M9.5 24v-6q0-8 4-10.3H18Q14 10 14 18v6zM38.5 24v-6q0-8-4-10.3H30Q34 10 34 18v6z"
        fill={COLORS.metal}
      />
    </>
  );
}

function OpenLid(): ReactElement {
  return (
    <>
      <Path d="M8 24L5 10q-1-5 5-5h28q6 0 5 5l-3 14z" fill={COLORS.lid} />
      <Path d="M9.5 5H14v4H9.5zM34 5h4.5v4H34zM21 3.5h6V8h-6z" fill={COLORS.metal} />
      <Path d="M10.5 24L8 10.5q-.3-2 2-2h28q2.3 0 2 2L37.5 24z" fill={COLORS.interior} />
      <Path d="M7 24q1-5 6-4q3-5 7-3q4-4 8 0q5-2 7 3q5-1 6 4z" fill="#F3D173" />
    </>
  );
}

function Contents(): ReactElement {
  return (
    <>
      <Path d="M25 10l5 6-2 8h-8l-1-8z" fill="#4FA598" />
      <Path d="M25 10l-1 14h-4l-1-8z" fill="#B5E5D4" />
      <Instances
        placements={[
          [15, 21.5, 1, -15],
          [33, 22, 1, 18],
        ]}
      >
        <Circle r={4} fill="#E8843C" />
        <Path d="M-2.6-4h5.2L0-1.6z" fill="#4A5B2C" />
      </Instances>
      <Sparkles
        placements={[
          [14, 13, 0.25],
          [34, 13.5, 0.3],
          [2.8, 19, 0.26],
          [45.4, 18, 0.24],
        ]}
      />
    </>
  );
}
