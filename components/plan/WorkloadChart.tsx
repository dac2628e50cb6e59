import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { Spacing } from "../../constants/Layout";
import { addDays, type LocalDate } from "../../domain/time/localDate";
import type { DailyWorkload } from "../../domain/workload";
import { useColors } from "../../hooks/useColors";
import { MONTH_AND_DAY, useFormatters } from "../../hooks/useFormatters";
import { ChartLegend } from "../chart/ChartLegend";
import { Text } from "../text/Text";

const CHART_HEIGHT = 96;

/** A stepped area, one unit wide per day and `peak` units high. */
function createAreaPath(values: number[], peak: number): string {
  return `M0 ${peak}${values.map((value) => `V${(peak - value).toFixed(1)}h1`).join("")}V${peak}z`;
}

export function WorkloadChart({
  workload,
  today,
}: {
  workload: DailyWorkload[];
  today: LocalDate;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormatters();
  const totals = workload.map((day) => day.newCount + day.reviewCount);
  const peak = Math.ceil(Math.max(1, ...totals));
  return (
    <View
      accessible
      role="img"
      aria-label={t("plan.chart.label", { count: peak })}
      style={styles.chart}
    >
      <ChartLegend
        items={[
          { color: "accent", label: t("plan.chart.newWords") },
          { color: "primary", label: t("plan.chart.reviews") },
        ]}
      />
      <View style={[styles.peakLine, { borderColor: colors.outline }]}>
        <Text variant="caption" color="foregroundMuted">
          {peak}
        </Text>
      </View>
      <Svg
        width="100%"
        height={CHART_HEIGHT}
        viewBox={`0 0 ${workload.length} ${peak}`}
        preserveAspectRatio="none"
      >
        <Path d={createAreaPath(totals, peak)} fill={colors.primary} fillOpacity={0.8} />
        <Path
          d={createAreaPath(
            workload.map((day) => day.newCount),
            peak
          )}
          fill={colors.accent}
        />
      </Svg>
      <View style={styles.axis}>
        <Text variant="footnote" color="foregroundMuted">
          {t("plan.chart.today")}
        </Text>
        <Text variant="footnote" color="foregroundMuted">
          {formatDate(addDays(today, workload.length), MONTH_AND_DAY)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: Spacing.tiny },
  peakLine: { borderBottomWidth: StyleSheet.hairlineWidth },
  axis: { flexDirection: "row", justifyContent: "space-between", marginTop: Spacing.tiny },
});
