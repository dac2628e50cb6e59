import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TotalsByDate } from "../../domain/dailyTotals";
import { summarizeAccuracy } from "../../domain/stats/accuracy";
import { countDaysBetween, type LocalDate } from "../../domain/time/localDate";
import { MONTH_AND_DAY, useFormatters } from "../../hooks/useFormatters";
import { Card } from "../card/Card";
import { Metrics } from "../card/Metrics";
import { Section } from "../card/Section";
import { LineChart } from "../chart/LineChart";
import { ChipGroup } from "../form/ChipGroup";
import { Text } from "../text/Text";

const SHORT_PERIOD_DAYS = 7;
const LONG_PERIOD_DAYS = 30;
const FULL_SCALE = [0, 50, 100];
/** Used while no day is below it, so that the usual differences of a few points are visible. */
const UPPER_SCALE = [60, 80, 100] as const;

type AccuracySectionProps = { totals: TotalsByDate; today: LocalDate };

export function AccuracySection({ totals, today }: AccuracySectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const [dayCount, setDayCount] = useState(SHORT_PERIOD_DAYS);
  const { percent, answerCount, days } = summarizeAccuracy(totals, today, dayCount);
  const fitsUpperScale = days.every((day) => day.percent === null || day.percent >= UPPER_SCALE[0]);

  function getTick(date: LocalDate): string | undefined {
    if (dayCount === SHORT_PERIOD_DAYS) {
      return formatDate(date, { weekday: "narrow" });
    }
    const isWeekly = countDaysBetween(date, today) % SHORT_PERIOD_DAYS === 0;
    return isWeekly ? formatDate(date, { month: "numeric", day: "numeric" }) : undefined;
  }

  return (
    <Section title={t("study.summary.accuracy")}>
      <ChipGroup
        label={t("stats.accuracy.period")}
        chips={[SHORT_PERIOD_DAYS, LONG_PERIOD_DAYS].map((count) => ({
          label: t("common.duration.days", { count }),
          isSelected: count === dayCount,
          onPress: () => setDayCount(count),
        }))}
      />
      {percent === null ? (
        <Card>
          <Text variant="subhead" color="foregroundMuted">
            {t("stats.accuracy.empty")}
          </Text>
        </Card>
      ) : (
        <Card>
          <Metrics
            metrics={[
              { value: `${percent}%`, label: t("stats.accuracy.correct") },
              {
                value: formatNumber(answerCount),
                label: t("stats.accuracy.answers", { count: answerCount }),
              },
            ]}
          />
          <LineChart
            points={days.map((day) => ({ value: day.percent, tick: getTick(day.date) }))}
            gridLines={(fitsUpperScale ? UPPER_SCALE : FULL_SCALE).map((value) => ({
              value,
              label: `${value}%`,
            }))}
            description={days
              .filter((day) => day.percent !== null)
              .map((day) => `${formatDate(day.date, MONTH_AND_DAY)}: ${day.percent}%`)
              .join("; ")}
          />
        </Card>
      )}
    </Section>
  );
}
