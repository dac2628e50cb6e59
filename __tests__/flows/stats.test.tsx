import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import {
  createLearnerContext,
  launchApp,
  launchLearner,
  navigateTo,
  pressButton,
} from "../support/app";
import { createEvents, NOW } from "../support/fixtures";
import { N5_WORDS } from "../support/seedLearner";

const N5_WORD_IDS = N5_WORDS.map((word) => word.id);

async function openStats(reviewDates: string[]) {
  await launchLearner({ events: reviewDates.flatMap((localDate) => createEvents(localDate)) });
  await navigateTo("/progress");
  await pressButton("See all stats");
}

test("the Progress tab counts presumed-known words in the known share", async () => {
  const knownWordIds = N5_WORD_IDS.slice(0, N5_WORD_IDS.length / 2);
  const unknownWordIds = N5_WORD_IDS.slice(knownWordIds.length);
  const { account, device } = await createLearnerContext({ forestWordIds: unknownWordIds });
  account.diagnosis = {
    id: randomUUID(),
    level: "N5",
    knownWordIds,
    unknownWordIds,
    updatedAt: NOW,
  };
  await launchApp(device);

  await navigateTo("/progress");

  expect(screen.getByText("On track")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar", { name: "of N5 known" })).toHaveAccessibilityValue({
    now: 50,
  });
});

test("the Progress tab leads a learner without a plan to the level choice", async () => {
  await launchLearner({ plan: null });
  await navigateTo("/progress");

  await pressButton("Make a JLPT plan");

  expect(screen.getByText("Where do you start?")).toBeOnTheScreen();
});

test("the accuracy chart's text alternative lists only the period's days with reviews", async () => {
  await openStats(["2026-12-30", "2027-01-08", "2027-01-10"]);
  expect(screen.getByLabelText("Jan 8: 100%; Jan 10: 100%")).toBeOnTheScreen();

  await pressButton("30 days", "radio");

  expect(screen.getByLabelText("Dec 30: 100%; Jan 8: 100%; Jan 10: 100%")).toBeOnTheScreen();
});

test("the streak calendar goes back as far as the month of the first review", async () => {
  await openStats(["2026-12-30", "2026-12-31", "2027-01-10"]);

  await pressButton("Previous month");

  expect(screen.getByLabelText("Days with reviews: 30, 31")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Previous month" })).not.toBeOnTheScreen();
});
