import { act, fireEvent, screen } from "@testing-library/react-native";

import { readSnapshotForest } from "../../dev/node/contentSnapshot";
import { getStudyHref } from "../../hooks/navigation";
import {
  advanceTime,
  killApp,
  launchApp,
  layOutLists,
  navigateTo,
  pressButton,
} from "../support/app";
import { createProgress } from "../support/fixtures";
import type { TestDevice } from "../support/TestDevice";
import {
  launchMember,
  MEMBERSHIP_DURATION_MS,
  openForest,
  pressCardButton,
  queryForestCard,
} from "../support/vip";

const IDIOMS = readSnapshotForest("idioms").words.slice(0, 10);
const IDIOM_IDS = IDIOMS.map(({ id }) => id);

/** A member who has downloaded the Idioms forest and has ten of its words due. */
async function launchWithDueIdioms() {
  const { device } = await launchMember({
    progress: IDIOM_IDS.map((wordId) => createProgress(wordId)),
    forestWordIds: [],
  });
  await navigateTo("/forests");
  await pressCardButton("idioms", "Download");
  await queryForestCard("idioms").findByText("Available offline");
  return device;
}

async function expireOffline(device: TestDevice) {
  await act(async () => device.setConnected(false));
  await advanceTime(MEMBERSHIP_DURATION_MS);
}

test("expiry locks an open forest, and renewing brings its progress back", async () => {
  const device = await launchWithDueIdioms();
  await openForest("idioms");
  await expireOffline(device);
  expect(screen.getByText("The Idioms forest is locked")).toBeOnTheScreen();

  await act(async () => device.setConnected(true));
  await pressButton("Renew VIP");
  await pressButton(/^Subscribe/);
  await pressButton("Back");
  expect(await screen.findByText("10 new · 10 due")).toBeOnTheScreen();
});

test("a download is kept and stays locked after an offline launch", async () => {
  const device = await launchWithDueIdioms();
  await expireOffline(device);
  await killApp(device);
  await launchApp(device);
  await navigateTo("/forests");
  expect(queryForestCard("idioms").getByText("Downloaded · locked")).toBeOnTheScreen();
});

test("expiry takes VIP words out of the due queue", async () => {
  const device = await launchWithDueIdioms();
  await openForest("personal");
  expect(await screen.findByText(/10 due/)).toBeOnTheScreen();
  await expireOffline(device);
  expect(screen.getByText("All done for today")).toBeOnTheScreen();
});

test("a link to a review of VIP words shows no question after expiry", async () => {
  await expireOffline(await launchWithDueIdioms());
  await navigateTo(getStudyHref({ kind: "review", wordIds: IDIOM_IDS }));
  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  expect(screen.queryByTestId("question-prompt")).not.toBeOnTheScreen();
});

test("expiry takes VIP words out of the Word Browser", async () => {
  const device = await launchWithDueIdioms();
  await navigateTo("/words");
  fireEvent.changeText(screen.getByLabelText("Search words"), IDIOMS[0]!.kana);
  await layOutLists();
  expect(screen.getByText(IDIOMS[0]!.kana)).toBeOnTheScreen();
  await expireOffline(device);
  expect(screen.getByText("No words found")).toBeOnTheScreen();
});

test("expiry locks the open detail of a VIP word", async () => {
  const device = await launchWithDueIdioms();
  await navigateTo(`/word/${IDIOMS[0]!.id}`);
  expect(screen.getByText(IDIOMS[0]!.exampleTranslation)).toBeOnTheScreen();
  await expireOffline(device);
  expect(screen.getByText("This word is for VIP members")).toBeOnTheScreen();
});

test("VIP words count for the games only until expiry", async () => {
  const device = await launchWithDueIdioms();
  await navigateTo("/games");
  expect(screen.queryAllByText("10 words to go").length).toBeLessThan(6);
  await expireOffline(device);
  expect(screen.getAllByText("10 words to go")).toHaveLength(6);
});
