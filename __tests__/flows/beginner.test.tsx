import { screen } from "@testing-library/react-native";

import { readSnapshotForest } from "../../dev/node/contentSnapshot";
import { DAY_MS } from "../../domain/time/duration";
import {
  killApp,
  launchApp,
  launchLearner,
  navigateTo,
  pressButton,
  waitForSync,
} from "../support/app";
import { createProgress, NOW } from "../support/fixtures";
import { N5_WORDS } from "../support/seedLearner";
import { answerQuestions } from "../support/study";

const { kanaItems, words } = readSnapshotForest("beginner");
const NOT_DUE = { dueAt: NOW + 2 * DAY_MS };

test("due kana and words share one review round", async () => {
  const itemIds = ["hira-ka", "combo-kitte", N5_WORDS[0]!.id];
  const { account } = await launchLearner({
    progress: itemIds.map((itemId) => createProgress(itemId)),
    forestWordIds: itemIds.slice(-1),
  });
  await pressButton("Start today");
  await answerQuestions(3);
  expect(screen.getByText("3 of 3 correct")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /kitte/ })).toBeOnTheScreen();
  await waitForSync();
  expect([...account.events.values()].map((event) => event.wordId).sort()).toEqual(itemIds.sort());
});

test("a quiz ends today's work, also after a restart", async () => {
  const { device } = await launchLearner({
    plan: null,
    progress: kanaItems.slice(0, 10).map(({ id }) => createProgress(id, NOT_DUE)),
  });
  await pressButton("Start today");
  await answerQuestions(10);
  expect(screen.getByText("Quiz done")).toBeOnTheScreen();
  await waitForSync();
  await killApp(device);
  await launchApp(device);
  expect(await screen.findByText("All done for today")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Keep learning" })).toBeOnTheScreen();
});

test("a finished course leads to plan setup without a diagnosis", async () => {
  await launchLearner({
    plan: null,
    progress: [...kanaItems, ...words].map(({ id }) => createProgress(id, NOT_DUE)),
  });
  await pressButton("Move on to N5");
  expect(await screen.findByText("You can read Japanese kana!")).toBeOnTheScreen();
  await pressButton("Set up my N5 plan");
  expect(await screen.findByRole("radio", { name: "No exam yet" })).toBeOnTheScreen();
});

test("a chart tile names its stage and opens the kana's card", async () => {
  await launchLearner({ plan: null, progress: [createProgress("kata-shi")] });
  await pressButton("Kana chart");
  await pressButton("Katakana", "radio");
  await pressButton("シ, shi, Stage 3 of 7");
  expect(await screen.findByLabelText("Tracing pad, 3 strokes")).toBeOnTheScreen();
});

test.each([
  ["/beginner/kana/unknown", "Kana chart"],
  ["/beginner/track/unknown", "All lessons"],
])("%s redirects to %s", async (path, title) => {
  await launchLearner({ plan: null });
  await navigateTo(path);
  expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen();
});

test("a JLPT word that a learner without a plan has started is reviewed with the course", async () => {
  const wordId = N5_WORDS[0]!.id;
  const { account } = await launchLearner({
    plan: null,
    progress: [createProgress(wordId)],
    forestWordIds: [wordId],
  });

  await pressButton("Start today");
  await answerQuestions(1);
  await waitForSync();

  expect(account.events.list()).toMatchObject([{ wordId }]);
});

test("starting a starter word from its detail leaves it out of the personal forest", async () => {
  const { account } = await launchLearner({ plan: null });
  await navigateTo(`/word/${words[0]!.id}`);

  await pressButton("Plant this word");
  await waitForSync();

  expect(account.memberships.list()).toEqual([]);
});
