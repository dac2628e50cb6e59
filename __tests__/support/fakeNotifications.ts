// A model of the system behind expo-notifications, written from that package's documented behaviour.
import { randomUUID } from "node:crypto";

import type * as Notifications from "expo-notifications";

import { toLocalDate } from "../../domain/time/localDate";
import { toTimeOfDay } from "../../domain/time/timeOfDay";

export const AndroidImportance: Pick<typeof Notifications.AndroidImportance, "NONE" | "DEFAULT"> = {
  NONE: 2,
  DEFAULT: 5,
};
export const SchedulableTriggerInputTypes = {
  DAILY: "daily" as Notifications.SchedulableTriggerInputTypes.DAILY,
};

function createInitialState() {
  return {
    permission: "undetermined",
    /** The learner's answer to the system prompt, which appears only once. */
    promptAnswer: "granted",
    channels: new Map<string, Notifications.NotificationChannelInput>(),
    timersByIdentifier: new Map<string, ReturnType<typeof setTimeout>>(),
    deliveries: [] as { time: string; title: unknown }[],
    lastResponse: null as object | null,
    responseListeners: new Set<() => void>(),
  };
}

/** Outlives a launch of the app, as the system's state does. */
export const notificationSystem = createInitialState();

export function resetNotificationSystem() {
  Object.assign(notificationSystem, createInitialState());
}

export function tapNotification() {
  notificationSystem.lastResponse = {};
  notificationSystem.responseListeners.forEach((listener) => listener());
}

function deliverNotification({ title }: Notifications.NotificationContentInput) {
  if (notificationSystem.permission === "granted") {
    const now = new Date();
    notificationSystem.deliveries.push({ time: `${toLocalDate(now)} ${toTimeOfDay(now)}`, title });
  }
}

export async function getPermissionsAsync() {
  const status = notificationSystem.permission;
  return { status, granted: status === "granted" };
}

export async function requestPermissionsAsync() {
  if (notificationSystem.permission === "undetermined") {
    notificationSystem.permission = notificationSystem.promptAnswer;
  }
  return getPermissionsAsync();
}

export async function getNotificationChannelAsync(channelId: string) {
  return notificationSystem.channels.get(channelId) ?? null;
}

/** Android renames an existing channel and keeps its importance. */
export async function setNotificationChannelAsync(
  channelId: string,
  channel: Notifications.NotificationChannelInput
) {
  const { channels } = notificationSystem;
  channels.set(channelId, { ...(channels.get(channelId) ?? channel), name: channel.name });
}

export async function cancelScheduledNotificationAsync(identifier: string) {
  clearTimeout(notificationSystem.timersByIdentifier.get(identifier));
  notificationSystem.timersByIdentifier.delete(identifier);
}

/** A request replaces the one with the same identifier. A null trigger delivers at once. */
export async function scheduleNotificationAsync({
  identifier = randomUUID(),
  content,
  trigger,
}: Notifications.NotificationRequestInput) {
  function scheduleNextDelivery(hour: number, minute: number) {
    const nextDate = new Date();
    nextDate.setHours(hour, minute, 0, 0);
    if (nextDate.getTime() <= Date.now()) {
      nextDate.setDate(nextDate.getDate() + 1);
    }
    const timer = setTimeout(() => {
      deliverNotification(content);
      scheduleNextDelivery(hour, minute);
    }, nextDate.getTime() - Date.now());
    notificationSystem.timersByIdentifier.set(identifier, timer);
  }

  await cancelScheduledNotificationAsync(identifier);
  if (trigger === null) {
    deliverNotification(content);
  } else if ("type" in trigger && trigger.type === SchedulableTriggerInputTypes.DAILY) {
    scheduleNextDelivery(trigger.hour, trigger.minute);
  } else {
    throw new Error(`The fake does not model the trigger ${JSON.stringify(trigger)}`);
  }
  return identifier;
}

export function getLastNotificationResponse() {
  return notificationSystem.lastResponse;
}

export function clearLastNotificationResponse() {
  notificationSystem.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener: () => void) {
  notificationSystem.responseListeners.add(listener);
  return { remove: () => void notificationSystem.responseListeners.delete(listener) };
}
