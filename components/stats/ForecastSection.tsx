import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FORECAST_DAY_COUNT, forecastReviews } from "../../domain/stats/forecast";
import { parseLocalDate, type LocalDate } from "../../domain/time/localDate";
import { MONTH_AND_DAY, useFormatters } from "../../hooks/useFormatters";
import { useProgress } from "../../hooks/useLearnerData";
import { useWordAvailability } from "../../hooks/useWordAvailability";
import { Card } from "../card/Card";
import { Section } from "../card/Section";
import { BarChart } from "../chart/BarChart";
import { Text } from "../text/Text";

export function ForecastSection({ today }: { today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const progress = useProgress();
  const isAvailable = useWordAvailability();
  const records = [...progress.values()].filter((record) => isAvailable(record.wordId));
  const days = forecastReviews(records, today);
  const hasReviews = days.some((day) => day.dueCount > 0);
  return (
    <Section
      title={t("stats.forecast.title", { days: FORECAST_DAY_COUNT })}
      note={hasReviews ? t("stats.forecast.note") : undefined}
    >
      <Card>
        {hasReviews ? (
          <BarChart
            bars={days.map(({ date, dueCount }) => ({
              value: dueCount,
              tick: String(parseLocalDate(date).getDate()),
              description: `${formatDate(date, MONTH_AND_DAY)}: ${formatNumber(dueCount)}`,
              opacity: date === today ? 1 : 0.55,
            }))}
          />
        ) : (
          <Text variant="subhead" color="foregroundMuted">
            {t("stats.forecast.empty")}
          </Text>
        )}
      </Card>
    </Section>
  );
}
