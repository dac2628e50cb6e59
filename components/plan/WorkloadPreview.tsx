import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { REVIEW_BUFFER_DAYS, type Pace } from "../../domain/plan";
import { toLocalDate } from "../../domain/time/localDate";
import { calculateMeanReviewCount, estimateMinutes, estimateWorkload } from "../../domain/workload";
import { useProgress } from "../../hooks/useLearnerData";
import { Card } from "../card/Card";
import { Metrics } from "../card/Metrics";
import { Section } from "../card/Section";
import { Text } from "../text/Text";
import { WorkloadChart } from "./WorkloadChart";

type WorkloadPreviewProps = { pace: Pace; unstartedCount: number; now: number };

export function WorkloadPreview({ pace, unstartedCount, now }: WorkloadPreviewProps): ReactElement {
  const { t } = useTranslation();
  const progress = useProgress();
  const workload = estimateWorkload({
    pace,
    unstartedCount,
    startedWords: [...progress.values()],
    now,
  });
  const reviewCount = calculateMeanReviewCount(workload);
  return (
    <Section
      title={t("plan.workload")}
      note={
        pace.daysToExam === null ? undefined : t("plan.bufferNote", { days: REVIEW_BUFFER_DAYS })
      }
    >
      <Card>
        <Metrics
          metrics={[
            { value: String(pace.newPerDay), label: t("plan.newPerDay") },
            { value: String(reviewCount), label: t("plan.reviewsPerDay") },
            {
              value: String(estimateMinutes({ newCount: pace.newPerDay, reviewCount })),
              label: t("plan.minutesPerDay"),
            },
          ]}
        />
        {workload.length > 0 && <WorkloadChart workload={workload} today={toLocalDate(now)} />}
        {pace.beyondPlanCount > 0 && (
          <View>
            <Text variant="headline" color="accent">
              {t("plan.beyondPlan", { count: pace.beyondPlanCount })}
            </Text>
            <Text variant="footnote" color="foregroundMuted">
              {t("plan.beyondPlanNote")}
            </Text>
          </View>
        )}
      </Card>
    </Section>
  );
}
