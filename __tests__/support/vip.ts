import { screen, within } from "@testing-library/react-native";

import type { ForestId } from "../../domain/content";
import { MINUTE_MS } from "../../domain/time/duration";
import { createLearnerContext, launchApp, navigateTo, pressElement } from "./app";
import { NOW } from "./fixtures";
import type { LearnerSeed } from "./seedLearner";

export const MEMBERSHIP_DURATION_MS = MINUTE_MS;

export async function launchMember(seed?: LearnerSeed) {
  const context = await createLearnerContext(seed);
  context.account.vipExpiresAt = NOW + MEMBERSHIP_DURATION_MS;
  await launchApp(context.device);
  return context;
}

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
