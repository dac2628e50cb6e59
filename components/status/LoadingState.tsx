import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { Text } from "../text/Text";

export function LoadingState({ message }: { message?: string }): ReactElement {
  const colors = useColors();
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={t("common.loading")} />
      {message ? (
        <Text color="foregroundMuted" isCentered>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: Spacing.large, padding: Spacing.screen },
});
