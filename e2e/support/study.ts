import { expect, type Page } from "@playwright/test";

import { findCorrectOptionIndex } from "../../dev/node/answerKey";
import type { Locale } from "../../domain/locale";
import { CATALOGS } from "../../locales";
import { getButton } from "./app";

/** Picks an option of a word or kana question. A listening question is read in its text form. */
export async function chooseOption(page: Page, { isCorrect = true, locale = "en" as Locale } = {}) {
  const promptText = page.getByTestId("question-prompt");
  // A playback failure can show the text form, and remove the button, during the click.
  await expect(async () => {
    if (!(await promptText.isVisible())) {
      await getButton(page, CATALOGS[locale].study.audio.showText).click({ timeout: 1000 });
    }
  }).toPass({ intervals: [0], timeout: 45_000 });
  const prompt = await promptText.innerText();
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
  const question = getButton(page, study.unknown);
  const advance = getButton(page, study.introduce).or(getButton(page, common.continue));
  const done = getButton(page, common.done);
  let questionIndex = 0;
  while (true) {
    await expect(question.or(advance).or(done).first()).toBeVisible();
    if (await done.isVisible()) {
      return;
    }
    if (await question.isVisible()) {
      await chooseOption(page, { isCorrect: !wrongIndexes.includes(questionIndex), locale });
      questionIndex += 1;
    }
    await advance.click();
  }
}
