import { expect, test, type Page } from "@playwright/test";

import { readSnapshotWords } from "../dev/node/contentSnapshot";
import { TRACK_IDS } from "../domain/beginner/course";
import { createI18n } from "../locales";
import { getButton, readServerData, signInAs } from "./support/app";
import { completeRound } from "./support/study";

const { t } = createI18n("en");

async function startAsBeginner(page: Page) {
  await signInAs(page, "New");
  await getButton(page, /New to Japanese/).click();
  await expect(page.getByText("10 new · 0 due")).toBeVisible();
}

test("a beginner takes a lesson and a quiz of each track, then plants an N5 word", async ({
  page,
}) => {
  test.slow();
  await startAsBeginner(page);
  await getButton(page, "All lessons").click();

  for (const trackId of TRACK_IDS) {
    const title = t(`beginner.tracks.${trackId}.title`);
    await test.step(title, async () => {
      const trackCard = page.getByRole("group", { name: title });
      const nextLessonButton = getButton(page, new RegExp(`${title} · Lesson`));
      await trackCard.getByRole("button", { name: "Lesson 1" }).click();
      await completeRound(page);
      while (await nextLessonButton.isVisible()) {
        await nextLessonButton.click();
        await expect(getButton(page, "Close")).toBeVisible();
        await completeRound(page);
      }
      await getButton(page, `${title} · Quiz 1`).click();
      await expect(getButton(page, "Close")).toBeVisible();
      await completeRound(page);
      await expect(page.getByRole("heading", { name: "Quiz done" })).toBeVisible();
      await expect(page.getByRole("progressbar", { name: "Accuracy" })).toHaveText("100%");
      await getButton(page, "Done").click();
      await expect(trackCard.getByRole("progressbar")).not.toHaveText("0%");
    });
  }

  await test.step("accept the invitation and take an N5 lesson", async () => {
    await getButton(page, /Move on to N5/).click();
    await getButton(page, "Set up my N5 plan").click();
    await page.getByRole("radio", { name: t("plan.noExam") }).click();
    await getButton(page, t("plan.create")).click();
    await getButton(page, "Start today").click();
    await completeRound(page);
  });

  const [firstN5Word] = readSnapshotWords("N5");
  await expect
    .poll(async () => (await readServerData(page)).progress)
    .toEqual(
      expect.arrayContaining(
        ["hira-a", firstN5Word!.id].map((wordId) => expect.objectContaining({ wordId, stage: 1 }))
      )
    );
});

test.describe("on a small touch screen", () => {
  test.use({ hasTouch: true, viewport: { width: 320, height: 480 } });

  test("a drag on the tracing pad draws, and a drag beside it scrolls", async ({ page }) => {
    await startAsBeginner(page);
    await getButton(page, "Kana chart").click();
    await getButton(page, /^あ, a,/).click();
    const pad = page.getByRole("img", { name: "Tracing pad, 3 strokes" });
    const initialBox = (await pad.boundingBox())!;
    const session = await page.context().newCDPSession(page);

    async function dragUpward(clientX: number) {
      for (let offset = 180; offset >= 20; offset -= 20) {
        await session.send("Input.dispatchTouchEvent", {
          type: offset === 180 ? "touchStart" : "touchMove",
          touchPoints: [{ x: clientX, y: initialBox.y + offset }],
        });
      }
      await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    }

    await dragUpward(initialBox.x + 100);
    await expect(page.getByTestId("traced-path")).toHaveAttribute("d", /^M100 180.*L100 20$/);
    expect(await pad.boundingBox()).toEqual(initialBox);

    await dragUpward(initialBox.x - 30);
    await expect.poll(async () => (await pad.boundingBox())!.y).toBeLessThan(initialBox.y);
  });
});
