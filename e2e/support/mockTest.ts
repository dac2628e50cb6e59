import { expect, type Page } from "@playwright/test";

import type { Attempt, AttemptItem } from "../../domain/exam/attempt";
import { getButton } from "./app";

/** Returns the running test's stored items, which are the answer key. */
export async function readStoredItems(page: Page) {
  await expect(page.getByRole("timer")).toBeVisible();
  const json = await page.evaluate(
    () => Object.entries(localStorage).find(([key]) => key.endsWith(":attempt"))![1]
  );
  const attempt: Attempt = JSON.parse(json);
  return attempt.items;
}

export async function chooseTestOption(
  page: Page,
  { answerIndex, options }: AttemptItem,
  isCorrect: boolean
) {
  const optionIndex = isCorrect ? answerIndex : (answerIndex + 1) % options.length;
  await page.getByRole("radio").nth(optionIndex).click();
}

/** The browser's stand-in for the share sheet downloads the captured image. */
export async function downloadScoreCard(page: Page, shareLabel: string) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, shareLabel).click(),
  ]);
  return download;
}
