import { getButton, openTab, signInAs } from "../support/app";
import { defineScreenshots } from "./capture";

defineScreenshots("words", async ({ page, t, captureScreen }) => {
  const searchField = page.getByRole("searchbox");
  const firstWord = page.getByTestId("word-list-row").getByRole("button").first();
  await signInAs(page, "N4, day 45");
  await openTab(page, t("common.tabs.words"));
  await page.getByRole("radio", { name: "N4" }).click();
  await firstWord.waitFor();
  await captureScreen("words-1-browser");

  await searchField.fill("gakkoux");
  await getButton(page, t("words.filter.clear")).waitFor();
  await captureScreen("words-2-no-matches");
  await getButton(page, t("words.filter.clear")).click();
  await searchField.fill("gak");
  await getButton(page, /^学校 /).waitFor();
  await captureScreen("words-3-search");

  await getButton(page, /^学校 /).click();
  await captureScreen("words-4-unstarted-word");
  await getButton(page, /^校/).click();
  await getButton(page, t("words.kanji.replay")).waitFor();
  await captureScreen("words-5-kanji");
  await getButton(page, t("common.back")).click();
  await getButton(page, t("common.back")).click();

  await page.getByRole("button", { name: t("words.mistakes.title") }).click();
  await captureScreen("words-6-mistakes");
  await firstWord.click();
  await page.getByText(t("words.detail.wrongCount"), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen("words-7-started-word");
  await getButton(page, t("common.back")).click();
  await getButton(page, t("common.back")).click();

  await page.context().setOffline(true);
  await getButton(page, /^学生 /).click();
  await getButton(page, /^生/).click();
  await page.getByText(t("words.kanji.words")).waitFor();
  await captureScreen("words-8-kanji-offline");
});
