import type { Reminders } from "../../services/reminders";

const PERMISSION_KEY = "dev:notificationPermission";

export const reminders: Reminders = {
  hasPermission: async () => localStorage.getItem(PERMISSION_KEY) === "true",
  async requestPermission() {
    const isGranted = (await reminders.hasPermission()) || confirm("Allow notifications?");
    localStorage.setItem(PERMISSION_KEY, String(isGranted));
    return isGranted;
  },
  scheduleReminder: async (reminder) => console.info("Scheduled a daily reminder", reminder),
  cancelReminder: async () => {},
  subscribeToTaps: () => () => {},
};
