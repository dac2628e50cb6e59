import type { ReactElement } from "react";

import { Stroke } from "../../Stroke";
import type { Mood } from "../types";
import { Mirrored } from "./Mirrored";

const LEFT_ARM_PATHS: Record<Mood, string> = {
  neutral: "M39 102q-6 5-6 13",
  happy: "M38 106q-12-2-19-12",
  sad: "M39 103q3 9 13 11",
};

export function Arms({ mood, color }: { mood: Mood; color: string }): ReactElement {
  return (
    <Mirrored>
      <Stroke d={LEFT_ARM_PATHS[mood]} color={color} width={11} />
    </Mirrored>
  );
}
