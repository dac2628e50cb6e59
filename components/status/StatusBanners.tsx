import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { useLearner } from "../../contexts/LearnerContext";
import { useColors } from "../../hooks/useColors";
import { useSnapshot } from "../../hooks/useSnapshot";
import { Touchable } from "../button/Touchable";
import { ErrorText } from "../form/ErrorText";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

/** Tells the learner that the device is offline or that a write has failed. */
export function StatusBanners(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const learner = useLearner();
  const isOffline = useSnapshot(learner.isOffline);
  const hasWriteFailed = useSnapshot(learner.store.queue.hasFailed);
  return (
    <>
      {isOffline && (
        <View
          role="status"

          style={[styles.banner, { backgroundColor: colors.tile }]}
        >
          <Icon name="offline" size={18} color="foreground" />
          <Text variant="footnote" maxFontSizeMultiplier={1.3} style={styles.text}>
            {t("common.offline")}
          </Text>
        </View>
      )}
      {hasWriteFailed && (
        <Touchable
          onPress={() => void learner.store.queue.flush()}
          style={[styles.banner, { backgroundColor: colors.errorContainer }]}
        >
          <ErrorText message={t("common.saveFailed")} />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: Spacing.small,
    marginHorizontal: Spacing.screen,
    marginBottom: Spacing.small,
    paddingHorizontal: Spacing.medium,
    paddingVertical: 6,
    borderRadius: Radius.field,
  },
  text: { flexShrink: 1 },
});
