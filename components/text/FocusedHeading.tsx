import { useEffect, useRef, type ReactElement } from "react";
import type { Text as NativeText } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { Text, type TextProps } from "./Text";

/** An effect can run before the native view is mounted, or while it is still animating in. */
const FOCUS_DELAY_MS = 350;

/** Takes the screen reader's focus on mount, for content that appears without a navigation. */
export function FocusedHeading(props: TextProps): ReactElement {
  const { screenReader } = useServices();
  const ref = useRef<NativeText>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (ref.current) {
        screenReader.focusElement(ref.current);
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [screenReader]);

  return <Text ref={ref} role="heading" {...props} />;
}
