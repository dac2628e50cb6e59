import { readSnapshotWords } from "../../dev/node/contentSnapshot";
import { getButton, signInAs } from "../support/app";
import { chooseOption, completeRound } from "../support/study";
import { defineScreenshots } from "./capture";

defineScreenshots("study", async ({ page, locale, t, captureScreen }) => {
  await signInAs(page, "N4, day 45");
  await getButton(page, t("forest.today.start")).waitFor();
  await captureScreen("study-1-forest");
  await page.getByTestId("forest-row").getByRole("button").nth(1).click();
  await captureScreen("study-2-tree-panel");
  await getButton(page, t("common.close")).click();

  await getButton(page, t("forest.today.start")).click();
  await page.getByTestId("question-prompt").waitFor();
  await captureScreen("study-3-question");
  await chooseOption(page, { locale });
  await captureScreen("study-4-correct");
  await getButton(page, t("common.continue")).click();
  await chooseOption(page, { isCorrect: false, locale });
  await captureScreen("study-5-wrong");
  await completeRound(page, { locale });
  await captureScreen("study-6-summary");

  const wordIds = readSnapshotWords("N4")
    .filter((word) => /^\p{Script=Han}{2}$/u.test(word.kanji ?? ""))
    .slice(-10)
    .map((word) => word.id);
  await page.goto(`/study?kind=lesson&ids=${wordIds.join(",")}`);
  await getButton(page, t("study.introduce")).waitFor();
  await captureScreen("study-7-lesson-card");
});
