import { expect, test } from "@playwright/test";

import { getButton, readServerData, signInAs } from "./support/app";
import { chooseOption } from "./support/study";

test("five offline reviews show the banner, and reach PostgreSQL when the connection returns", async ({
  page,
  context,
}) => {
  const banner = page
    .getByText("Offline — your answers will sync later.")
    .filter({ visible: true });
  const countServerEvents = async () => (await readServerData(page)).events.length;
  await signInAs(page, "N4, day 45");
  await getButton(page, "Start today").waitFor();
  const initialCount = await countServerEvents();

  await context.setOffline(true);
  await getButton(page, "Start today").click();
  for (let index = 0; index < 5; index += 1) {
    await chooseOption(page);
    await getButton(page, "Continue").click();
  }
  await expect(banner).toBeVisible();
  expect(await countServerEvents()).toBe(initialCount);

  await context.setOffline(false);
  await expect(banner).toBeHidden();
  await expect.poll(countServerEvents).toBe(initialCount + 5);
});
