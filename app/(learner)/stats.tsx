import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../components/card/Card";
import { Section } from "../../components/card/Section";
import { ScrollContent } from "../../components/screen/ScrollContent";
import { StackScreen } from "../../components/screen/StackScreen";
import { AccuracySection } from "../../components/stats/AccuracySection";
import { ForecastSection } from "../../components/stats/ForecastSection";
import { LevelSection } from "../../components/stats/LevelSection";
import { StageChart } from "../../components/stats/StageChart";
import { StreakSection } from "../../components/stats/StreakSection";
import { QueryStatus } from "../../components/status/QueryStatus";
import { toLocalDate } from "../../domain/time/localDate";
import { useContentIndex } from "../../hooks/useContentQuery";
import { useDailyTotals } from "../../hooks/useLearnerData";
import { useNow } from "../../hooks/useNow";

export default function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const index = useContentIndex();
  const totals = useDailyTotals();
  const today = toLocalDate(useNow());
  return (
    <StackScreen title={t("stats.title")}>
      {index.data ? (
        <ScrollContent>
          <StreakSection totals={totals} today={today} />
          <AccuracySection totals={totals} today={today} />
          <ForecastSection today={today} />
          <Section title={t("stats.stages.title")}>
            <Card>
              <StageChart />
            </Card>
          </Section>
          <LevelSection />
        </ScrollContent>
      ) : (
        <QueryStatus query={index} />
      )}
    </StackScreen>
  );
}
