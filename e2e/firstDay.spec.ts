import { randomUUID } from "node:crypto";

import { expect, test } from "@playwright/test";

import { addDays, toLocalDate } from "../domain/time/localDate";
import { createI18n } from "../locales";
import { getButton, readLatestMail, readServerData } from "./support/app";
import { chooseOption, completeRound } from "./support/study";

for (const [deviceLocale, locale] of [
  ["en-US", "en"],
  ["zh-HK", "zh-Hant"],
] as const) {
  test.describe(deviceLocale, () => {
    test.use({ locale: deviceLocale });

    test("a new learner's first day reaches PostgreSQL and survives a reload", async ({ page }) => {
      const { t } = createI18n(locale);
      const email = `${randomUUID()}@example.com`;
      const examDate = addDays(toLocalDate(Date.now()), 400);
      const firstTree = getButton(
        page,
        new RegExp(t("forest.tree.title", { number: 1, size: t("forest.tree.sizes.sapling") }))
      );

      await test.step("sign in by email code", async () => {
        await page.goto("/");
        await getButton(page, t("onboarding.continueWithEmail")).click();
        await page.getByLabel(t("onboarding.email.label")).fill(email);
        await getButton(page, t("onboarding.email.send")).click();
        await expect(page.getByText(t("onboarding.code.title"))).toBeVisible();
        await page
          .getByLabel(t("onboarding.code.label"))
          .fill((await readLatestMail(page, email)).code);
        await getButton(page, t("onboarding.code.submit")).click();
      });

      await test.step("take the N4 diagnosis", async () => {
        await getButton(page, /N4/).click();
        for (let itemNumber = 1; itemNumber <= 60; itemNumber += 1) {
          await expect(page.getByText(`${itemNumber} / 60`, { exact: true })).toBeVisible();
          await chooseOption(page, { isCorrect: itemNumber % 3 !== 0, locale });
        }
        await getButton(page, t("onboarding.diagnosis.makePlan")).click();
      });

      await test.step("set an exam date", async () => {
        await page.getByRole("radio", { name: t("plan.otherDate") }).click();
        await page.getByLabel("date", { exact: true }).fill(examDate);
        await getButton(page, t("common.done")).click();
        await getButton(page, t("plan.create")).click();
        await expect(
          page.getByText(t("forest.today.counts", { newCount: 5, dueCount: 0 }))
        ).toBeVisible();
      });

      await test.step("take today's lesson", async () => {
        await getButton(page, t("forest.today.start")).click();
        await completeRound(page, { locale });
        await getButton(page, t("common.done")).click();
      });

      await test.step("review the first tree", async () => {
        await firstTree.click();
        await getButton(page, t("forest.tree.review")).click();
        await completeRound(page, { wrongIndexes: [0], locale });
        await getButton(page, t("common.done")).click();
      });

      await expect.poll(async () => (await readServerData(page)).events.length).toBe(10);
      const serverData = await readServerData(page);
      expect(serverData.progress).toHaveLength(5);
      expect(serverData.plan).toMatchObject({ targetLevel: "N4", examDate });

      await page.reload();
      await expect(page.getByLabel(t("forest.fruit", { count: 9 }))).toBeVisible();
      await expect(page.getByLabel(t("forest.streak", { count: 1 }))).toBeVisible();
      await expect(firstTree).toBeVisible();
    });
  });
}
