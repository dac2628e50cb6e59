import type { ReactElement, ReactNode } from "react";

import type { ColorName } from "../../constants/Colors";
import type { QuestionOption } from "../../domain/question";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";
import { AnswerOption, getGradedState, OPTION_COLORS } from "./AnswerOption";

type OptionTextProps = { option: QuestionOption; color: ColorName; showsSource: boolean };

function OptionText({
  option: { text, isJapanese, source },
  color,
  showsSource,
}: OptionTextProps): ReactElement {
  if (isJapanese) {
    return (
      <>
        <JapaneseText color={color} maxFontSizeMultiplier={1.4}>
          {text}
        </JapaneseText>
        {showsSource && source && <Text variant="footnote">{source.meaning}</Text>}
      </>
    );
  }
  return (
    <>
      <Text color={color} maxFontSizeMultiplier={1.5}>
        {text}
      </Text>
      {showsSource && source && <JapaneseText size={15}>{source.spelling}</JapaneseText>}
    </>
  );
}

type AnswerOptionsProps = {
  options: QuestionOption[];
  isGraded?: boolean;
  chosenOption?: QuestionOption;
  renderLeading?: (optionIndex: number) => ReactNode;
  onChoose: (option: QuestionOption) => void;
};

export function AnswerOptions({
  options,
  isGraded = false,
  chosenOption,
  renderLeading,
  onChoose,
}: AnswerOptionsProps): ReactElement[] {
  return options.map((option, optionIndex) => {
    const state = isGraded ? getGradedState(option.isCorrect, option === chosenOption) : "idle";
    return (
      <AnswerOption
        key={option.text}
        state={state}
        leading={renderLeading?.(optionIndex)}
        onPress={isGraded ? undefined : () => onChoose(option)}
      >
        <OptionText
          option={option}
          color={OPTION_COLORS[state].text}
          showsSource={state === "incorrect"}
        />
      </AnswerOption>
    );
  });
}
