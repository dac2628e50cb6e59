import type { ReactElement } from "react";

import { Stroke } from "../../Stroke";
import type { DetailProps } from "../types";

export function Grass({ palette }: DetailProps): ReactElement {
  return <Stroke d="M-3 0q0-3-3-5M0 0v-8M3 0q0-4 3-6" color={palette.plant} width={1.8} />;
}
