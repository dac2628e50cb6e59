import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type TextStyle } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { FontFamily } from "../../constants/Type";
import { measureForest } from "../../domain/exam/forestSize";
import type { MockTest } from "../../domain/learner";
import { toLocalDate } from "../../domain/time/localDate";
import { useColors } from "../../hooks/useColors";
import { useFormatters } from "../../hooks/useFormatters";
import { usePersonalForestWordIds, useProgress } from "../../hooks/useLearnerData";
import { JapaneseText } from "../text/JapaneseText";
import { Text, type TextProps } from "../text/Text";
import { ScoreCardScene } from "./ScoreCardScene";

/** The card width at which the font sizes below apply. */
const REFERENCE_WIDTH = 350;
/** 4:5, the tallest format that photo feeds show uncropped. */
const HEIGHT_RATIO = 5 / 4;

type ScoreCardProps = { mockTest: MockTest; width: number; ref: Ref<View> };

/** The image that is shared. Its text scales with `width` and ignores the system font scale. */
export function ScoreCard({
  mockTest: { level, score, max, at },
  width,
  ref,
}: ScoreCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormatters();
  const date = toLocalDate(at);
  const { treeCount, wordCount } = measureForest(usePersonalForestWordIds(), useProgress(), date);

  function getTextProps(referenceSize: number, style?: TextStyle): TextProps {
    const fontSize = (referenceSize * width) / REFERENCE_WIDTH;
    return {
      allowFontScaling: false,
      style: [{ fontSize, lineHeight: fontSize * 1.15 + Spacing.tiny }, style],
    };
  }

  return (
    <View
      ref={ref}
      testID="score-card"
      collapsable={false}
      style={[
        styles.card,
        { width, minHeight: Math.round(width * HEIGHT_RATIO), backgroundColor: colors.surface },
      ]}
    >
      <View style={styles.header}>
        <Text color="primary" {...getTextProps(20, styles.serif)}>
          Mebae
        </Text>
        <JapaneseText color="foregroundMuted" {...getTextProps(13, styles.fill)}>
          芽生え
        </JapaneseText>
        <Text color="foregroundMuted" {...getTextProps(13)}>
          {formatDate(date)}
        </Text>
      </View>
      <View style={styles.result}>
        <View style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Text variant="headline" color="onPrimary" {...getTextProps(15)}>
            {`JLPT ${level} · ${t("exam.goalReached")}`}
          </Text>
        </View>
        <View style={styles.score}>
          <Text {...getTextProps(76, styles.serif)}>{score}</Text>
          <Text color="foregroundMuted" {...getTextProps(22, styles.serif)}>{`/ ${max}`}</Text>
        </View>
        <Text color="foregroundMuted" {...getTextProps(14)}>
          {t("exam.scoreLabel")}
        </Text>
      </View>
      <ScoreCardScene width={width} />
      <View style={[styles.footer, { backgroundColor: colors.primary }]}>
        <Text color="onPrimary" isCentered {...getTextProps(15)}>
          {`${t("exam.card.forestSize", { count: treeCount })} · ${t("common.wordCount", { count: wordCount })}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden" },
  header: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: Spacing.small,
    paddingHorizontal: Spacing.screen,
    paddingTop: Spacing.medium,
  },
  fill: { flex: 1 },
  // The name and the figures keep the brand's typeface in every locale.
  serif: { fontFamily: FontFamily.serifBold, fontWeight: "normal" },
  result: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: Spacing.tiny,
  },
  badge: {
    paddingHorizontal: Spacing.large,
    paddingVertical: Spacing.tiny,
    borderRadius: Radius.pill,
  },
  score: { flexDirection: "row", alignItems: "baseline", gap: Spacing.small },
  footer: { padding: Spacing.small },
});
