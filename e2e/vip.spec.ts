import { expect, test } from "@playwright/test";

import { API_URL } from "./playwright.config";
import { getButton, readServerData, signInAs } from "./support/app";
import { completeRound } from "./support/study";
import { getForestCard, openForestCard, pressCardButton } from "./support/vip";

test("a learner buys VIP, downloads the Idioms forest and studies it offline after a restart", async ({
  page,
  context,
}) => {
  await signInAs(page, "New");
  await getButton(page, /^あ/).click();
  await getButton(page, "Forest").click();

  await openForestCard(page, "idioms");
  await expect(page.getByRole("heading", { name: "Membership" })).toBeVisible();
  await getButton(page, /^Subscribe/).click();
  await getButton(page, "Succeed").click();
  await getButton(page, "Explore the forests").click();

  await pressCardButton(page, "idioms", "Download");
  await expect(getForestCard(page, "idioms")).toContainText("Available offline");

  // The page itself needs the network to reload, so only the API is unreachable until then.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto("/");
  await getButton(page, "Forest").click();
  await context.setOffline(true);
  await openForestCard(page, "idioms");
  await getButton(page, "Start today").click();
  await completeRound(page);
  expect((await readServerData(page)).events).toHaveLength(0);

  await page.unrouteAll();
  await context.setOffline(false);
  await expect.poll(async () => (await readServerData(page)).events.length).toBe(10);
});
