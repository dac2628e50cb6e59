import type { ComponentType, ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import type { HandShape } from "../../domain/games/rockPaperScissors";
import { IconFrame } from "./IconFrame";
import { Stroke } from "./Stroke";

const COLORS = { skin: "#F0BE92", thumb: "#F6D0AB", crease: "#CC8F62", cuff: "#4F8A52" };

const DRAWINGS: Record<HandShape, ComponentType> = { rock: Rock, paper: Paper, scissors: Scissors };

type HandArtProps = { shape: HandShape; size: number };

export function HandArt({ shape, size }: HandArtProps): ReactElement {
  const Drawing = DRAWINGS[shape];
  return (
    <IconFrame size={size}>
      <Path d="M12 23h25.5v6q0 7-5.5 10v3H18v-3q-6-3-6-10z" fill={COLORS.skin} />
      <Drawing />
      <Rect x={15.5} y={40.5} width={19} height={6.5} rx={2} fill={COLORS.cuff} />
    </IconFrame>
  );
}

function Rock(): ReactElement {
  return (
    <>
      <Stroke d="M15.2 17.5v8M21.6 15.5v10M28 16v10M34.3 18.5v8" color={COLORS.skin} width={6.6} />
      <Stroke d="M18.4 16.5v7M24.8 15.5v8M31.2 17.5v8q1 3 4 2" color={COLORS.crease} width={1} />
      <FoldedThumb />
    </>
  );
}

function Paper(): ReactElement {
  return (
    <>
      <Stroke
        d="M15.5 25L13 8.5M22 24l-.3-19.5M28 24l2.3-17.5M34.5 26l4.3-13.5"
        color={COLORS.skin}
        width={6}
      />
      <Stroke d="M16 34q-5-3-10-10" color={COLORS.skin} width={6.6} />
      <Stroke d="M17 28q5 2 5 7M23 26.5q5 1.5 9 0" color={COLORS.crease} width={1} />
    </>
  );
}

function Scissors(): ReactElement {
  return (
    <>
      <Stroke
        d="M15.5 25L11 7M22 24l3.5-19M28.3 20.5v6M34.3 22v5"
        color={COLORS.skin}
        width={6.4}
      />
      <Stroke d="M25 24v-3.5q.3-3 3-3.3M31.4 21v6q1 3 4 2" color={COLORS.crease} width={1} />
      <FoldedThumb />
    </>
  );
}

function FoldedThumb(): ReactElement {
  return (
    <>
      <Stroke d="M15 28.5l9 .5" color={COLORS.crease} width={7} />
      <Stroke d="M14.5 31q-3-4 1-4l8.5 1" color={COLORS.thumb} width={6.4} />
    </>
  );
}
