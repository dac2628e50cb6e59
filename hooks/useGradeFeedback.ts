import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useTranslation } from "react-i18next";

import { useServices } from "../contexts/ServicesContext";

/** Returns a function that signals a grade by haptics and to the screen reader. */
export function useGradeFeedback(): (isCorrect: boolean, correctAnswer: string) => void {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  return (isCorrect, correctAnswer) => {
    void notificationAsync(
      isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error
    );
    screenReader.announceMessage(
      isCorrect
        ? t("study.correct")
        : `${t("study.incorrect")}. ${t("study.correctAnswer", { answer: correctAnswer })}`
    );
  };
}
