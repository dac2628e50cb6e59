import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isRequiredActivity, selectNextActivity } from "../../domain/dailyWork";
import type { Plan } from "../../domain/learner";
import { isFinalWeek, REVIEW_BUFFER_DAYS } from "../../domain/plan";
import { getDailyStudyHref } from "../../hooks/navigation";
import { useDailyWork } from "../../hooks/useDailyWork";
import { usePersonalForestWordIds } from "../../hooks/useLearnerData";
import { listDiagnosisPackIds } from "../../storage/content/packs";
import { Button } from "../button/Button";
import { Card } from "../card/Card";
import { ContentGate } from "../status/ContentGate";
import { Text } from "../text/Text";
import { AbsenceNotice } from "./AbsenceNotice";
import { ForestView } from "./ForestView";
import { TodayCard } from "./TodayCard";

function NextGoalCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="subhead">{t("forest.today.afterExam")}</Text>
      <Button
        variant="secondary"
        label={t("forest.today.nextGoal")}
        onPress={() => router.navigate("/level")}
      />
    </Card>
  );
}

function DailyPlan({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const level = plan.targetLevel;
  const work = useDailyWork();
  const { daysToExam, beyondPlanCount } = work.pace;
  const activity = selectNextActivity(work);

  function getCountdown(): string {
    if (daysToExam === null || daysToExam < 0) {
      return level;
    }
    return daysToExam === 0
      ? t("forest.today.examDay", { level })
      : t("forest.today.countdown", { level, count: daysToExam });
  }

  return (
    <>
      <TodayCard
        newCount={work.newWordIds.length}
        reviewCount={work.reviewWordIds.length}
        completedCount={work.completedCount}
        detail={getCountdown()}
        action={
          activity && {
            label: isRequiredActivity(activity)
              ? t("forest.today.start")
              : t(`forest.today.parts.${activity.part}`),
            onPress: () => router.navigate(getDailyStudyHref(activity)),
          }
        }
      >
        {isFinalWeek(work.pace) && (
          <Text variant="footnote" color="foregroundMuted">
            {t("plan.bufferNote", { days: REVIEW_BUFFER_DAYS })}
          </Text>
        )}
        {beyondPlanCount > 0 && daysToExam !== null && daysToExam > 0 && (
          <Text variant="footnote" color="accent">
            {t("plan.beyondPlan", { count: beyondPlanCount })}
          </Text>
        )}
      </TodayCard>
      <AbsenceNotice plan={plan} work={work} />
      {daysToExam !== null && daysToExam < 0 && <NextGoalCard />}
    </>
  );
}

export function PersonalForest({ plan }: { plan: Plan }): ReactElement {
  const wordIds = usePersonalForestWordIds();
  return (
    <ForestView forestId="personal" wordIds={wordIds}>
      <ContentGate packIds={listDiagnosisPackIds(plan.targetLevel)} Frame={Card}>
        <DailyPlan plan={plan} />
      </ContentGate>
    </ForestView>
  );
}
