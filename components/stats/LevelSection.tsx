import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { JLPT_LEVELS, type JlptLevel } from "../../domain/content";
import { MIN_KNOWN_STAGE, type LevelCounts } from "../../domain/stats/wordCounts";
import { useColors } from "../../hooks/useColors";
import { useFormatters } from "../../hooks/useFormatters";
import { useLevelCounts } from "../../hooks/useLevelCounts";
import { Card } from "../card/Card";
import { Section } from "../card/Section";
import { ChartLegend } from "../chart/ChartLegend";
import { MissingLevelsNote } from "../status/MissingLevelsNote";
import { Text } from "../text/Text";

const LEARNING_OPACITY = 0.45;

type LevelBarProps = { level: JlptLevel; counts: LevelCounts };

function LevelBar({ level, counts }: LevelBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const { knownCount, learningCount, totalCount } = counts;
  return (
    <View accessible role="img" aria-label={t("stats.levels.bar", { level, ...counts })}>
      <View style={styles.labels}>
        <Text variant="headline">{level}</Text>
        <Text variant="footnote" color="foregroundMuted">
          {`${formatNumber(knownCount)} / ${formatNumber(totalCount)}`}
        </Text>
      </View>
      <View style={[styles.track, { backgroundColor: colors.outline }]}>
        <View style={{ flexGrow: knownCount, backgroundColor: colors.primary }} />
        <View
          style={{
            flexGrow: learningCount,
            backgroundColor: colors.primary,
            opacity: LEARNING_OPACITY,
          }}
        />
        <View style={{ flexGrow: totalCount - knownCount - learningCount }} />
      </View>
    </View>
  );
}

export function LevelSection(): ReactElement {
  const { t } = useTranslation();
  const getLevelCounts = useLevelCounts();
  return (
    <Section
      title={t("stats.levels.title")}
      note={t("stats.levels.note", { stage: MIN_KNOWN_STAGE })}
    >
      <Card>
        {JLPT_LEVELS.map((level) => {
          const counts = getLevelCounts(level);
          return counts && <LevelBar key={level} level={level} counts={counts} />;
        })}
        <MissingLevelsNote />
        <ChartLegend
          items={[
            { label: t("stats.levels.known"), color: "primary" },
            { label: t("stats.levels.learning"), color: "primary", opacity: LEARNING_OPACITY },
          ]}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between" },
  track: {
    height: 10,
    flexDirection: "row",
    marginTop: Spacing.tiny,
    borderRadius: Radius.pill,
    overflow: "hidden",
  },
});
