import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { useFormatters } from "../../hooks/useFormatters";
import { useNow } from "../../hooks/useNow";
import type { RecordedAnswer } from "../../storage/learner/answers";
import { StageIndicator } from "../progress/StageIndicator";
import { Text } from "../text/Text";

/** Says when the word returns, and that an answer was only practice when the word was not due. */
export function ScheduleNote({
  answer: { progress, previousProgress },
}: {
  answer: RecordedAnswer;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const now = useNow();
  if (!progress) {
    return null;
  }
  const duration = formatDuration(progress.dueAt - now);
  return (
    <View style={styles.row}>
      <Text
        variant="subhead"
        color="foregroundMuted"
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {t(progress === previousProgress ? "study.practiceOnly" : "study.nextReview", { duration })}
      </Text>
      <StageIndicator stage={progress.stage} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: Spacing.small, padding: Spacing.tiny },
  text: { flex: 1 },
});
