import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";

import { Instances } from "../Instances";
import { Sparkles } from "../Sparkles";
import { Stroke } from "../Stroke";
import { SaplingStem } from "./SaplingStem";
import type { SpeciesDrawings } from "./types";

export const PERSIMMON_DRAWINGS: SpeciesDrawings = {
  sapling: Sapling,
  young: Young,
  grown: Grown,
  mature: Mature,
};

function Sapling(): ReactElement {
  return (
    <>
      <SaplingStem color="#5E8A4A" />
      <Path d="M60 110q-22 2-26-18q22-3 26 18z" fill="#8FBF6A" />
      <Path d="M61 99q2-22 26-21q-2 22-26 21z" fill="#A7CF7C" />
    </>
  );
}

function Young(): ReactElement {
  return (
    <>
      <Path d="M55 133l2-42h6l2 42z" fill="#84603D" />
      <Circle cx={44} cy={84} r={17} fill="#76AA5E" />
      <Circle cx={76} cy={84} r={17} fill="#76AA5E" />
      <Circle cx={60} cy={70} r={23} fill="#8FBF6A" />
      <Circle cx={53} cy={62} r={10} fill="#A7CF7C" />
    </>
  );
}

function Grown(): ReactElement {
  return (
    <>
      <Path d="M50 133q6-18 5-50h10q-1 32 5 50z" fill="#7A5A3A" />
      <Circle cx={32} cy={74} r={23} fill="#4F8A52" />
      <Circle cx={88} cy={74} r={23} fill="#4F8A52" />
      <Circle cx={60} cy={76} r={24} fill="#4F8A52" />
      <Circle cx={45} cy={52} r={25} fill="#68A05A" />
      <Circle cx={75} cy={50} r={26} fill="#68A05A" />
      <Circle cx={56} cy={37} r={18} fill="#86B868" />
      <Instances
        placements={[
          [34, 76],
          [80, 56],
          [68, 84],
        ]}
      >
        <Circle r={5} fill="#E8843C" />
        <Path d="M-3-4h6l-3 2.5z" fill="#4A5B2C" />
      </Instances>
    </>
  );
}

function Mature(): ReactElement {
  return (
    <>
      <Path d="M48 133q12-22 6-48q-3-22 4-52h7q-5 30 0 50q7 26 7 50z" fill="#6B4B30" />
      <Stroke d="M58 98L30 88M62 74l28-8" color="#6B4B30" width={5} />
      <G fill="#2F6848">
        <Path d="M4 88q0-14 14-15q6-12 20-6q16 0 16 21q-25 6-50 0z" />
        <Path d="M64 68q0-15 14-16q8-11 21-4q17 1 17 20q-26 6-52 0z" />
        <Path d="M22 42q0-16 16-18q6-18 24-17q17 0 22 16q14 3 13 19q-37 8-75 0z" />
      </G>
      <G fill="#4C8A5C">
        <Path d="M15 77q8-14 24-8q-10 1-24 8z" />
        <Path d="M76 55q9-12 24-5q-12 0-24 5z" />
        <Path d="M40 25q10-20 32-13q-18 1-32 13z" />
      </G>
      <Sparkles placements={[[102, 23.5]]} />
    </>
  );
}
