import { Redirect, router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RunningTest } from "../../../components/exam/RunningTest";
import { StackScreen } from "../../../components/screen/StackScreen";
import { MessageState } from "../../../components/status/MessageState";
import { useLearner } from "../../../contexts/LearnerContext";
import { isScored, MAX_ABSENCE_MINUTES } from "../../../domain/exam/attempt";
import { useSnapshot } from "../../../hooks/useSnapshot";

export default function RunningTestScreen(): ReactElement {
  const { t } = useTranslation();
  const attempt = useSnapshot(useLearner().store.attempt);
  if (!attempt) {
    return <Redirect href="/mock-test" />;
  }
  if (isScored(attempt)) {
    return <Redirect href="/mock-test/result" />;
  }
  if (attempt.status === "discarded") {
    return (
      <StackScreen title={t("exam.title")}>
        <MessageState
          title={t("exam.discarded.title")}
          message={t("exam.discarded.message", { minutes: MAX_ABSENCE_MINUTES })}
          actions={[{ label: t("exam.takeTest"), onPress: () => router.replace("/mock-test") }]}
        />
      </StackScreen>
    );
  }
  return <RunningTest attempt={attempt} />;
}
