import { expect, test } from "@playwright/test";

import type { RewardClaim } from "../domain/learner";
import { getButton, readServerData, signInAs } from "./support/app";
import { completeRound } from "./support/study";

test("a learner checks in, earns the chest with a round of reviews and opens it", async ({
  page,
}) => {
  await signInAs(page, "N4, day 45");
  const readClaims = async (): Promise<RewardClaim[]> => (await readServerData(page)).rewardClaims;
  const previousDates = new Set((await readClaims()).map((claim) => claim.localDate));

  await getButton(page, "Check in").click();
  await expect(getButton(page, "Chest: 0/20 answers")).toBeVisible();
  await getButton(page, "Start today").click();
  await completeRound(page);
  await getButton(page, "Done").click();

  await getButton(page, "Chest: ready to open").click();
  await getButton(page, "Open the chest").click();
  await expect(
    page.getByRole("heading", { name: /^(\d+ fruit|A companion shard)!$/ })
  ).toBeVisible();
  await expect
    .poll(async () =>
      (await readClaims())
        .filter((claim) => !previousDates.has(claim.localDate))
        .map((claim) => claim.kind)
        .sort()
    )
    .toEqual(["checkIn", "chest"]);

  await page.goto("/");
  await expect(getButton(page, "Chest: opened today")).toBeVisible();
  await expect(page.getByLabel("Checked in: +5 fruit")).toBeVisible();
});
