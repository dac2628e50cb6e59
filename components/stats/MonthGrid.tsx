import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { useLocale } from "../../contexts/LocaleContext";
import type { TotalsByDate } from "../../domain/dailyTotals";
import { getMonthStart, listMonthWeeks } from "../../domain/stats/calendar";
import { parseLocalDate, type LocalDate } from "../../domain/time/localDate";
import { useColors } from "../../hooks/useColors";
import { useFormatters } from "../../hooks/useFormatters";
import { Text } from "../text/Text";

const DAY_HEIGHT = 34;
const DAY_RADIUS = DAY_HEIGHT / 2;
const MAX_FONT_SCALE = 1.2;

type MonthGridProps = { monthStart: LocalDate; totals: TotalsByDate; today: LocalDate };

/** A month in which consecutive days with a review join into one band. */
export function MonthGrid({ monthStart, totals, today }: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const colors = useColors();
  const { formatDate } = useFormatters();
  const weeks = listMonthWeeks(monthStart, locale);
  const isInMonth = (date: LocalDate): boolean => getMonthStart(date) === monthStart;
  const isMarked = (date: LocalDate | undefined): boolean =>
    date !== undefined && isInMonth(date) && totals.has(date);
  const markedDays = weeks
    .flat()
    .filter(isMarked)
    .map((date) => parseLocalDate(date).getDate());

  function renderDay(date: LocalDate, index: number, week: LocalDate[]): ReactElement {
    const textColor = isMarked(date) ? "onPrimary" : "foregroundMuted";
    return (
      <View
        key={date}
        style={[
          styles.cell,
          isMarked(date) && { backgroundColor: colors.primary },
          !isMarked(week[index - 1]) && styles.runStart,
          !isMarked(week[index + 1]) && styles.runEnd,
        ]}
      >
        {isInMonth(date) && (
          <>
            {date === today && (
              <View style={[styles.todayRing, { borderColor: colors[textColor] }]} />
            )}
            <Text variant="footnote" color={textColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {parseLocalDate(date).getDate()}
            </Text>
          </>
        )}
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={
        markedDays.length > 0
          ? t("stats.streak.markedDays", { days: markedDays.join(", ") })
          : t("stats.streak.emptyMonth")
      }
      style={styles.grid}
    >
      <View style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="foregroundMuted"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDate(date, { weekday: "narrow" })}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: Spacing.tiny },
  week: { flexDirection: "row" },
  weekday: { flex: 1 },
  cell: { flex: 1, height: DAY_HEIGHT, alignItems: "center", justifyContent: "center" },
  runStart: { borderTopLeftRadius: DAY_RADIUS, borderBottomLeftRadius: DAY_RADIUS },
  runEnd: { borderTopRightRadius: DAY_RADIUS, borderBottomRightRadius: DAY_RADIUS },
  todayRing: {
    position: "absolute",
    width: 28,
    height: 28,
    borderWidth: 1.5,
    borderRadius: DAY_RADIUS,
  },
});
