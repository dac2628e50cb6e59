import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import type { AttemptItem } from "../../domain/exam/attempt";
import { summarizeByType } from "../../domain/exam/scoring";
import { Card } from "../card/Card";
import { Section } from "../card/Section";
import { ProgressBar } from "../progress/ProgressBar";
import { Text } from "../text/Text";

export function TypeBreakdown({ items }: { items: AttemptItem[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("exam.questionTypes")} note={t("exam.scoreNote")}>
      <Card>
        {summarizeByType(items).map(({ type, correctCount, totalCount }) => (
          <View key={type} style={styles.result}>
            <View style={styles.labels}>
              <Text variant="subhead" style={styles.name}>
                {t(`exam.types.${type}`)}
              </Text>
              <Text
                variant="subhead"
                color="foregroundMuted"
              >{`${correctCount} / ${totalCount}`}</Text>
            </View>
            <ProgressBar ratio={correctCount / totalCount} label={t(`exam.types.${type}`)} />
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  result: { gap: Spacing.tiny },
  labels: { flexDirection: "row", gap: Spacing.small },
  name: { flex: 1 },
});
