import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Opacity, type ColorName } from "../../constants/Colors";
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, Radius, Spacing } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { Text } from "../text/Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { background: "primary", label: "onPrimary" },
  /** On a card. */
  secondary: { background: "canvas", label: "foreground" },
  /** Directly on the screen's canvas. */
  surface: { background: "surface", label: "foreground" },
  plain: { background: null, label: "primary" },
} satisfies Record<string, { background: ColorName | null; label: ColorName }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: ReactNode;
  disabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  disabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, label: labelColor } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : styles.plain,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={colors[labelColor]} aria-hidden /> : icon}
      <Text
        variant={background ? "headline" : "subhead"}
        color={labelColor}
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: Spacing.small,
    paddingHorizontal: Spacing.screen,
    paddingVertical: Spacing.small,
    borderRadius: Radius.pill,
  },
  plain: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: Spacing.small },
  disabled: { opacity: Opacity.disabled },
  label: { flexShrink: 1 },
});
