import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE } from "../../constants/Layout";
import { useServices } from "../../contexts/ServicesContext";
import type { TotalsByDate } from "../../domain/dailyTotals";
import { getMonthStart } from "../../domain/stats/calendar";
import { calculateBestStreak, calculateStreak } from "../../domain/streak";
import type { LocalDate } from "../../domain/time/localDate";
import { useFormatters } from "../../hooks/useFormatters";
import { IconButton } from "../button/IconButton";
import { Card } from "../card/Card";
import { Metrics } from "../card/Metrics";
import { Section } from "../card/Section";
import { Text } from "../text/Text";
import { MonthGrid } from "./MonthGrid";

const YEAR_AND_MONTH: Intl.DateTimeFormatOptions = { year: "numeric", month: "long" };

type StreakSectionProps = { totals: TotalsByDate; today: LocalDate };

export function StreakSection({ totals, today }: StreakSectionProps): ReactElement {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const { formatDate, formatNumber } = useFormatters();
  const [monthOffset, setMonthOffset] = useState(0);
  const reviewDates = [...totals.keys()];
  const monthStart = getMonthStart(today, monthOffset);

  function showMonth(offset: number): void {
    setMonthOffset(offset);
    screenReader.announceMessage(formatDate(getMonthStart(today, offset), YEAR_AND_MONTH));
  }
  return (
    <Section title={t("stats.streak.title")}>
      <Card>
        <Metrics
          metrics={[
            {
              value: formatNumber(calculateStreak(reviewDates, today)),
              label: t("stats.streak.current"),
            },
            {
              value: formatNumber(calculateBestStreak(reviewDates)),
              label: t("stats.streak.best"),
            },
          ]}
        />
        <View>
          <View style={styles.monthPicker}>
            <View style={styles.buttonSlot}>
              {reviewDates.some((date) => date < monthStart) && (
                <IconButton
                  icon="back"
                  label={t("stats.streak.previousMonth")}
                  onPress={() => showMonth(monthOffset - 1)}
                />
              )}
            </View>
            <Text isCentered maxFontSizeMultiplier={1.4} style={styles.month}>
              {formatDate(monthStart, YEAR_AND_MONTH)}
            </Text>
            <View style={styles.buttonSlot}>
              {monthOffset < 0 && (
                <IconButton
                  icon="forward"
                  label={t("stats.streak.nextMonth")}
                  onPress={() => showMonth(monthOffset + 1)}
                />
              )}
            </View>
          </View>
          <MonthGrid monthStart={monthStart} totals={totals} today={today} />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  monthPicker: { flexDirection: "row", alignItems: "center" },
  buttonSlot: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  month: { flex: 1 },
});
