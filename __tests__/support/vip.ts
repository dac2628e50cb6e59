import { screen, within } from "@testing-library/react-native";

import type { ForestId } from "../../domain/content";
import { navigateTo, pressElement } from "./app";

export function queryForestCard(forestId: ForestId) {
  return within(screen.getByTestId(`forest-card-${forestId}`));
}

export async function pressCardButton(forestId: ForestId, name: string) {
  await pressElement(() => queryForestCard(forestId).findByRole("button", { name }));
}

export async function openForest(forestId: ForestId) {
  await navigateTo("/forests");
  await pressElement(async () => queryForestCard(forestId).getAllByRole("button")[0]!);
}
