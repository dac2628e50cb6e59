import { expect, type Page } from "@playwright/test";

import { findCorrectOptionIndex } from "../../dev/node/answerKey";
import type { Locale } from "../../domain/locale";
import { CATALOGS } from "../../locales";
import { getButton } from "./app";

/** Picks an option of a word question. Without a voice, a listening question shows its text form. */
export async function chooseOption(page: Page, { isCorrect = true, locale = "en" as Locale } = {}) {
  const prompt = await page.getByTestId("question-prompt").innerText();
  const options = page.getByTestId("answer-option");
  const correctIndex = findCorrectOptionIndex(prompt, await options.allInnerTexts(), locale);
  await options.nth(isCorrect ? correctIndex : (correctIndex + 1) % 4).click();
}

/** Answers cards and questions until the round's summary is shown. */
export async function completeRound(
  page: Page,
  { wrongIndexes = [] as number[], locale = "en" as Locale } = {}
) {
  const { common, study } = CATALOGS[locale];
  const prompt = page.getByTestId("question-prompt");
  const advance = getButton(page, study.introduce).or(getButton(page, common.continue));
  const done = getButton(page, common.done);
  let questionIndex = 0;
  while (true) {
    await expect(prompt.or(advance).or(done).first()).toBeVisible();
    if (await done.isVisible()) {
      return;
    }
    if (await prompt.isVisible()) {
      await chooseOption(page, { isCorrect: !wrongIndexes.includes(questionIndex), locale });
      questionIndex += 1;
    }
    await advance.click();
  }
}
