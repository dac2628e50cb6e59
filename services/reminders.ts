import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

type DailyReminder = { hour: number; minute: number; title: string; body: string };

export type Reminders = {
  hasPermission: () => Promise<boolean>;
  /** `channelName` labels the reminders in Android's notification settings. */
  requestPermission: (channelName: string) => Promise<boolean>;
  /** Replaces the scheduled reminder, so there is never more than one. */
  scheduleReminder: (reminder: DailyReminder, channelName: string) => Promise<void>;
  cancelReminder: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: () => void) => () => void;
};

const CHANNEL_ID = "reminders";
const NOTIFICATION_ID = "daily-reminder";

async function createChannel(name: string): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

async function hasPermission(): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  // Android can block a single channel while the app keeps its permission.
  const channel =
    Platform.OS === "android" ? await Notifications.getNotificationChannelAsync(CHANNEL_ID) : null;
  return granted && channel?.importance !== Notifications.AndroidImportance.NONE;
}

let lastChange = Promise.resolve();

/** Applies changes in call order, so that a slow schedule cannot finish after a later cancel. */
function enqueueChange(applyChange: () => Promise<void>): Promise<void> {
  lastChange = lastChange.then(applyChange, applyChange);
  return lastChange;
}

export const reminders: Reminders = {
  hasPermission,

  async requestPermission(channelName) {
    // Android 13 shows the permission prompt only once a channel exists.
    await createChannel(channelName);
    await Notifications.requestPermissionsAsync();
    return hasPermission();
  },

  scheduleReminder: ({ hour, minute, title, body }, channelName) =>
    enqueueChange(async () => {
      await createChannel(channelName);
      await Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          hour,
          minute,
          channelId: CHANNEL_ID,
        },
      });
    }),

  cancelReminder: () =>
    enqueueChange(() => Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID)),

  subscribeToTaps(listener) {
    function handleTap(): void {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) {
      handleTap();
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
