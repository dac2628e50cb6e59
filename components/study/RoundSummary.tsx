import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { RESULT_RING_SIZE, Spacing } from "../../constants/Layout";
import { isKanaItem, type StudyItem } from "../../domain/studyItem";
import type { ActivityKind, AnswerOutcome } from "../../domain/studySession";
import { Card } from "../card/Card";
import { Metrics } from "../card/Metrics";
import { ProgressRing } from "../progress/ProgressRing";
import { SummaryScreen } from "../screen/SummaryScreen";
import { FocusedHeading } from "../text/FocusedHeading";
import { Text } from "../text/Text";
import { OutcomeList } from "./OutcomeList";

type RoundSummaryProps = {
  kind: ActivityKind;
  outcomes: AnswerOutcome[];
  words: StudyItem[];
  actions: ReactNode;
  /** Shown between the figures and the word lists. */
  children?: ReactNode;
};

export function RoundSummary({
  kind,
  outcomes,
  words,
  actions,
  children,
}: RoundSummaryProps): ReactElement {
  const { t } = useTranslation();
  const correctOutcomes = outcomes.filter((outcome) => outcome.isCorrect);
  const raisedCount = outcomes.filter(({ stage, previousStage }) => stage > previousStage).length;
  const loweredCount = outcomes.filter(({ stage, previousStage }) => stage < previousStage).length;
  const stageMetrics = outcomes.every(({ previousStage }) => previousStage === 0)
    ? [{ value: String(outcomes.length), label: t("study.summary.introduced") }]
    : [
        { value: String(raisedCount), label: t("study.summary.raised") },
        { value: String(loweredCount), label: t("study.summary.lowered") },
      ];
  const titleKey = kind === "lesson" && words.some(isKanaItem) ? "kanaLesson" : kind;
  return (
    <SummaryScreen actions={actions}>
      <View style={styles.heading}>
        <Animated.View entering={ZoomIn}>
          <ProgressRing
            ratio={correctOutcomes.length / outcomes.length}
            size={RESULT_RING_SIZE}
            label={t("study.summary.accuracy")}
          />
        </Animated.View>
        <FocusedHeading variant="largeTitle" isCentered style={styles.title}>
          {t(`study.summary.titles.${titleKey}`)}
        </FocusedHeading>
        <Text color="foregroundMuted" isCentered>
          {t("study.summary.score", {
            correctCount: correctOutcomes.length,
            totalCount: outcomes.length,
          })}
        </Text>
      </View>
      {kind !== "verification" && (
        <Card>
          <Metrics
            metrics={[
              { value: `+${correctOutcomes.length}`, label: t("study.summary.fruit") },
              ...stageMetrics,
            ]}
          />
        </Card>
      )}
      {children}
      <OutcomeList
        title={t("study.summary.missed")}
        outcomes={outcomes.filter((outcome) => !outcome.isCorrect)}
        words={words}
      />
      <OutcomeList title={t("study.summary.remembered")} outcomes={correctOutcomes} words={words} />
    </SummaryScreen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center" },
  title: { marginTop: Spacing.large },
});
