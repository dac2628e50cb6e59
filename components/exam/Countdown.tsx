import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { useLearner } from "../../contexts/LearnerContext";
import { getRemainingMs } from "../../domain/exam/attempt";
import { formatMinutesAndSeconds, MINUTE_MS } from "../../domain/time/duration";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useColors } from "../../hooks/useColors";
import { useSnapshot } from "../../hooks/useSnapshot";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

export function Countdown(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const remainingMs = getRemainingMs(useSnapshot(useLearner().store.attemptTimer));
  const time = formatMinutesAndSeconds(remainingMs);
  const isLastMinute = remainingMs <= MINUTE_MS;
  const color = isLastMinute ? "error" : "foreground";

  useAnnouncement(isLastMinute ? t("exam.run.lastMinute") : undefined);

  return (
    <View
      accessible
      role="timer"
      aria-label={t("exam.run.timeLeft", { time })}
      style={[styles.pill, { backgroundColor: colors.surface }]}
    >
      <Icon name="clock" size={16} color={color} />
      <Text variant="subhead" color={color} maxFontSizeMultiplier={1.4} style={styles.time}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.tiny,
    marginLeft: Spacing.small,
    paddingHorizontal: 10,
    paddingVertical: Spacing.tiny,
    borderRadius: Radius.pill,
  },
  time: { fontVariant: ["tabular-nums"] },
});
