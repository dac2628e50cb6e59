import type { ReactElement, Ref } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import type { ColorName } from "../../constants/Colors";
import { FontFamily, Type, type TextVariant } from "../../constants/Type";
import { useLocale } from "../../contexts/LocaleContext";
import type { Locale } from "../../domain/locale";
import { useColors } from "../../hooks/useColors";

/** Literata covers these. Chinese, Korean and Thai use the system font. */
const SERIF_LOCALES: Locale[] = ["en", "vi", "id"];
const DEFAULT_MAX_SCALE = 2;

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  ref?: Ref<NativeText>;
};

export function useTextStyle(variant: TextVariant): TextStyle {
  const { locale } = useLocale();
  const { fontSize, lineHeight, isBold, letterSpacing, textTransform } = Type[variant];
  return SERIF_LOCALES.includes(locale)
    ? {
        fontSize,
        lineHeight,
        letterSpacing,
        textTransform,
        fontFamily: isBold ? FontFamily.serifBold : FontFamily.serif,
      }
    : { fontSize, lineHeight, fontWeight: isBold ? "600" : "400" };
}

/** Text in the interface locale. Japanese goes in JapaneseText. */
export function Text({
  variant = "body",
  color = "foreground",
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const textStyle = useTextStyle(variant);
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={Type[variant].maxScale ?? DEFAULT_MAX_SCALE}
      style={[
        textStyle,
        { color: colors[color], textAlign: isCentered ? "center" : undefined },
        style,
      ]}
      {...props}
    />
  );
}
