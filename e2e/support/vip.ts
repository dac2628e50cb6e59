import type { Page } from "@playwright/test";

import type { ForestId } from "../../domain/content";

export function getForestCard(page: Page, forestId: ForestId) {
  return page.getByTestId(`forest-card-${forestId}`);
}

export async function openForestCard(page: Page, forestId: ForestId) {
  await getForestCard(page, forestId).getByRole("button").first().click();
}

export async function pressCardButton(page: Page, forestId: ForestId, name: string) {
  await getForestCard(page, forestId).getByRole("button", { name, exact: true }).click();
}
