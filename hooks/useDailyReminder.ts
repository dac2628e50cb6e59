import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../contexts/LearnerContext";
import { useServices } from "../contexts/ServicesContext";
import { parseTimeOfDay } from "../domain/time/timeOfDay";
import { returnToForest } from "./navigation";
import { useReminders } from "./useReminders";

/**
 * Keeps the scheduled reminder consistent with the settings, permission and locale. A tap on the
 * reminder opens today's work in the forest of the learner's study path.
 */
export function useDailyReminder(): void {
  const { t } = useTranslation();
  const { reminders, errorReporter } = useServices();
  const { store } = useLearner();
  const { isOn, hasPermission, time } = useReminders();
  const pathname = usePathname();
  const title = t("reminders.notification.title");
  const body = t("reminders.notification.body");
  const channelName = t("reminders.title");

  useEffect(() => {
    if (!isOn) {
      reminders.cancelReminder().catch(errorReporter.reportError);
    } else if (hasPermission) {
      const date = parseTimeOfDay(time);
      const reminder = { hour: date.getHours(), minute: date.getMinutes(), title, body };
      reminders.scheduleReminder(reminder, channelName).catch(errorReporter.reportError);
    }
  }, [reminders, errorReporter, isOn, hasPermission, time, title, body, channelName]);

  const openDailyWork = useEffectEvent(() => {
    store.selectedForestId.set(null);
    if (pathname !== "/") {
      returnToForest();
    }
  });
  useEffect(() => reminders.subscribeToTaps(() => openDailyWork()), [reminders]);
}
