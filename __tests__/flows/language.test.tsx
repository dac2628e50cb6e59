import { act, screen } from "@testing-library/react-native";

import { CATALOGS } from "../../locales";
import { launchLearner, navigateTo, pressButton, waitForSync } from "../support/app";

async function openSettingsOffline() {
  const { device } = await launchLearner({});
  await waitForSync();
  await act(async () => device.setConnected(false));
  await navigateTo("/settings");
}

test("after an offline language change, Settings says that the meanings are pending", async () => {
  await openSettingsOffline();

  await pressButton(/Language/);
  await pressButton("ไทย", "radio");

  expect(await screen.findByText(CATALOGS.th.settings.meaningsPending)).toBeOnTheScreen();
});

test("offline, Settings has no note while the cached meanings are in the interface locale", async () => {
  await openSettingsOffline();

  expect(await screen.findByText("Language")).toBeOnTheScreen();
  expect(screen.queryByText(CATALOGS.en.settings.meaningsPending)).not.toBeOnTheScreen();
});
