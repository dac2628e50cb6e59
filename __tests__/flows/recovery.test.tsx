import { screen } from "@testing-library/react-native";

import { CATALOGS } from "../../locales";
import {
  createLearnerContext,
  killApp,
  launchApp,
  launchLearner,
  layOutLists,
  navigateTo,
  pressButton,
  resumeApp,
} from "../support/app";
import { createErrorResponse } from "../support/FakeServer";
import { createProgress } from "../support/fixtures";
import { N5_WORDS } from "../support/seedLearner";
import { answerQuestions, chooseOption } from "../support/study";

const ONE_DUE_WORD = { progress: [createProgress(N5_WORDS[0]!.id)] };

test("a cold start without a network opens the forest, and an answer survives a kill", async () => {
  const { account, device } = await launchLearner(ONE_DUE_WORD);
  await killApp(device);
  device.setConnected(false);
  await launchApp(device);
  expect(screen.getAllByText(CATALOGS.en.common.offline)[0]).toBeOnTheScreen();
  await pressButton("Start today");
  await chooseOption(true);
  await killApp(device);

  device.setConnected(true);
  await launchApp(device);
  expect(account.events.size).toBe(1);
  expect(account.progress.list()).toMatchObject([{ stage: 4 }]);
});

test("a word that is not cached shows as unavailable, and is not due", async () => {
  await launchLearner({ progress: [...ONE_DUE_WORD.progress, createProgress("w99999")] });
  expect(screen.getByText(/1 due/)).toBeOnTheScreen();
  await layOutLists();
  await pressButton(/Tree 1/);
  expect(await screen.findByText("Unavailable offline")).toBeOnTheScreen();
});

test("returning to the foreground pulls another device's progress", async () => {
  const { account } = await launchLearner(ONE_DUE_WORD);
  account.progress.merge([createProgress(N5_WORDS[1]!.id)]);
  await resumeApp();
  expect(screen.getByText(/2 due/)).toBeOnTheScreen();
});

test("a failed write is shown, and a tap stores the answer", async () => {
  const { account, device, services } = await launchLearner(ONE_DUE_WORD);
  const setItem = jest
    .spyOn(services.keyValueStorage, "setItem")
    .mockRejectedValue(new Error("SQLITE_FULL"));
  await pressButton("Start today");
  await answerQuestions(1);
  setItem.mockRestore();
  await pressButton(CATALOGS.en.common.saveFailed);
  expect(screen.queryByText(CATALOGS.en.common.saveFailed)).not.toBeOnTheScreen();

  await killApp(device);
  await launchApp(device);
  expect(account.events.size).toBe(1);
});

test("unreadable data is replaced from the account only when the learner agrees", async () => {
  const { account, device, services } = await launchLearner(ONE_DUE_WORD);
  jest.mocked(services.errorReporter.reportError).mockImplementation();
  await killApp(device);
  const key = `learner:${account.user.id}:progress:0`;
  device.storedValues.set(key, "[[");
  await launchApp(device);
  expect(device.storedValues.get(key)).toBe("[[");

  await pressButton("Restore from my account");
  expect(await screen.findByText(/1 due/)).toBeOnTheScreen();
});

test("a refused first sync shows the reason and a retry", async () => {
  const { server, device } = await createLearnerContext(ONE_DUE_WORD);
  jest
    .spyOn(server.routes, "GET /sync")
    .mockReturnValueOnce(createErrorResponse(429, "rate_limited"));
  await launchApp(device);
  expect(screen.getByText(CATALOGS.en.common.errors.rateLimited)).toBeOnTheScreen();
  await pressButton("Try again");
  expect(await screen.findByText("Start today")).toBeOnTheScreen();
});

test("a render error is reported, and offers a way back in the learner's language", async () => {
  const { common, forest } = CATALOGS.th;
  const { server, services } = await launchLearner({
    ...ONE_DUE_WORD,
    settings: { uiLocale: "th" },
  });
  const reportError = jest.mocked(services.errorReporter.reportError).mockImplementation();
  const logError = jest.spyOn(console, "error").mockImplementation();
  server.routes["GET /sources"] = () => ({ recordings: null });
  await navigateTo("/sources");
  expect(await screen.findByText(common.errors.crash)).toBeOnTheScreen();
  expect(reportError.mock.calls).toEqual([[expect.any(TypeError)]]);
  logError.mockRestore();

  await pressButton(common.backToForest);
  expect(await screen.findByText(forest.today.start)).toBeOnTheScreen();
});
