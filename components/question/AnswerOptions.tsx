import type { ReactElement, ReactNode } from "react";

import type { ColorName } from "../../constants/Colors";
import { splitMorae } from "../../domain/beginner/kana";
import type { QuestionOption } from "../../domain/questions/question";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";
import { AnswerOption, getGradedState, OPTION_COLORS } from "./AnswerOption";

/** Large enough to tell ば from ぱ. */
const SINGLE_KANA_SIZE = 30;

type OptionTextProps = {
  option: QuestionOption;
  color: ColorName;
  japaneseSize?: number;
  showsSource: boolean;
};

function OptionText({
  option: { text, isJapanese, source },
  color,
  japaneseSize,
  showsSource,
}: OptionTextProps): ReactElement {
  if (isJapanese) {
    return (
      <>
        <JapaneseText size={japaneseSize} color={color} maxFontSizeMultiplier={1.4}>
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
  const hasSingleKana = options.every(({ text }) => splitMorae(text)[0] === text);
  return options.map((option, optionIndex) => {
    const state = isGraded ? getGradedState(option.isCorrect, option === chosenOption) : "idle";
    return (
      <AnswerOption
        key={option.text}
        state={state}
        isJapanese={option.isJapanese}
        leading={renderLeading?.(optionIndex)}
        onPress={isGraded ? undefined : () => onChoose(option)}
      >
        <OptionText
          option={option}
          color={OPTION_COLORS[state].text}
          japaneseSize={hasSingleKana ? SINGLE_KANA_SIZE : undefined}
          showsSource={state === "incorrect"}
        />
      </AnswerOption>
    );
  });
}
