import { getButton, openTab, signInAs } from "../support/app";
import { defineScreenshots } from "./capture";

defineScreenshots("stats", async ({ page, t, captureScreen }) => {
  await signInAs(page, "N4, day 45");
  await openTab(page, t("common.tabs.progress"));
  await page.getByText(t("stats.status.knownShare", { level: "N4" })).waitFor();
  await captureScreen("stats-1-progress");

  await getButton(page, t("stats.showAll")).click();
  await captureScreen("stats-2-streak");
  await page.getByRole("radio", { name: t("common.duration.days", { count: 30 }) }).click();
  await page.getByText(t("stats.forecast.note")).evaluate((note) => note.scrollIntoView(false));
  await captureScreen("stats-3-accuracy");
  await page.getByText(t("stats.levels.learning"), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen("stats-4-levels");
});

defineScreenshots("stats of a beginner", async ({ page, t, captureScreen }) => {
  await signInAs(page, "New");
  await page.getByText(t("onboarding.level.beginner"), { exact: true }).click();
  await openTab(page, t("common.tabs.progress"));
  await captureScreen("stats-5-no-plan");
  await getButton(page, t("stats.showAll")).click();
  await captureScreen("stats-6-empty");
  await getButton(page, t("common.back")).click();

  await openTab(page, t("common.tabs.words"));
  await getButton(page, t("words.mistakes.title")).click();
  await captureScreen("stats-7-no-mistakes");
});
