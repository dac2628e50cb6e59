import { readFile } from "node:fs/promises";

import { expect, test } from "@playwright/test";

import { API_URL } from "./playwright.config";
import { getButton, openTab, readServerData, signInAs } from "./support/app";

test("a learner exports their data, then deletes the account from the server and the device", async ({
  page,
}) => {
  await signInAs(page, "N4, day 45");
  await openTab(page, "Settings");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, "Export my data").click(),
  ]);
  const { events } = JSON.parse(await readFile(await download.path(), "utf8"));
  expect(events).toEqual((await readServerData(page)).events);

  page.once("dialog", (dialog) => dialog.accept());
  const [request] = await Promise.all([
    page.waitForRequest(`${API_URL}/account`),
    getButton(page, "Delete account").click(),
  ]);
  await expect(getButton(page, "Continue with email")).toBeVisible();
  const response = await page.request.get(`${API_URL}/account/export`, {
    headers: request.headers(),
  });
  expect(response.status()).toBe(401);
  // A 401 for a download in progress can show Welcome before the erasure has finished.
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toMatch(/learner:|session/);
});
