import type { ReactElement } from "react";

import { Stroke } from "../../Stroke";
import type { DetailProps } from "../types";

export function Reeds({ palette }: DetailProps): ReactElement {
  return (
    <>
      <Stroke
        d="M-1 0l-1-19M2 0l3-15M-3 0q-1-6-5-9M4 0q2-4 6-6"
        color={palette.plant}
        width={1.4}
      />
      <Stroke d="M-1.6-11.5l-.2-4.5M3.7-8.5l.7-3.5" color="#84603D" width={3.2} />
    </>
  );
}
