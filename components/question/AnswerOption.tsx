import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "../../constants/Colors";
import { MIN_TOUCH_SIZE, Radius, Spacing } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";

const REGULAR_MIN_HEIGHT = 58;

type OptionState = "idle" | "selected" | "correct" | "incorrect";

export const OPTION_COLORS: Record<
  OptionState,
  { background: ColorName; border: ColorName; text: ColorName }
> = {
  idle: { background: "canvas", border: "canvas", text: "foreground" },
  selected: { background: "primaryContainer", border: "foreground", text: "foreground" },
  correct: { background: "primaryContainer", border: "primary", text: "primary" },
  incorrect: { background: "errorContainer", border: "error", text: "error" },
};

/** After grading, marks the correct option and a wrong choice. */
export function getGradedState(isCorrect: boolean, isChosen: boolean): OptionState {
  if (isCorrect) {
    return "correct";
  }
  return isChosen ? "incorrect" : "idle";
}

type AnswerOptionProps = {
  state: OptionState;
  /** Omitted once the question is answered. */
  onPress?: () => void;
  /** Makes the option a radio button, for a choice that can be changed. */
  isChecked?: boolean;
  leading?: ReactNode;
  /** A screen reader takes the language from the button, not from its children. */
  isJapanese?: boolean;
  children: ReactNode;
};

export function AnswerOption({
  state,
  onPress,
  isChecked,
  leading,
  isJapanese = false,
  children,
}: AnswerOptionProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { background, border, text } = OPTION_COLORS[state];
  const isMarked = state === "correct" || state === "incorrect";
  const minHeight = useIsShortScreen() ? MIN_TOUCH_SIZE : REGULAR_MIN_HEIGHT;
  return (
    <Touchable
      testID="answer-option"
      role={isChecked === undefined ? "button" : "radio"}
      aria-checked={isChecked}
      accessibilityLanguage={isJapanese && !isMarked ? "ja" : undefined}
      disabled={!onPress}
      onPress={onPress}
      style={[
        styles.option,
        { minHeight, backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      {leading}
      <View style={styles.content}>{children}</View>
      {isMarked && (
        // React Native would flatten this layout-only view, and drop its label with it.
        <View collapsable={false} role="img" aria-label={t(`study.${state}`)}>
          <Icon name={state === "correct" ? "check" : "close"} color={text} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.small,
    paddingHorizontal: Spacing.screen,
    paddingVertical: 4,
    borderWidth: 2,
    borderRadius: Radius.option,
  },
  content: { flex: 1 },
});
