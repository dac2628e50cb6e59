import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import type { Settings } from "../../domain/learner";
import { DAY_MS } from "../../domain/time/duration";
import { CATALOGS } from "../../locales";
import { reminders } from "../../services/reminders";
import {
  advanceTime,
  confirmPicker,
  createLearnerContext,
  killApp,
  launchApp,
  navigateTo,
  pressButton,
  resumeApp,
  settleScreen,
} from "../support/app";
import {
  AndroidImportance,
  notificationSystem,
  resetNotificationSystem,
  tapNotification,
} from "../support/fakeNotifications";
import { N5_WORDS } from "../support/seedLearner";
import type { TestDevice } from "../support/TestDevice";

jest.mock("expo-notifications", () => jest.requireActual("../support/fakeNotifications"));

const ENABLED_SETTINGS = { remindersOn: true, reminderTime: "19:00" };
const BLOCKED_MESSAGE = CATALOGS.en.reminders.blocked;

async function launchWithAdapter(settings: Partial<Settings> = {}) {
  const { device } = await createLearnerContext({ settings, forestWordIds: [N5_WORDS[0]!.id] });
  device.services.reminders = reminders;
  jest.setSystemTime(new Date("2027-01-11T21:00"));
  await launchApp(device);
  await navigateTo("/settings");
  return device;
}

async function launchWithActiveReminder() {
  notificationSystem.permission = "granted";
  return launchWithAdapter(ENABLED_SETTINGS);
}

function getSwitch() {
  return screen.getByRole("switch", { name: "Daily reminder" });
}

async function setSwitch(isOn: boolean) {
  fireEvent(getSwitch(), "valueChange", isOn);
  await settleScreen();
}

/** Ends the app and returns the deliveries since the last call, up to `dayCount` days from now. */
async function collectDeliveries(device: TestDevice, dayCount: number) {
  await killApp(device);
  await advanceTime(dayCount * DAY_MS);
  return notificationSystem.deliveries.splice(0);
}

beforeEach(resetNotificationSystem);

test("a reminder set to past times fires once a day at the last one, until it is turned off", async () => {
  const device = await launchWithAdapter();
  await setSwitch(true);
  for (const time of ["20:00", "19:00"]) {
    await pressButton(/^Reminder time/);
    await confirmPicker(new Date(`2027-01-11T${time}`));
  }
  for (let launchCount = 0; launchCount < 2; launchCount += 1) {
    await killApp(device);
    await launchApp(device);
  }
  expect((await collectDeliveries(device, 2)).map(({ time }) => time)).toEqual([
    "2027-01-12 19:00",
    "2027-01-13 19:00",
  ]);

  await launchApp(device);
  await navigateTo("/settings");
  await setSwitch(false);
  expect(await collectDeliveries(device, 2)).toEqual([]);
});

test("changing the interface language replaces the reminder with a localized one", async () => {
  const device = await launchWithActiveReminder();
  await navigateTo("/language");
  await pressButton("한국어", "radio");
  expect(await collectDeliveries(device, 1)).toEqual([
    { time: "2027-01-12 19:00", title: CATALOGS.ko.reminders.notification.title },
  ]);
});

test("a revoked permission is explained, and the reminder resumes when it is granted again", async () => {
  const device = await launchWithActiveReminder();
  notificationSystem.permission = "denied";
  await resumeApp();
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(BLOCKED_MESSAGE)).toBeOnTheScreen();

  notificationSystem.permission = "granted";
  await resumeApp();
  expect(screen.queryByText(BLOCKED_MESSAGE)).not.toBeOnTheScreen();
  expect(await collectDeliveries(device, 1)).toHaveLength(1);
});

test("a new phone explains the missing permission and requests it from the switch", async () => {
  const device = await launchWithAdapter(ENABLED_SETTINGS);
  expect(screen.getByText(BLOCKED_MESSAGE)).toBeOnTheScreen();
  await setSwitch(true);
  expect(await collectDeliveries(device, 1)).toMatchObject([{ time: "2027-01-12 19:00" }]);
});

test.each(["/settings", "/companions", "/language"])(
  "a tap on the reminder leads from %s to today's work",
  async (pathname) => {
    await launchWithActiveReminder();
    await navigateTo(pathname);
    await act(async () => tapNotification());
    await settleScreen();
    expect(screen).toHavePathname("/");
    expect(screen.getByRole("button", { name: "Start today" })).toBeOnTheScreen();
  }
);

test("the tap that launched the app is reported once", () => {
  const listener = jest.fn();
  tapNotification();
  reminders.subscribeToTaps(listener)();
  reminders.subscribeToTaps(listener)();
  expect(listener).toHaveBeenCalledTimes(1);
});

test("a cancel overrides a schedule that has not finished", async () => {
  await Promise.all([
    reminders.scheduleReminder({ hour: 19, minute: 0, title: "Title", body: "Body" }, "Reminders"),
    reminders.cancelReminder(),
  ]);
  expect(notificationSystem.timersByIdentifier.size).toBe(0);
});

test("a blocked Android channel counts as a missing permission", async () => {
  const platform = jest.replaceProperty(Platform, "OS", "android");
  const wasGranted = await reminders.requestPermission("Reminders");
  notificationSystem.channels.get("reminders")!.importance = AndroidImportance.NONE;
  const isGranted = await reminders.hasPermission();
  platform.restore();
  expect({ wasGranted, isGranted }).toEqual({ wasGranted: true, isGranted: false });
});
