import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MAX_STAGE } from "../../domain/scheduling";
import { countWordsByStage } from "../../domain/stats/wordCounts";
import { useProgress } from "../../hooks/useLearnerData";
import { BarChart } from "../chart/BarChart";
import { Text } from "../text/Text";

const BASE_OPACITY = 0.25;

export function StageChart(): ReactElement {
  const { t } = useTranslation();
  const stageCounts = countWordsByStage(useProgress());
  if (stageCounts.every(({ wordCount }) => wordCount === 0)) {
    return (
      <Text variant="subhead" color="foregroundMuted">
        {t("stats.stages.empty")}
      </Text>
    );
  }
  return (
    <BarChart
      bars={stageCounts.map(({ stage, wordCount }) => ({
        value: wordCount,
        tick: String(stage),
        description: t("stats.stages.bar", { stage, count: wordCount }),
        opacity: BASE_OPACITY + ((1 - BASE_OPACITY) * stage) / MAX_STAGE,
      }))}
    />
  );
}
