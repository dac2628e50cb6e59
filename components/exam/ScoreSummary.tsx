import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { Spacing } from "../../constants/Layout";
import { formatMinutesAndSeconds, SECOND_MS } from "../../domain/duration";
import type { Attempt } from "../../domain/exam/attempt";
import { getGoalScore, hasReachedGoal, isAnsweredCorrectly } from "../../domain/exam/scoring";
import type { MockTest } from "../../domain/learner";
import { openScoreCard } from "../../hooks/navigation";
import { useAppearance } from "../../hooks/useAppearance";
import { usePlan } from "../../hooks/useLearnerData";
import { CompanionArt } from "../art/CompanionArt";
import { Button } from "../button/Button";
import { Card } from "../card/Card";
import { Metrics } from "../card/Metrics";
import { ProgressRing } from "../progress/ProgressRing";
import { Text } from "../text/Text";

type ScoreSummaryProps = { attempt: Attempt; mockTest: MockTest };

/** The score against the goal, with the score card offer once the goal is reached. */
export function ScoreSummary({
  attempt: { items, status },
  mockTest,
}: ScoreSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { companionId } = useAppearance();
  const plan = usePlan();
  const { id, level, score, max, durationSec } = mockTest;
  const goalScore = getGoalScore(level, plan);
  const isGoalReached = hasReachedGoal(mockTest, plan);
  const correctCount = items.filter(isAnsweredCorrectly).length;
  return (
    <>
      <Animated.View entering={ZoomIn} style={styles.figures}>
        <CompanionArt
          companionId={companionId}
          mood={isGoalReached ? "happy" : "neutral"}
          width={108}
        />
        <ProgressRing
          ratio={score / max}
          size={132}
          text={String(score)}
          label={t("exam.scoreLabel")}
        />
      </Animated.View>
      <View>
        <Text variant="sectionHeader" color="foregroundMuted" isCentered>
          {t("exam.scoreLabel")}
        </Text>
        <Text role="heading" variant="largeTitle" isCentered>
          {isGoalReached
            ? t("exam.goalReached")
            : t("exam.result.pointsToGoal", { count: goalScore - score })}
        </Text>
        <Text color="foregroundMuted" isCentered>
          {t("exam.result.points", { score, max })}
        </Text>
        {status === "timedOut" && (
          <Text variant="footnote" color="accent" isCentered>
            {t("exam.result.timedOut")}
          </Text>
        )}
      </View>
      <Card>
        <Metrics
          metrics={[
            { value: String(goalScore), label: t("exam.result.goal") },
            {
              value: String(correctCount),
              label: t("exam.result.correct", { total: items.length }),
            },
            {
              value: formatMinutesAndSeconds(durationSec * SECOND_MS),
              label: t("exam.result.time"),
            },
          ]}
        />
        {isGoalReached && (
          <Button label={t("exam.result.createCard")} onPress={() => openScoreCard(id)} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: Spacing.large,
  },
});
