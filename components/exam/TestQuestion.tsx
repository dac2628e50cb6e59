import { selectionAsync } from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { useLearner } from "../../contexts/LearnerContext";
import type { JlptLevel } from "../../domain/content";
import type { AttemptItem } from "../../domain/exam/attempt";
import { saveResponse } from "../../storage/learner/mockTests";
import { Card } from "../card/Card";
import { AnswerOption } from "../question/AnswerOption";
import { Instruction } from "../question/QuestionPrompt";
import { ScrollContent } from "../screen/ScrollContent";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";
import { ItemText } from "./ItemText";
import { getJapaneseInstruction } from "./paperWording";

type TestQuestionProps = { item: AttemptItem; level: JlptLevel };

/** The prompt and the options scroll together, because each option can be a whole sentence. */
export function TestQuestion({ item, level }: TestQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useLearner();
  const { type, prompt, options, chosenIndex } = item;
  const instruction = t(`exam.instructions.${type}`);
  const hasSentenceOptions = options.some((option) => option.includes("。"));

  function chooseOption(optionIndex: number): void {
    void selectionAsync();
    saveResponse(store, { chosenIndex: optionIndex });
  }

  return (
    <ScrollContent contentContainerStyle={styles.content} alwaysBounceVertical={false}>
      <View style={styles.instructions}>
        <Instruction text={instruction} />
        <JapaneseText size={12} color="foregroundMuted" isCentered maxFontSizeMultiplier={1.4}>
          {getJapaneseInstruction(type, level)}
        </JapaneseText>
      </View>
      <View testID="question-prompt" style={styles.prompt}>
        <ItemText markup={prompt} size={type === "usage" ? 36 : 22} />
      </View>
      <Card role="radiogroup" aria-label={instruction} style={styles.options}>
        {options.map((option, optionIndex) => (
          <AnswerOption
            key={option}
            isJapanese
            state={optionIndex === chosenIndex ? "selected" : "idle"}
            isChecked={optionIndex === chosenIndex}
            leading={
              <Text
                variant="subhead"
                color="foregroundMuted"
                maxFontSizeMultiplier={1.4}
                style={styles.number}
              >
                {optionIndex + 1}
              </Text>
            }
            onPress={() => chooseOption(optionIndex)}
          >
            <ItemText markup={option} size={hasSentenceOptions ? 18 : 21} isInButton />
          </AnswerOption>
        ))}
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: Spacing.small, paddingBottom: 0 },
  instructions: { gap: 2 },
  prompt: { flexGrow: 1, flexDirection: "row", alignItems: "center", justifyContent: "center" },
  options: {
    gap: Spacing.small,
    marginHorizontal: -Spacing.small,
    paddingHorizontal: Spacing.medium,
    paddingVertical: Spacing.medium,
    borderRadius: Radius.sheet,
  },
  number: { minWidth: Spacing.large },
});
