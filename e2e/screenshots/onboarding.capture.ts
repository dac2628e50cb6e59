import { randomUUID } from "node:crypto";

import { LOCALE_NAMES } from "../../locales";
import { getButton, readLatestMail } from "../support/app";
import { chooseOption } from "../support/study";
import { defineScreenshots } from "./capture";

defineScreenshots("onboarding", async ({ page, locale, t, captureScreen }) => {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await page.goto("/");
  await getButton(page, LOCALE_NAMES[locale]).waitFor();
  await captureScreen("onboarding-1-welcome");
  await getButton(page, LOCALE_NAMES[locale]).click();
  await captureScreen("onboarding-2-language");
  await getButton(page, t("common.back")).click();

  await getButton(page, t("onboarding.continueWithEmail")).click();
  await page.getByLabel(t("onboarding.email.label")).fill("name@");
  await getButton(page, t("onboarding.email.send")).click();
  await captureScreen("onboarding-3-email");
  await page.getByLabel(t("onboarding.email.label")).fill(email);
  await getButton(page, t("onboarding.email.send")).click();
  await page.getByText(t("onboarding.code.title")).waitFor();
  await page.getByLabel(t("onboarding.code.label")).fill((await readLatestMail(page, email)).code);
  await captureScreen("onboarding-4-code");
  await getButton(page, t("onboarding.code.submit")).click();

  await getButton(page, /N4/).waitFor();
  await captureScreen("onboarding-5-level");
  await getButton(page, /N4/).click();
  await page.getByTestId("question-prompt").waitFor();
  await captureScreen("onboarding-6-diagnosis");
  // Five correct answers and three misses end each of the two levels.
  for (let itemIndex = 0; itemIndex < 16; itemIndex += 1) {
    await chooseOption(page, { isCorrect: itemIndex % 8 < 5, locale });
  }
  await captureScreen("onboarding-7-result");
  await getButton(page, t("onboarding.diagnosis.makePlan")).click();
  await captureScreen("onboarding-8-plan");
  await getButton(page, t("plan.create")).click();
  await getButton(page, t("forest.today.start")).waitFor();
  await captureScreen("onboarding-9-forest");
});
