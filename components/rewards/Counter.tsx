import { router, type Href } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { MIN_TOUCH_SIZE, Radius, Spacing } from "../../constants/Layout";
import { useIncreaseProgress } from "../../hooks/useAnimationProgress";
import { useColors } from "../../hooks/useColors";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

export const COUNTER_MAX_FONT_SCALE = 1.3;
const PULSE_DURATION_MS = 500;

export type CounterContent = {
  art: ReactNode;
  /** Null shows a check mark. */
  text: string | null;
  label: string;
  href: Href;
  /** The counter pulses when this increases. */
  value?: number;
  isHighlighted?: boolean;
};

type CounterProps = CounterContent & { isStacked: boolean };

export function Counter({
  art,
  text,
  label,
  href,
  value = 0,
  isHighlighted = false,
  isStacked,
}: CounterProps): ReactElement {
  const colors = useColors();
  const progress = useIncreaseProgress(value, PULSE_DURATION_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.5, 1], [1, 1.14, 1]) }],
  }));
  return (
    <Touchable aria-label={label} onPress={() => router.navigate(href)} style={styles.target}>
      <Animated.View
        style={[
          isStacked ? styles.stacked : styles.inline,
          { backgroundColor: isHighlighted ? colors.primary : colors.surface },
          pulseStyle,
        ]}
      >
        {art}
        {text === null ? (
          <Icon name="check" size={16} color="primary" />
        ) : (
          <Text
            variant={isStacked ? "caption" : "subhead"}
            color={isHighlighted ? "onPrimary" : "foreground"}
            maxFontSizeMultiplier={COUNTER_MAX_FONT_SCALE}
          >
            {text}
          </Text>
        )}
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  inline: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.tiny,
    paddingLeft: Spacing.small,
    paddingRight: 10,
    borderRadius: Radius.pill,
  },
  stacked: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    paddingTop: 2,
    borderRadius: Radius.card,
  },
});
