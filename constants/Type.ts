import type { TextStyle } from "react-native";

export const FontFamily = {
  serif: "Literata_400Regular",
  serifBold: "Literata_600SemiBold",
  japanese: "KleeOne_400Regular",
};

type TextStyleToken = Pick<TextStyle, "letterSpacing" | "textTransform"> & {
  fontSize: number;
  /** Leaves room for stacked Thai and Vietnamese marks. */
  lineHeight: number;
  isBold?: boolean;
  /** Text that is already large grows less with the system font scale. */
  maxScale?: number;
};

const variants = {
  display: { fontSize: 40, lineHeight: 54, isBold: true, maxScale: 1.3 },
  largeTitle: { fontSize: 28, lineHeight: 40, isBold: true, maxScale: 1.4 },
  screenTitle: { fontSize: 22, lineHeight: 32, isBold: true, maxScale: 1.4 },
  title: { fontSize: 22, lineHeight: 32, maxScale: 1.6 },
  headline: { fontSize: 17, lineHeight: 25, isBold: true },
  body: { fontSize: 17, lineHeight: 25 },
  subhead: { fontSize: 15, lineHeight: 22 },
  footnote: { fontSize: 13, lineHeight: 20 },
  caption: { fontSize: 11, lineHeight: 16 },
  sectionHeader: { fontSize: 12, lineHeight: 18, letterSpacing: 1, textTransform: "uppercase" },
} satisfies Record<string, TextStyleToken>;

export type TextVariant = keyof typeof variants;

export const Type: Record<TextVariant, TextStyleToken> = variants;
