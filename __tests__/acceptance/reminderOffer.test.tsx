import { screen } from "@testing-library/react-native";

import { getStudyHref } from "../../hooks/navigation";
import {
  confirmPicker,
  killApp,
  launchApp,
  launchLearner,
  navigateTo,
  pressButton,
  waitForSync,
} from "../support/app";
import { N5_WORDS } from "../support/seedLearner";
import { completeLesson } from "../support/study";

const OFFER_TITLE = "Want a watering reminder?";

async function finishFirstLesson() {
  const context = await launchLearner({
    settings: { hasSeenReminderOffer: false },
    forestWordIds: [N5_WORDS[0]!.id],
  });
  await pressButton("Start today");
  expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  await completeLesson(1);
  return context;
}

test("the offer appears after the first lesson only, even when it was left unanswered", async () => {
  const { device, services } = await finishFirstLesson();
  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  expect(services.reminders.requestPermission).not.toHaveBeenCalled();

  await killApp(device);
  await launchApp(device);
  await navigateTo(getStudyHref({ kind: "lesson", wordIds: [N5_WORDS[1]!.id] }));
  await completeLesson(1);
  expect(screen.getByRole("button", { name: "Done" })).toBeOnTheScreen();
  expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
});

test("accepting schedules the reminder at the picked time", async () => {
  const { account, services } = await finishFirstLesson();
  await pressButton(/^Reminder time/);
  await confirmPicker(new Date("2027-01-11T07:05"));
  await pressButton("Remind me");
  await waitForSync();

  expect(screen.getByText("Your reminder is set")).toBeOnTheScreen();
  expect(account.settings).toMatchObject({ remindersOn: true, reminderTime: "07:05" });
  expect(services.reminders.scheduleReminder).toHaveBeenLastCalledWith(
    expect.objectContaining({ hour: 7, minute: 5 }),
    "Reminders"
  );
});

test("denying the permission leaves reminders off, and Settings explains how to allow them", async () => {
  const { account, services } = await finishFirstLesson();
  jest.mocked(services.reminders.hasPermission).mockResolvedValue(false);
  jest.mocked(services.reminders.requestPermission).mockResolvedValue(false);
  await pressButton("Remind me");
  await waitForSync();
  expect(screen.getByText("Reminders stay off")).toBeOnTheScreen();
  expect(account.settings).toMatchObject({ remindersOn: false, hasSeenReminderOffer: true });
  expect(services.reminders.scheduleReminder).not.toHaveBeenCalled();

  await pressButton("Done");
  await navigateTo("/settings");
  expect(screen.UNSAFE_getByProps({ accessibilityLabel: "Daily reminder" }).props.value).toBe(
    false
  );
  await pressButton(/^Open system settings/);
  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});
