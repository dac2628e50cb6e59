import { expect, type Page } from "@playwright/test";

import { API_URL } from "../playwright.config";

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

/** Signs in to a fresh account with the history of the test login `label`. */
export async function signInAs(page: Page, label: string) {
  await page.goto("/");
  await Promise.all([
    page.waitForEvent("load", { timeout: 180_000 }),
    getButton(page, label).click(),
  ]);
  await expect(page.getByRole("heading").first()).toBeVisible();
}

export async function readLatestMail(page: Page, email: string) {
  const response = await page.request.get(`${API_URL}/dev/inbox`, { params: { email } });
  return response.json();
}

/** Returns everything that PostgreSQL holds for the signed-in learner. */
export async function readServerData(page: Page) {
  const { token } = JSON.parse(
    (await page.evaluate(() => localStorage.getItem("secure:session")))!
  );
  const response = await fetch(`${API_URL}/account/export`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return response.json();
}
