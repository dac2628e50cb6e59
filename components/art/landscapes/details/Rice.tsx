import type { ReactElement } from "react";

import { Stroke } from "../../Stroke";
import type { DetailProps } from "../types";

export function Rice({ palette }: DetailProps): ReactElement {
  return (
    <>
      <Stroke d="M-2 0q0-9-4-12M0 0q-1-13 3-17M2 0q1-7 4-9" color={palette.plant} width={1.2} />
      <Stroke
        d="M-7-12.5l-1 .1M-10.5-11l-.5 1M4-17.5h1M7.7-16.4l.6.8M9.5-13v.5M7-9l1 .2M10.3-7l.4 1"
        color={palette.plant}
        width={2.5}
      />
    </>
  );
}
