import { screen } from "@testing-library/react-native";

import { readSnapshotForest } from "../../dev/node/contentSnapshot";
import { getSpelling } from "../../domain/content";
import { killApp, launchApp, launchLearner, pressButton } from "../support/app";
import { readPrompt } from "../support/study";
import { openForest, pressCardButton, queryForestCard } from "../support/vip";

test("the Idioms forest leads to Membership, and after a purchase downloads and opens offline", async () => {
  const { device } = await launchLearner();

  await openForest("idioms");
  expect(screen.getByRole("heading", { name: "Membership" })).toBeOnTheScreen();

  await pressButton("Subscribe for $29.99 a year");
  await pressButton("Explore the forests");
  await pressCardButton("idioms", "Download");
  expect(await queryForestCard("idioms").findByText("Available offline")).toBeOnTheScreen();

  await killApp(device);
  device.setConnected(false);
  await launchApp(device);
  await openForest("idioms");
  await pressButton("Start today");
  await pressButton("Plant it");
  expect(readSnapshotForest("idioms").words.map(getSpelling)).toContain(await readPrompt());
});
