import { act, screen, userEvent } from "@testing-library/react-native";

import { readSnapshotForest } from "../../dev/node/contentSnapshot";
import { listGroupWordIds } from "../../domain/themed/groups";
import {
  killApp,
  launchApp,
  launchLearner,
  navigateTo,
  pressButton,
  waitForSync,
} from "../support/app";
import { createProgress } from "../support/fixtures";
import { answerQuestions } from "../support/study";
import { launchMember, openForest, pressCardButton, queryForestCard } from "../support/vip";

const IDIOM_COUNT = readSnapshotForest("idioms").words.length;

test("the forest list keeps its word counts for an offline launch", async () => {
  const { device } = await launchLearner();
  await navigateTo("/forests");
  await killApp(device);
  device.setConnected(false);
  await launchApp(device);
  await navigateTo("/forests");
  expect(
    queryForestCard("idioms").getByText(new RegExp(`^${IDIOM_COUNT} words · [\\d.]+ MB$`))
  ).toBeOnTheScreen();
});

test("the personal forest leads a learner without a plan to the levels", async () => {
  await launchLearner({ plan: null });
  await openForest("personal");
  expect(screen.getByRole("button", { name: "N3" })).toBeOnTheScreen();
});

test.each(["kanji", "idioms", "loanwords", "advanced"] as const)(
  "a review in the %s forest moves its word to the next stage",
  async (forestId) => {
    const wordId = listGroupWordIds(readSnapshotForest(forestId).groups)[0]!;
    const { account } = await launchMember({ progress: [createProgress(wordId, { stage: 3 })] });
    await openForest(forestId);
    await pressButton("Start today");
    await answerQuestions(1);
    await waitForSync();
    expect(account.progress.list()).toMatchObject([{ wordId, stage: 4 }]);
  }
);

test("a download without space says so, and resumes once there is space", async () => {
  const { services } = await launchMember();
  const { getAvailableBytes } = jest.mocked(services.audioFiles);
  await navigateTo("/forests");
  getAvailableBytes.mockResolvedValue(0);
  await pressCardButton("idioms", "Download");
  expect(queryForestCard("idioms").getByRole("alert")).toHaveTextContent(/Not enough space/);
  getAvailableBytes.mockResolvedValue(2 ** 30);
  await pressCardButton("idioms", "Resume");
  expect(await queryForestCard("idioms").findByText("Available offline")).toBeOnTheScreen();
});

test("a double tap on Download does not press the button that replaces it", async () => {
  await launchMember();
  await navigateTo("/forests");

  await pressCardButton("idioms", "Download");
  // fireEvent would pass a blocked press on to ForestCard's onPress prop, which a touch cannot do.
  await userEvent.press(
    queryForestCard("idioms").getByRole("button", { name: /^(Cancel|Remove)$/ })
  );
  await waitForSync();

  expect(queryForestCard("idioms").getByText("Available offline")).toBeOnTheScreen();
});

test("a download is removed after a confirmation", async () => {
  const { services } = await launchMember();
  await navigateTo("/forests");
  await pressCardButton("idioms", "Download");
  await pressCardButton("idioms", "Remove");
  expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  expect(queryForestCard("idioms").getByText("Not downloaded")).toBeOnTheScreen();
});

test("an offline kanji lesson shows the kanji's strokes once, before its words", async () => {
  const { device } = await launchMember();
  await navigateTo("/forests");
  await pressCardButton("kanji", "Download");
  await queryForestCard("kanji").findByText("Available offline");
  await act(async () => device.setConnected(false));
  await openForest("kanji");
  await pressButton("Start today");
  expect(await screen.findByRole("button", { name: "Replay stroke order" })).toBeOnTheScreen();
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
