import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "../../constants/Layout";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

/** The home tab's title, which opens the list of forests. */
export function ForestTitle(): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityHint={t("forest.switch")}
      onPress={() => router.navigate("/forests")}
      style={styles.title}
    >
      <Text variant="largeTitle">{t("common.tabs.forest")}</Text>
      <Icon name="down" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 2 },
});
