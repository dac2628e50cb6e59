import { act, screen } from "@testing-library/react-native";

import { saveSession } from "../../storage/deviceState";
import {
  killApp,
  launchApp,
  launchLearner,
  layOutLists,
  navigateTo,
  pressButton,
  waitForSync,
} from "../support/app";
import { createEvents, createProgress, createShardClaims, TODAY } from "../support/fixtures";
import { N5_WORDS } from "../support/seedLearner";
import { answerQuestions } from "../support/study";
import { TestDevice } from "../support/TestDevice";

const SHARD_DRAW = 0;
const MAX_FRUIT_DRAW = 0.999;

async function openChest(device: TestDevice, draw: number) {
  device.services.random = () => draw;
  await pressButton("Chest: ready to open");
  await pressButton("Open the chest");
}

test.each([
  ["personal", {}],
  ["beginner", null],
])("a check-in in the %s forest adds 5 fruit and no streak", async (_, plan) => {
  await launchLearner({ plan });
  await pressButton("Check in");
  expect(screen.getByLabelText("5 fruit")).toBeOnTheScreen();
  expect(screen.getByLabelText("0-day streak")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Check in" })).not.toBeOnTheScreen();
});

test("the twentieth answer of the day unlocks the chest", async () => {
  const { device } = await launchLearner({
    events: createEvents(TODAY, 19),
    progress: [createProgress(N5_WORDS[0]!.id)],
  });
  await pressButton("Chest: 19/20 answers");
  expect(screen.getByText("1 answer to go")).toBeOnTheScreen();
  await pressButton("Back to the forest");
  await pressButton("Start today");
  await answerQuestions(1);
  await pressButton("Done");

  await openChest(device, SHARD_DRAW);
  expect(screen.getByText("A companion shard!")).toBeOnTheScreen();
  expect(screen.getByText("1 of 10 shards")).toBeOnTheScreen();
});

test("two offline phones get one check-in and one chest for a day", async () => {
  const { account, server, device } = await launchLearner({ events: createEvents(TODAY, 20) });
  const secondDevice = new TestDevice(server);
  await saveSession(secondDevice.services.secureStorage, server.createSession());

  async function claimOffline(offlineDevice: TestDevice, draw: number) {
    await act(async () => offlineDevice.setConnected(false));
    await pressButton("Check in");
    await openChest(offlineDevice, draw);
    // The kill comes before the opening animation would end.
    await killApp(offlineDevice);
    offlineDevice.setConnected(true);
  }
  await claimOffline(device, MAX_FRUIT_DRAW);
  await launchApp(secondDevice);
  await screen.findByRole("button", { name: "Check in" });
  await claimOffline(secondDevice, SHARD_DRAW);
  expect(account.rewardClaims.size).toBe(0);

  for (const onlineDevice of [device, secondDevice]) {
    await launchApp(onlineDevice);
    await waitForSync();
    await pressButton(`${20 + 5 + 25} fruit`);
    expect(screen.getByText("0 of 10 shards")).toBeOnTheScreen();
    await killApp(onlineDevice);
  }
  expect([...account.rewardClaims.keys()]).toEqual([`checkIn:${TODAY}`, `chest:${TODAY}`]);
});

test("the tenth shard reveals a companion that can move into the forest", async () => {
  const { device } = await launchLearner({
    events: createEvents(TODAY, 20),
    rewardClaims: createShardClaims(9),
  });
  await openChest(device, SHARD_DRAW);
  expect(screen.getByText("Tanuki joins you!")).toBeOnTheScreen();
  await pressButton("Bring to my forest");
  await layOutLists();
  expect(screen.getByLabelText("Your companion: Tanuki")).toBeOnTheScreen();
});

describe("companions and species", () => {
  async function openCompanions() {
    const context = await launchLearner({
      events: createEvents(TODAY, 300),
      rewardClaims: createShardClaims(17),
    });
    await navigateTo("/progress");
    await pressButton("Companions, 7 of 10 shards");
    return context;
  }

  test("show what is missing while they are locked", async () => {
    await openCompanions();

    expect(screen.getByRole("radio", { name: "Owl, 3 more shards" })).toBeDisabled();
    expect(screen.getByRole("radio", { name: "Maple, 1,200 more fruit" })).toBeDisabled();
  });

  test("can be chosen once they are unlocked", async () => {
    const { account } = await openCompanions();

    await pressButton("Tanuki", "radio");
    await pressButton("Cherry", "radio");
    await waitForSync();

    expect(account.settings).toMatchObject({ companionId: "tanuki", treeSpecies: "cherry" });
  });
});

test.each([
  ["Grow it in my forest", "cherry"],
  ["Dismiss", "persimmon"],
])("a fruit milestone is announced until '%s' is pressed", async (buttonName, treeSpecies) => {
  const { account } = await launchLearner({ events: createEvents(TODAY, 295) });
  await pressButton("Check in");
  expect(screen.getByText("New tree: Cherry")).toBeOnTheScreen();
  await pressButton(buttonName);
  await waitForSync();
  expect(screen.queryByText("New tree: Cherry")).not.toBeOnTheScreen();
  expect(account.settings).toMatchObject({ treeSpecies });
});
