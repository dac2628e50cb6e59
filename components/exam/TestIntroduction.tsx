import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { useLearner } from "../../contexts/LearnerContext";
import { useServices } from "../../contexts/ServicesContext";
import type { JlptLevel } from "../../domain/content";
import { isScored, MAX_ABSENCE_MINUTES, TEST_DURATION_MINUTES } from "../../domain/exam/attempt";
import { InsufficientItemsError } from "../../domain/exam/generation";
import { getGoalScore } from "../../domain/exam/scoring";
import { listItemCounts, TEST_ITEM_COUNT } from "../../domain/exam/testItem";
import { MAX_SCORE } from "../../domain/plan";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { usePlan } from "../../hooks/useLearnerData";
import { useTestGeneration } from "../../hooks/useMockTests";
import { useSnapshot } from "../../hooks/useSnapshot";
import { startAttempt } from "../../storage/learner/mockTests";
import { Button } from "../button/Button";
import { Card } from "../card/Card";
import { Metrics } from "../card/Metrics";
import { Section } from "../card/Section";
import { ErrorText } from "../form/ErrorText";
import { ListGroup } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";
import { ScreenFooter } from "../screen/ScreenFooter";
import { ScrollContent } from "../screen/ScrollContent";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";
import { JAPANESE_TYPE_NAMES } from "./paperWording";

/** The rules and item types of a test at a cached `level`, and the button that starts it. */
export function TestIntroduction({ level }: { level: JlptLevel }): ReactElement {
  const { t } = useTranslation();
  const { store } = useLearner();
  const { createId } = useServices();
  const lastAttempt = useSnapshot(store.attempt);
  const goalScore = getGoalScore(level, usePlan());
  const generation = useTestGeneration();
  const errorMessage = useErrorMessage(generation.error);
  const lacksItems = generation.error instanceof InsufficientItemsError;

  function startTest(): void {
    generation.mutate(level, {
      onSuccess: (items) => startAttempt(store, createId(), level, items),
    });
  }

  return (
    <>
      <ScrollContent>
        <Card>
          <Metrics
            metrics={[
              { value: String(TEST_ITEM_COUNT), label: t("exam.introduction.questions") },
              { value: String(TEST_DURATION_MINUTES), label: t("exam.introduction.minutes") },
              { value: String(goalScore), label: t("exam.introduction.goal", { max: MAX_SCORE }) },
            ]}
          />
          <Text variant="footnote" color="foregroundMuted">
            {t("exam.introduction.rules", { minutes: MAX_ABSENCE_MINUTES })}
          </Text>
        </Card>
        {lastAttempt && isScored(lastAttempt) && (
          <ListGroup>
            <ListRow
              label={t("exam.introduction.lastResult")}
              value={lastAttempt.level}
              onPress={() => router.navigate("/mock-test/result")}
            />
          </ListGroup>
        )}
        <Section title={t("exam.questionTypes")} note={t("exam.scoreNote")}>
          <ListGroup>
            {listItemCounts(level).map(({ type, count }) => (
              <View key={type} style={styles.row}>
                <View style={styles.names}>
                  <Text>{t(`exam.types.${type}`)}</Text>
                  <JapaneseText size={14} color="foregroundMuted">
                    {JAPANESE_TYPE_NAMES[type]}
                  </JapaneseText>
                </View>
                <Text color="foregroundMuted">{count}</Text>
              </View>
            ))}
          </ListGroup>
        </Section>
      </ScrollContent>
      <ScreenFooter>
        <ErrorText
          isCentered
          message={lacksItems ? t("exam.introduction.tooFewItems", { level }) : errorMessage}
        />
        <Button
          label={t("exam.introduction.start", { level })}
          isBusy={generation.isPending}
          onPress={startTest}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.medium,
    paddingVertical: Spacing.medium,
  },
  names: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: Spacing.small,
  },
});
