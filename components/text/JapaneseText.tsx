import type { ReactElement } from "react";
import { Text as NativeText } from "react-native";

import { FontFamily } from "../../constants/Type";
import { clamp } from "../../domain/math";
import { useColors } from "../../hooks/useColors";
import type { TextProps } from "./Text";

/** The system font scale enlarges text up to this size and no further. */
const MAX_SCALED_SIZE = 40;

type JapaneseTextProps = Omit<TextProps, "variant"> & { size?: number };

/** Always in the Japanese font, so that a Chinese interface never shows Chinese glyph shapes. */
export function JapaneseText({
  size = 22,
  color = "foreground",
  isCentered,
  style,
  ...props
}: JapaneseTextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      accessibilityLanguage="ja"
      maxFontSizeMultiplier={clamp(MAX_SCALED_SIZE / size, 1, 2)}
      style={[
        {
          fontFamily: FontFamily.japanese,
          fontSize: size,
          lineHeight: Math.round(size * 1.4),
          color: colors[color],
          textAlign: isCentered ? "center" : undefined,
        },
        style,
      ]}
      {...props}
    />
  );
}
