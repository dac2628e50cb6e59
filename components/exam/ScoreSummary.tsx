import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Attempt } from "../../domain/exam/attempt";
import { getGoalScore, hasReachedGoal, isAnsweredCorrectly } from "../../domain/exam/scoring";
import type { MockTest } from "../../domain/learner";
import { formatMinutesAndSeconds, SECOND_MS } from "../../domain/time/duration";
import { openScoreCard } from "../../hooks/navigation";
import { useAppearance } from "../../hooks/useAppearance";
import { usePlan } from "../../hooks/useLearnerData";
import { CompanionArt } from "../art/CompanionArt";
import { Button } from "../button/Button";
import { Card } from "../card/Card";
import { Metrics } from "../card/Metrics";
import { ResultHeader } from "../progress/ResultHeader";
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
      <ResultHeader
        art={
          <CompanionArt
            companionId={companionId}
            mood={isGoalReached ? "happy" : "neutral"}
            width={108}
          />
        }
        ring={{ ratio: score / max, text: String(score), label: t("exam.scoreLabel") }}
        caption={t("exam.scoreLabel")}
        title={
          isGoalReached
            ? t("exam.goalReached")
            : t("exam.result.pointsToGoal", { count: goalScore - score })
        }
        message={t("exam.result.points", { score, max })}
      >
        {status === "timedOut" && (
          <Text variant="footnote" color="accent" isCentered>
            {t("exam.result.timedOut")}
          </Text>
        )}
      </ResultHeader>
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
