import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { useLocale } from "../../contexts/LocaleContext";
import type { Kanji } from "../../domain/content";
import { findNativeReadings, formatKunReadings } from "../../domain/text/kanjiReadings";
import { Card } from "../card/Card";
import { DividedRows } from "../list-group/ListGroup";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";
import { KanjiStrokes } from "./KanjiStrokes";

function ReadingRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="footnote" color="foregroundMuted" style={styles.label}>
        {label}
      </Text>
      <View style={styles.readings}>{children}</View>
    </View>
  );
}

function renderJapaneseReading(reading: string): ReactElement {
  return (
    <JapaneseText key={reading} size={18}>
      {reading}
    </JapaneseText>
  );
}

/** A kanji's stroke order, meaning and readings. */
export function KanjiCard({ kanji }: { kanji: Kanji }): ReactElement {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const nativeReadings = findNativeReadings(kanji, locale);
  return (
    <Card style={styles.card}>
      <Text variant="sectionHeader" color="foregroundMuted" isCentered>
        {`${kanji.level} · ${t("words.kanji.strokeCount", { count: kanji.strokeCount })}`}
      </Text>
      <KanjiStrokes character={kanji.character} />
      <Text variant="title" isCentered>
        {kanji.meaning}
      </Text>
      <DividedRows>
        {kanji.onReadings.length > 0 && (
          <ReadingRow label={t("words.kanji.readings.on")}>
            {kanji.onReadings.map(renderJapaneseReading)}
          </ReadingRow>
        )}
        {kanji.kunReadings.length > 0 && (
          <ReadingRow label={t("words.kanji.readings.kun")}>
            {formatKunReadings(kanji.kunReadings).map(renderJapaneseReading)}
          </ReadingRow>
        )}
        {nativeReadings && (
          <ReadingRow label={t(`words.kanji.readings.${nativeReadings.language}`)}>
            <Text>{nativeReadings.readings.join(", ")}</Text>
          </ReadingRow>
        )}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: Radius.wordCard, paddingTop: Spacing.section },
  row: { flexDirection: "row", alignItems: "baseline", gap: Spacing.medium, paddingVertical: 10 },
  label: { flex: 1 },
  readings: { flex: 2, flexDirection: "row", flexWrap: "wrap", columnGap: Spacing.large },
});
