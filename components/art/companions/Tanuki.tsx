import type { ReactElement } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";

import { GroundShadow } from "../GroundShadow";
import { Stroke } from "../Stroke";
import { resolvePalette } from "./palette";
import { Arms } from "./parts/Arms";
import { Cheeks } from "./parts/Cheeks";
import { Ears } from "./parts/Ears";
import { Eyes } from "./parts/Eyes";
import { Mirrored } from "./parts/Mirrored";
import { Mouth } from "./parts/Mouth";
import { Tear } from "./parts/Tear";
import type { CompanionProps } from "./types";

const COLORS = {
  body: "#9A7A58",
  head: "#A98862",
  belly: "#F3E7CE",
  marking: "#5A4433",
  leaf: "#68A05A",
  eye: "#FFFFFF",
  ink: "#221A12",
};

export function Tanuki({ mood, isLocked }: CompanionProps): ReactElement {
  const colors = resolvePalette(COLORS, isLocked);
  return (
    <>
      <GroundShadow radius={34} />
      <Ellipse
        cx={92}
        cy={118}
        rx={17}
        ry={11}
        fill={colors.marking}
        transform="rotate(-30 92 118)"
      />
      {mood === "happy" && <Arms mood={mood} color={colors.body} />}
      <Ellipse cx={60} cy={110} rx={29} ry={24} fill={colors.body} />
      <Ellipse cx={60} cy={114} rx={17} ry={16} fill={colors.belly} />
      <Ears mood={mood} pivot={[60, 68]} sadRotationDegrees={-16}>
        <Circle cx={32} cy={44} r={12} fill={colors.marking} />
      </Ears>
      <Ellipse cx={60} cy={68} rx={38} ry={30} fill={colors.head} />
      <Mirrored>
        <Ellipse
          cx={41}
          cy={71}
          rx={14}
          ry={11}
          fill={colors.marking}
          transform="rotate(-20 41 71)"
        />
      </Mirrored>
      <Ellipse cx={60} cy={82} rx={12} ry={10} fill={colors.belly} />
      {mood === "happy" ? (
        <Eyes mood={mood} x={43} y={69} color={colors.eye} />
      ) : (
        <Mirrored>
          <Circle cx={44} cy={69} r={4.5} fill={colors.eye} />
          <Circle cx={45} cy={69} r={2.8} fill={colors.ink} />
        </Mirrored>
      )}
      {mood === "sad" && (
        <>
          <Mirrored>
            <Path d="M38 70l11-5-4-3-7 2z" fill={colors.marking} />
            <Stroke d="M39 57q7 0 11-5" color={colors.ink} width={2.2} />
          </Mirrored>
          <Tear x={80} y={73} />
        </>
      )}
      <Cheeks mood={mood} x={35} y={78} />
      <Ellipse cx={60} cy={79} rx={4.5} ry={3.2} fill={colors.ink} />
      <Mouth mood={mood} y={83.5} color={colors.ink} />
      <Path
        d="M56 41q-2-18 20-19q0 18-20 19z"
        fill={colors.leaf}
        transform={`rotate(${mood === "sad" ? 42 : 0} 56 41)`}
      />
    </>
  );
}
