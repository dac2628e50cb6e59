import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "../../constants/Colors";
import { Radius, Spacing } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";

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
  /** The text of a Japanese option. A screen reader takes the language from the button, not its children. */
  japaneseLabel?: string;
  children: ReactNode;
};

export function AnswerOption({
  state,
  onPress,
  isChecked,
  leading,
  japaneseLabel,
  children,
}: AnswerOptionProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { background, border, text } = OPTION_COLORS[state];
  const isMarked = state === "correct" || state === "incorrect";
  const label = isMarked ? undefined : japaneseLabel;
  return (
    <Touchable
      testID="answer-option"
      role={isChecked === undefined ? "button" : "radio"}
      aria-checked={isChecked}
      aria-label={label}
      accessibilityLanguage={label && "ja"}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.option, { backgroundColor: colors[background], borderColor: colors[border] }]}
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
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.small,
    paddingHorizontal: Spacing.screen,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: Radius.option,
  },
  content: { flex: 1 },
});
