import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import type { Word } from "../../domain/content";
import type { AttemptItem } from "../../domain/exam/attempt";
import { isAnsweredCorrectly } from "../../domain/exam/scoring";
import { Card } from "../card/Card";
import { Icon } from "../icon/Icon";
import { AnswerOption, getGradedState } from "../question/AnswerOption";
import { Text } from "../text/Text";
import { WordRow } from "../word/WordRow";
import { ItemText } from "./ItemText";

type GradedItemProps = { item: AttemptItem; number: number; word: Word | undefined };

/** An item with its correct option, the learner's wrong choice if any, and the tested word. */
export function GradedItem({ item, number, word }: GradedItemProps): ReactElement {
  const { t } = useTranslation();
  const { type, prompt, options, answerIndex, chosenIndex, points } = item;
  const isCorrect = isAnsweredCorrectly(item);
  const missLabel = t(chosenIndex === null ? "exam.overview.unanswered" : "study.incorrect");
  return (
    <Card testID="graded-item" style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="footnote" color="foregroundMuted">
          {`${number} · ${t(`exam.types.${type}`)}`}
        </Text>
        <Text variant="footnote" color={isCorrect ? "primary" : "error"}>
          {isCorrect ? t("exam.result.earnedPoints", { points }) : missLabel}
        </Text>
      </View>
      <ItemText markup={prompt} size={19} />
      {options.map((option, optionIndex) => {
        const state = getGradedState(optionIndex === answerIndex, optionIndex === chosenIndex);
        return (
          state !== "idle" && (
            <AnswerOption key={option} state={state}>
              <ItemText markup={option} size={18} isInButton />
            </AnswerOption>
          )
        );
      })}
      {word && <WordRow word={word} trailing={<Icon name="forward" size={18} />} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.small, paddingHorizontal: Spacing.large, paddingVertical: Spacing.medium },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: Spacing.small,
  },
});
