import type { ReactElement, ReactNode } from "react";
import { G } from "react-native-svg";

/** Renders `children` and their reflection across the vertical axis x = 60. */
export function Mirrored({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <G transform="translate(120 0) scale(-1 1)">{children}</G>
    </>
  );
}
