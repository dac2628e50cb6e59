import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, Radius, Spacing } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { useFormatters } from "../../hooks/useFormatters";
import { useMistakeIds } from "../../hooks/useMistakeIds";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

export function MistakesLink(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const mistakeCount = useMistakeIds().length;
  return (
    <Touchable style={styles.link} onPress={() => router.navigate("/mistakes")}>
      <Text variant="subhead" maxFontSizeMultiplier={1.4}>
        {t("words.mistakes.title")}
      </Text>
      {mistakeCount > 0 && (
        <Text
          variant="footnote"
          color="onPrimary"
          maxFontSizeMultiplier={1.4}
          style={[styles.count, { backgroundColor: colors.accent }]}
        >
          {formatNumber(mistakeCount)}
        </Text>
      )}
      <Icon name="forward" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 6 },
  count: { paddingHorizontal: Spacing.small, borderRadius: Radius.pill, overflow: "hidden" },
});
