import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

/** Returns a function that signals a grade by haptics and to the screen reader. */
export function useGradeFeedback(): (isCorrect: boolean, correctAnswer: string) => void {
  const { t } = useTranslation();
  return (isCorrect, correctAnswer) => {
    void notificationAsync(
      isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error
    );
    AccessibilityInfo.announceForAccessibility(
      isCorrect
        ? t("study.correct")
        : `${t("study.incorrect")}. ${t("study.correctAnswer", { answer: correctAnswer })}`
    );
  };
}
