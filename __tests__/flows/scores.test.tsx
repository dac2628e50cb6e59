import { screen, within } from "@testing-library/react-native";

import { DAY_MS } from "../../domain/time/duration";
import { launchLearner, navigateTo, pressButton } from "../support/app";
import { createMockTest, createProgress, createWordIds, NOW, TODAY } from "../support/fixtures";
import type { LearnerSeed } from "../support/seedLearner";
import { CAPTURED_IMAGE_URI } from "../support/TestDevice";

const SEED: LearnerSeed = {
  plan: { goalType: "score", goalScore: 100 },
  mockTests: [
    createMockTest("at-goal", { score: 100 }),
    createMockTest("below-goal", { score: 99, at: NOW - 2 * DAY_MS }),
    createMockTest("other-level", { level: "N4", score: 60, at: NOW - 3 * DAY_MS }),
  ],
};

async function openHistory(seed = SEED) {
  const context = await launchLearner(seed);
  await navigateTo("/progress");
  await pressButton("History");
  return context;
}

async function openScoreCard(seed = SEED) {
  const context = await openHistory(seed);
  await pressButton(/100 \/ 180/);
  return context;
}

test("the history charts each level's synced scores by date, against that level's goal", async () => {
  await openHistory();
  expect(screen.getByLabelText("N5 goal 100; Jan 9: 99; Jan 10: 100")).toBeOnTheScreen();

  await pressButton("N4", "radio");

  expect(screen.getByLabelText("N4 goal 90; Jan 8: 60")).toBeOnTheScreen();
});

test.each(["below-goal", "unknown"])(
  "the score card with id %s redirects to the history",
  async (id) => {
    await launchLearner(SEED);

    await navigateTo(`/score-card/${id}`);

    expect(screen.getByRole("heading", { name: "Score history" })).toBeOnTheScreen();
  }
);

test("the score card shows the level, the date and the forest's size on that date", async () => {
  const progress = createWordIds(45).map((wordId, index) =>
    createProgress(wordId, index < 25 ? {} : { introducedOn: TODAY })
  );
  await openScoreCard({ ...SEED, progress });

  const card = within(screen.getByTestId("score-card"));
  expect(card.getByText("JLPT N5 · Goal reached")).toBeOnTheScreen();
  expect(card.getByText("Jan 10, 2027")).toBeOnTheScreen();
  expect(card.getByText("My forest: 2 trees · 25 words")).toBeOnTheScreen();
});

test("saving the score card to photos is confirmed", async () => {
  const { services } = await openScoreCard();

  await pressButton("Save to photos");

  expect(services.photoLibrary.saveImage).toHaveBeenCalledWith(CAPTURED_IMAGE_URI);
  expect(screen.getByText("Saved to your photos.")).toBeOnTheScreen();
});

test("a denied photo permission is explained, with a link to the system settings", async () => {
  const { services } = await openScoreCard();
  jest.mocked(services.photoLibrary.saveImage).mockResolvedValue("denied");

  await pressButton("Save to photos");

  expect(screen.getByRole("alert")).toHaveTextContent(/isn’t allowed to add to your photos/);
  await pressButton("Open system settings");
  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test("a failed capture shows an error and shares nothing", async () => {
  const { services } = await openScoreCard();
  jest.mocked(services.errorReporter.reportError).mockImplementation();
  jest.mocked(services.captureView).mockRejectedValue(new Error("No space left on device"));

  await pressButton("Share");

  expect(screen.getByRole("alert")).toHaveTextContent("That didn’t work. Please try again.");
  expect(services.sharing.shareImage).not.toHaveBeenCalled();
});
