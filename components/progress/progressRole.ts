import type { ViewProps } from "react-native";

/** Returns the props that expose a view to screen readers as a progress bar. */
export function getProgressRoleProps(label: string, percent: number): ViewProps {
  return {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": percent,
  };
}
