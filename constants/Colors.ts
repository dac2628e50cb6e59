const light = {
  canvas: "#EBE8DA",
  surface: "#F6F4EA",
  outline: "#CFC8AF",
  foreground: "#33372B",
  foregroundMuted: "#625F4A",
  primary: "#3D6B48",
  primaryContainer: "#E3E8D9",
  onPrimary: "#FFFFFF",
  accent: "#A24E2B",
  error: "#B0354E",
  errorContainer: "#F3E4DE",
  /** The count of due words on a tree. */
  badge: "#2D6C96",
  onBadge: "#FFFFFF",
  tile: "#F0E4C6",
  tileEdge: "#D3C196",
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  canvas: "#151912",
  surface: "#22281D",
  outline: "#3F4733",
  foreground: "#ECE8D8",
  foregroundMuted: "#AEAB90",
  primary: "#8CC096",
  primaryContainer: "#2B3A29",
  onPrimary: "#151912",
  accent: "#E49A6E",
  error: "#EC8296",
  errorContainer: "#3A2A28",
  badge: "#2D6C96",
  onBadge: "#FFFFFF",
  tile: "#413D2A",
  tileEdge: "#2B2819",
};

export const Colors = { light, dark };

export const Opacity = { pressed: 0.65, disabled: 0.45 };
