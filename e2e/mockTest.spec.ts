import { readFile } from "node:fs/promises";

import { expect, test } from "@playwright/test";

import { getButton, openTab, readServerData, signInAs } from "./support/app";
import { chooseTestOption, downloadScoreCard, readStoredItems } from "./support/mockTest";

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

test("a learner takes a whole mock test across a restart, and shares its score card", async ({
  page,
}) => {
  page.on("dialog", (dialog) => dialog.accept());
  await signInAs(page, "N4, day 45");
  await openTab(page, "Progress");
  await getButton(page, "Take a test").click();
  await getButton(page, "Start the N4 test").click();

  for (const [itemIndex, item] of (await readStoredItems(page)).entries()) {
    if (itemIndex === 15) {
      await page.goto("/");
    }
    await expect(page.getByText(`${itemIndex + 1} / 30`)).toBeVisible();
    await chooseTestOption(page, item, item.points > 5);
    await getButton(page, /^(Next|Finish)$/).click();
  }
  await getButton(page, "Submit").click();

  await expect(page.getByText("130 of 180 points")).toBeVisible();
  await expect(page.getByTestId("graded-item")).toHaveCount(30);
  await expect
    .poll(async () => (await readServerData(page)).mockTests)
    .toContainEqual(expect.objectContaining({ level: "N4", score: 130, max: 180 }));

  await getButton(page, "Score history").click();
  await getButton(page, /^130 \/ 180/).click();
  const image = await readFile(await (await downloadScoreCard(page, "Share")).path());
  expect(image.readUInt32BE(PNG_WIDTH_OFFSET) / image.readUInt32BE(PNG_HEIGHT_OFFSET)).toBeCloseTo(
    4 / 5
  );
});
