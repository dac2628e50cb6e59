import type { ForestId } from "../../domain/content";
import { DAY_MS } from "../../domain/time/duration";
import { API_URL } from "../playwright.config";
import { getButton, signInAs } from "../support/app";
import { getForestCard, openForestCard, pressCardButton } from "../support/vip";
import { defineScreenshots } from "./capture";

defineScreenshots("vip", async ({ page, t, captureScreen }) => {
  async function captureCard(forestId: ForestId, name: string) {
    await getForestCard(page, forestId).evaluate((card) => card.scrollIntoView());
    await captureScreen(name);
  }

  async function buyPlan(outcome: string) {
    await getButton(page, t("vip.plans.yearly.subscribe", { price: "$29.99" })).click();
    await getButton(page, outcome).click();
  }

  await signInAs(page, "N4, day 45");
  await getButton(page, t("common.tabs.forest")).click();
  await captureScreen("vip-01-forests");
  await captureCard("kanji", "vip-02-locked-forests");
  await openForestCard(page, "idioms");
  await captureScreen("vip-03-membership");

  await getButton(page, t("vip.restore")).scrollIntoViewIfNeeded();
  await captureScreen("vip-03-plans");

  await page.route("**/billing/verify", (route) => route.abort());
  await buyPlan("Succeed");
  await captureScreen("vip-04-unverified");
  await page.unroute("**/billing/verify");
  await getButton(page, t("common.retry")).click();
  await getButton(page, t("vip.browse")).waitFor();
  await captureScreen("vip-05-member");
  await getButton(page, t("vip.browse")).click();

  await pressCardButton(page, "loanwords", t("vip.download.start"));
  await page.getByText(t("vip.download.statuses.complete")).waitFor();
  // The request stays unanswered, so the download stalls until the timeout interrupts it.
  await page.route("**/kanji/strokes?*", () => {});
  await Promise.all([
    page.waitForRequest("**/kanji/strokes?*"),
    pressCardButton(page, "homophones", t("vip.download.start")),
  ]);
  await captureCard("loanwords", "vip-06-downloads");
  await getButton(page, t("vip.download.resume")).waitFor();
  await captureCard("homophones", "vip-07-interrupted");
  await page.unroute("**/kanji/strokes?*");

  await openForestCard(page, "kanji");
  await getButton(page, t("forest.today.start")).waitFor();
  await captureScreen("vip-08-kanji-forest");
  await page.getByTestId("forest-row").getByRole("button").first().click();
  await captureScreen("vip-09-kanji-tree");
  await getButton(page, t("forest.tree.lesson")).click();
  await getButton(page, t("common.continue")).waitFor();
  await captureScreen("vip-10-kanji-introduction");
  await getButton(page, t("common.close")).click();

  await getButton(page, t("common.tabs.forest")).click();
  await openForestCard(page, "homophones");
  await page.getByTestId("forest-row").getByRole("button").first().click();
  await getButton(page, t("forest.tree.lesson")).click();
  await getButton(page, t("common.continue")).waitFor();
  await captureScreen("vip-11-homophone-introduction");
  await getButton(page, t("common.continue")).click();
  await getButton(page, t("study.introduce")).click();
  await captureScreen("vip-12-homophone-question");

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 400 * DAY_MS);
  await page.goto("/");
  await getButton(page, t("vip.locked.renew")).waitFor();
  await captureScreen("vip-13-expired");
});
