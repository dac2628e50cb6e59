import { act, screen } from "@testing-library/react-native";

import { readSnapshotForest } from "../../dev/node/contentSnapshot";
import { MINUTE_MS } from "../../domain/duration";
import { getStudyHref } from "../../hooks/navigation";
import {
  advanceTime,
  createLearnerContext,
  killApp,
  launchApp,
  launchLearner,
  navigateTo,
  pressButton,
} from "../support/app";
import { createErrorResponse } from "../support/FakeServer";
import { createProgress, NOW } from "../support/fixtures";
import type { LearnerSeed } from "../support/seedLearner";
import { answerQuestions } from "../support/study";
import { openForest, queryForestCard } from "../support/vip";

const IDIOM_IDS = readSnapshotForest("idioms").words.map(({ id }) => id);

async function launchMember(seed?: LearnerSeed) {
  const context = await createLearnerContext(seed);
  context.account.vipExpiresAt = NOW + MINUTE_MS;
  await launchApp(context.device);
  return context;
}

test("expiry locks a forest while offline, and renewing brings its progress back", async () => {
  const wordIds = IDIOM_IDS.slice(0, 3);
  const { device } = await launchMember({
    progress: wordIds.map((wordId) => createProgress(wordId)),
  });
  await openForest("idioms");
  expect(await screen.findByText("10 new · 3 due")).toBeOnTheScreen();

  await act(async () => device.setConnected(false));
  await advanceTime(MINUTE_MS);
  expect(screen.getByText("The Idioms forest is locked")).toBeOnTheScreen();
  await navigateTo(getStudyHref({ kind: "review", wordIds }));
  expect(screen.queryByTestId("question-prompt")).not.toBeOnTheScreen();
  await pressButton("Back");

  await act(async () => device.setConnected(true));
  await pressButton("Renew VIP");
  await pressButton(/^Subscribe/);
  await pressButton("Back");
  expect(await screen.findByText("10 new · 3 due")).toBeOnTheScreen();
});

test("Membership explains each failure, and a retry completes an unverified purchase", async () => {
  const { device, server } = await launchLearner();
  await navigateTo("/membership");
  await pressButton("Restore purchases");
  expect(screen.getByRole("alert")).toHaveTextContent(/No active subscription/);

  device.purchaseOutcome = "Fail";
  await pressButton(/^Subscribe/);
  expect(screen.getByRole("alert")).toHaveTextContent(/store couldn’t complete/);

  device.purchaseOutcome = "Cancel";
  await pressButton(/^Subscribe/);
  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();

  device.purchaseOutcome = "Succeed";
  server.routes["POST /billing/verify"] = jest
    .fn(server.routes["POST /billing/verify"])
    .mockReturnValueOnce(createErrorResponse(503, "store_unavailable"));
  await pressButton("Monthly", "radio");
  await pressButton("Subscribe for $4.99 a month");
  expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t confirm your purchase/);
  await pressButton("Try again");
  expect(screen.getByText("Active until Feb 10, 2027")).toBeOnTheScreen();
});

test("the forest list keeps its word counts for an offline launch", async () => {
  const { device } = await launchLearner();
  await navigateTo("/forests");
  await killApp(device);
  device.setConnected(false);
  await launchApp(device);
  await navigateTo("/forests");
  expect(
    queryForestCard("idioms").getByText(new RegExp(`^${IDIOM_IDS.length} words · [\\d.]+ MB$`))
  ).toBeOnTheScreen();
});

test("the personal forest leads a learner without a plan to the levels", async () => {
  await launchLearner({ plan: null });
  await openForest("personal");
  expect(screen.getByRole("button", { name: "N3" })).toBeOnTheScreen();
});

test("a kanji lesson introduces the kanji once, before its words", async () => {
  await launchMember();
  await openForest("kanji");
  await pressButton("Start today");
  expect(await screen.findByText(/^N5 · \d+ strokes?$/)).toBeOnTheScreen();
  await pressButton("Continue");
  await pressButton("Plant it");
  await answerQuestions(1);
  expect(screen.getByRole("button", { name: "Plant it" })).toBeOnTheScreen();
});

test("a homophone lesson shows the words of a reading, then asks within a sentence", async () => {
  await launchMember();
  await openForest("homophones");
  await pressButton("Start today");
  expect(await screen.findByText("Words with this reading")).toBeOnTheScreen();
  await pressButton("Continue");
  await pressButton("Plant it");
  expect(screen.getByText("Which word is this?")).toBeOnTheScreen();
});
