import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { useServices } from "../contexts/ServicesContext";
import type { TimeOfDay } from "../domain/time/timeOfDay";
import { useSettings } from "./useSettings";

const DEFAULT_REMINDER_TIME = "20:00";

type ReminderState = {
  time: TimeOfDay;
  /** The account has reminders on, and this device is not known to block them. */
  isOn: boolean;
  /** Undefined until the system has answered. */
  hasPermission: boolean | undefined;
  /** The outcome of the last `enableReminders` call. */
  request: { isPending: boolean; isSuccess: boolean; isError: boolean };
  /** Asks for the permission. A denial leaves `remindersOn` unchanged. */
  enableReminders: () => void;
  disableReminders: () => void;
  setTime: (time: TimeOfDay) => void;
};

/** Combines the account's reminder settings with this device's notification permission. */
export function useReminders(): ReminderState {
  const { t } = useTranslation();
  const { reminders, errorReporter } = useServices();
  const { settings, updateSettings } = useSettings();
  const time = settings.reminderTime ?? DEFAULT_REMINDER_TIME;
  const { data: hasPermission, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => reminders.hasPermission(),
  });

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  const request = useMutation({
    mutationFn: () => reminders.requestPermission(t("reminders.title")),
    async onSuccess(isGranted) {
      await refetch();
      updateSettings({ reminderTime: time, ...(isGranted && { remindersOn: true }) });
    },
    onError: (error) => errorReporter.reportError(error),
  });

  return {
    time,
    isOn: settings.remindersOn && hasPermission !== false,
    hasPermission,
    request,
    enableReminders: () => request.mutate(),
    disableReminders: () => updateSettings({ remindersOn: false }),
    setTime: (reminderTime) => updateSettings({ reminderTime }),
  };
}
