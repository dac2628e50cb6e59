import type { ReactElement } from "react";
import { Path, Svg } from "react-native-svg";

import type { ColorName } from "../../constants/Colors";
import { useColors } from "../../hooks/useColors";

/** Stroked paths in a 24 × 24 box. */
const PATHS = {
  close: "M6 6l12 12M18 6L6 18",
  check: "M5 12.5l4.5 4.5L19 7",
  back: "M14.5 5l-7 7 7 7",
  forward: "M9.5 5l7 7-7 7",
  down: "M6 9.5l6 6 6-6",
  external: "M6.5 17.5l11-11M8.5 6.5h9v9",
  speaker: "M4 9.5v5h3.5L12 18.5v-13L7.5 9.5zM15.5 9a4.2 4.2 0 010 6M18.2 6.5a8 8 0 010 11",
  microphone: "M9 6a3 3 0 016 0v5a3 3 0 01-6 0zM5.5 11a6.5 6.5 0 0013 0M12 17.5V21",
  globe: "M3 12a9 9 0 1018 0 9 9 0 10-18 0zM3 12h18M12 3c-5 5-5 13 0 18 5-5 5-13 0-18z",
  search: "M4 10.5a6.5 6.5 0 1013 0 6.5 6.5 0 10-13 0zM15.5 15.5L20 20",
  lock: "M6 11h12v9H6zM8.5 11V8a3.5 3.5 0 017 0v3",
  download: "M12 4v11M7.5 10.5L12 15l4.5-4.5M5 19.5h14",
  share: "M12 15V4M8 7.5L12 3.5l4 4M6 11.5V20h12v-8.5",
  flag: "M6 21V4M6 5h12l-3 4 3 4H6",
  clock: "M3 12a9 9 0 1018 0 9 9 0 10-18 0zM12 7v5l3.5 2",
  replay: "M5 12a7 7 0 102.2-5.1L4.5 9.5M4.5 5v4.5H9",
  grid: "M4 4h6.5v6.5H4zM13.5 4H20v6.5h-6.5zM4 13.5h6.5V20H4zM13.5 13.5H20V20h-6.5z",
  offline: "M7 18a4.5 4.5 0 01-.5-9M10 6.2A6 6 0 0118 11a3.6 3.6 0 012 6M7 18h10M4 4l16 16",
};

export type IconName = keyof typeof PATHS;

type IconProps = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 22, color = "foregroundMuted" }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
      <Path
        d={PATHS[name]}
        stroke={colors[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
