import { expect, test } from "@playwright/test";

import { GAME_ROUND_SIZE } from "../domain/games/round";
import { GAME_IDS } from "../domain/learner";
import { getButton, openTab, readServerData, signInAs } from "./support/app";
import { answerItem, getGameCard } from "./support/games";

test("a full round of each game ends in a summary and a synced best score", async ({ page }) => {
  test.slow();
  await signInAs(page, "N4, day 45");
  await openTab(page, "Games");

  for (const gameId of GAME_IDS) {
    await test.step(gameId, async () => {
      await getGameCard(page, gameId).getByText("Set a first score").click();
      for (let itemIndex = 0; itemIndex < GAME_ROUND_SIZE; itemIndex += 1) {
        const isCorrect = itemIndex !== 3;
        await answerItem(page, gameId, { isCorrect });
        await expect(page.getByRole("heading")).toHaveText(isCorrect ? "Correct" : "Incorrect");
        await getButton(page, "Continue").click();
      }

      await expect(page.getByRole("heading", { name: "New best score!" })).toBeVisible();
      await expect(page.getByLabel("+9 fruit earned")).toBeVisible();
      await expect(page.getByRole("heading", { name: "Missed" })).toBeVisible();
      await getButton(page, "Done").click();
      await expect(getGameCard(page, gameId)).toContainText("Best 9 / 10");
    });
  }

  await expect
    .poll(async () => (await readServerData(page)).gameScores)
    .toEqual(expect.arrayContaining(GAME_IDS.map((gameId) => ({ gameId, bestScore: 9 }))));
});
