import { test } from "@playwright/test";

import { getButton, openTab, signInAs } from "../support/app";
import { chooseTestOption, downloadScoreCard, readStoredItems } from "../support/mockTest";
import { defineScreenshots } from "./capture";

// The score card is captured at the screen's pixel density.
test.use({ deviceScaleFactor: 2 });

defineScreenshots("mock test", async ({ page, t, captureScreen, getImagePath }) => {
  page.on("dialog", (dialog) => dialog.accept());
  await signInAs(page, "N4, day 45");
  await openTab(page, t("common.tabs.progress"));
  await page.getByText(t("stats.status.knownShare", { level: "N4" })).waitFor();
  await captureScreen("exam-1-progress");
  await getButton(page, t("exam.takeTest")).click();
  const startButton = getButton(page, t("exam.introduction.start", { level: "N4" }));
  await startButton.waitFor();
  await captureScreen("exam-2-level");
  await startButton.click();

  const items = await readStoredItems(page);
  for (const [itemIndex, item] of items.slice(0, -2).entries()) {
    await chooseTestOption(page, item, itemIndex % 4 !== 0);
    if (itemIndex % 8 === 0) {
      await page.getByRole("checkbox").click();
    }
    if (item.type !== items[itemIndex - 1]?.type) {
      await captureScreen(`exam-3-${item.type}`);
    }
    await getButton(page, t("exam.run.next")).click();
  }
  await getButton(page, t("exam.overview.title")).click();
  await captureScreen("exam-4-overview");
  await getButton(page, t("exam.submit.confirm")).click();
  await getButton(page, t("exam.result.createCard")).waitFor();
  await captureScreen("exam-5-result");
  await page
    .getByRole("heading", { name: t("exam.questionTypes") })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen("exam-6-answers");

  await getButton(page, t("exam.history.title")).click();
  await captureScreen("exam-7-history");
  await page.getByText(t("exam.card.title"), { exact: true }).first().click();
  await (
    await downloadScoreCard(page, t("exam.card.share"))
  ).saveAs(getImagePath("exam-9-shared-image"));
  page.removeAllListeners("dialog");
  await getButton(page, t("exam.card.save")).click();
  await page.getByText(t("exam.card.denied")).waitFor();
  await captureScreen("exam-8-score-card");
});

defineScreenshots("mock test of a beginner", async ({ page, t, captureScreen }) => {
  await signInAs(page, "New");
  await page.getByText(t("onboarding.level.beginner"), { exact: true }).click();
  await openTab(page, t("common.tabs.progress"));
  await captureScreen("exam-empty-1-progress");
  await page.goto("/score-history");
  await page.getByText(t("exam.history.emptyTitle")).waitFor();
  await captureScreen("exam-empty-2-history");
});
