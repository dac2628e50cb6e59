import type { Page } from "@playwright/test";

import type { SyncResponse } from "../../api/schema.generated";
import { readSnapshotWords } from "../../dev/node/contentSnapshot";
import { toLocalDate } from "../../domain/time/localDate";
import { getButton, openTab, readServerData, signInAs } from "../support/app";
import { completeRound } from "../support/study";
import { defineScreenshots } from "./capture";

const OPENING_DURATION_MS = 1800;

/** Triggers a pull and adds `changes` to it, as if another device had uploaded them. */
async function injectChanges(page: Page, changes: Partial<SyncResponse>) {
  await page.route(/\/sync\?/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
  });
  await Promise.all([
    page.waitForResponse(/\/sync\?/),
    page.evaluate(() => document.dispatchEvent(new Event("visibilitychange"))),
  ]);
}

defineScreenshots("habit", async ({ page, locale, t, captureScreen }) => {
  const at = Date.now();
  const localDate = toLocalDate(at);
  await signInAs(page, "Two weeks away");
  await page.getByText(t("forest.absence.title")).waitFor();
  await captureScreen("habit-01-absence");
  await getButton(page, t("forest.dismiss")).click();
  await getButton(page, t("rewards.checkIn")).click();

  await injectChanges(page, { dailyTotals: [{ localDate, answerCount: 8, correctCount: 8 }] });
  await getButton(page, t("rewards.counter.locked", { answerCount: 8, total: 20 })).click();
  await captureScreen("habit-02-chest-locked");
  await getButton(page, t("common.backToForest")).click();

  await getButton(
    page,
    t("rewards.chosenCompanion", { name: t("rewards.companionNames.fox") })
  ).click();
  await captureScreen("habit-03-companions");
  await page.getByRole("radio").last().scrollIntoViewIfNeeded();
  await captureScreen("habit-04-species");
  await getButton(page, t("common.back")).click();

  await injectChanges(page, {
    dailyTotals: [{ localDate, answerCount: 123_456, correctCount: 123_456 }],
  });
  await getButton(page, t("rewards.species.choose")).waitFor();
  await getButton(page, t("forest.today.start")).scrollIntoViewIfNeeded();
  await captureScreen("habit-05-species-unlocked");
  await getButton(page, t("rewards.counter.ready")).click();
  await captureScreen("habit-06-chest-ready");

  // The test login has 23 shards, so 7 more unlock a companion.
  for (const [name, fruit, shards] of [
    ["habit-07-chest-fruit", 18, 0],
    ["habit-08-chest-shard", 0, 1],
    ["habit-09-chest-companion", 0, 7],
  ] as const) {
    await injectChanges(page, { rewardClaims: [{ kind: "chest", localDate, fruit, shards, at }] });
    await page.waitForTimeout(OPENING_DURATION_MS);
    await captureScreen(name);
  }
  await getButton(page, t("common.done")).click();
  await openTab(page, t("common.tabs.progress"));
  await getButton(page, new RegExp(`^${t("rewards.companions")},`)).scrollIntoViewIfNeeded();
  await captureScreen("habit-10-progress");

  const { settings } = await readServerData(page);
  await injectChanges(page, { settings: { ...settings, hasSeenReminderOffer: false } });
  await page.goto(`/study?kind=lesson&ids=${readSnapshotWords("N4").at(-1)!.id}`);
  await getButton(page, t("study.introduce")).waitFor();
  await page.unrouteAll({ behavior: "wait" });
  await completeRound(page, { locale });
  await getButton(page, t("reminders.offer.accept")).scrollIntoViewIfNeeded();
  await captureScreen("habit-11-reminder-offer");
  // Playwright dismisses the stand-in's permission prompt unless a listener accepts it.
  await getButton(page, t("reminders.offer.accept")).click();
  await captureScreen("habit-12-reminder-denied");
  await getButton(page, t("common.done")).click();
  await openTab(page, t("common.tabs.settings"));
  await page.getByText(t("reminders.openSettings")).scrollIntoViewIfNeeded();
  await captureScreen("habit-13-reminders-blocked");
  page.once("dialog", (dialog) => void dialog.accept());
  await page.getByRole("switch", { name: t("reminders.daily") }).click();
  await captureScreen("habit-14-reminders-on");
});
