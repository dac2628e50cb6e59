import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import type { KanaItem } from "../../domain/content";
import { useColors } from "../../hooks/useColors";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";

/** The romaji of kana that a question uses before their lesson. */
export function KanaHints({ items }: { items: KanaItem[] }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  if (items.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label={t("beginner.hints")} style={styles.hints}>
      {items.map(({ id, char, romaji }) => (
        <View key={id} accessible style={[styles.hint, { backgroundColor: colors.surface }]}>
          <JapaneseText size={17}>{char}</JapaneseText>
          <Text variant="footnote" color="foregroundMuted">
            {romaji}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hints: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: Spacing.tiny },
  hint: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: Spacing.tiny,
    paddingHorizontal: Spacing.medium,
    paddingVertical: 2,
    borderRadius: Radius.pill,
  },
});
