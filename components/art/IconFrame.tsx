import type { ReactElement, ReactNode } from "react";
import { Svg } from "react-native-svg";

type IconFrameProps = { size: number; children: ReactNode };

/** The 48 × 48 view box of square drawings. */
export function IconFrame({ size, children }: IconFrameProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      {children}
    </Svg>
  );
}
