import type { ReactElement } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";

import { GroundShadow } from "../GroundShadow";
import { Stroke } from "../Stroke";
import { resolvePalette } from "./palette";
import { Arms } from "./parts/Arms";
import { Cheeks } from "./parts/Cheeks";
import { Eyes } from "./parts/Eyes";
import { Mirrored } from "./parts/Mirrored";
import { Mouth } from "./parts/Mouth";
import type { CompanionProps } from "./types";

const COLORS = {
  body: "#AD9478",
  head: "#BCA58A",
  limb: "#967C60",
  belly: "#EADCC4",
  face: "#EFAE9A",
  nose: "#B5604F",
  fruit: "#EDC144",
  leaf: "#68A05A",
  ink: "#33291F",
};

export function Monkey({ mood, isLocked }: CompanionProps): ReactElement {
  const colors = resolvePalette(COLORS, isLocked);
  return (
    <>
      <GroundShadow radius={32} />
      <Stroke d="M82 126q22 4 22-10q0-7-7-6" color={colors.limb} width={6} />
      <Ellipse cx={60} cy={111} rx={26} ry={22} fill={colors.body} />
      <Ellipse cx={60} cy={115} rx={14} ry={14} fill={colors.belly} />
      <Arms mood={mood} color={colors.limb} />
      <Mirrored>
        <Ellipse cx={45} cy={130} rx={9} ry={5} fill={colors.limb} />
        <Circle cx={24} cy={68} r={11} fill={colors.body} />
        <Circle cx={23} cy={68} r={6} fill={colors.face} />
      </Mirrored>
      <Ellipse cx={60} cy={67} rx={35} ry={31} fill={colors.head} />
      <Path
        d="M60 55c-8-10-26-6-26 10q0 7 4 11c-2 12 10 18 22 18s24-6 22-18q4-4 4-11c0-16-18-20-26-10z"
        fill={colors.face}
      />
      <G transform={`rotate(${mood === "sad" ? 24 : 0} 60 70)`}>
        <Ellipse cx={60} cy={30} rx={10} ry={8.5} fill={colors.fruit} />
        <Path d="M60 23q2-9 12-7q-3 8-12 7z" fill={colors.leaf} />
      </G>
      <Eyes mood={mood} x={47} y={66} color={colors.ink} />
      <Cheeks mood={mood} x={44} y={77} />
      <Stroke d="M57.5 75l.5 1M62.5 75l-.5 1" color={colors.nose} width={2.4} />
      <Mouth mood={mood} y={81.5} color={colors.ink} neutralPath="M54 83q6 4 12 0" />
    </>
  );
}
