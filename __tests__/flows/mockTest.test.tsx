import { act, screen } from "@testing-library/react-native";

import { MINUTE_MS } from "../../domain/time/duration";
import {
  advanceTime,
  createLearnerContext,
  killApp,
  launchApp,
  launchLearner,
  navigateTo,
  pressButton,
  pressElement,
  resumeApp,
  waitForSync,
} from "../support/app";
import { createProgress } from "../support/fixtures";
import { chooseTestOption, completeMockTest, startMockTest } from "../support/mockTest";
import { N5_WORDS } from "../support/seedLearner";
import type { TestDevice } from "../support/TestDevice";

async function relaunchApp(device: TestDevice, absenceMinutes: number) {
  await killApp(device);
  jest.setSystemTime(Date.now() + absenceMinutes * MINUTE_MS);
  await launchApp(device);
}

function findFlag() {
  return screen.findByRole("checkbox", { name: "Flag this question" });
}

async function submitFromOverview() {
  await pressButton("All questions");
  await pressButton("Submit");
}

describe("a running test", () => {
  test("lets the learner go back and change an answer, without feedback", async () => {
    const { device } = await launchLearner();
    const firstItem = (await startMockTest(device))[0]!;
    await chooseTestOption(firstItem, false);
    expect(screen.queryAllByLabelText(/^(Correct|Incorrect)$/)).toEqual([]);

    await pressButton("Next");
    await pressButton("Previous question");
    await chooseTestOption(firstItem, true);
    await submitFromOverview();

    expect(screen.getByText(`${firstItem.points} of 180 points`)).toBeOnTheScreen();
  });

  test("opens a skipped and flagged item from the overview", async () => {
    const { device } = await launchLearner();
    await startMockTest(device);
    await pressElement(findFlag);
    await pressButton("Skip");

    await pressButton("All questions");
    await pressButton("Question 1, Blank, Flagged");

    expect(screen.getByText("1 / 30")).toBeOnTheScreen();
  });

  test("continues when the learner declines to submit unanswered items", async () => {
    const { device, services } = await launchLearner();
    await startMockTest(device);
    jest.mocked(services.dialogs.requestConfirmation).mockResolvedValue(false);

    await submitFromOverview();

    expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ message: "30 questions are still blank and will count as wrong." })
    );
    expect(screen.getByRole("timer")).toBeOnTheScreen();
  });

  test("leaves no score when the learner quits", async () => {
    const { device, account } = await launchLearner();
    await startMockTest(device);

    await pressButton("Close");
    await advanceTime(21 * MINUTE_MS);

    expect(screen.getByText("Start the N5 test")).toBeOnTheScreen();
    expect(account.mockTests.list()).toEqual([]);
  });
});

describe("an interrupted test", () => {
  test("resumes after a kill with its item, answer and flag, and with less time", async () => {
    const { device } = await launchLearner();
    const secondItem = (await startMockTest(device))[1]!;
    await pressButton("Skip");
    await chooseTestOption(secondItem, true);
    await pressElement(findFlag);
    await advanceTime(MINUTE_MS);

    await relaunchApp(device, 5);

    expect(await screen.findByText("2 / 30")).toBeOnTheScreen();
    expect(screen.getAllByRole("radio")[secondItem.answerIndex]).toBeChecked();
    expect(await findFlag()).toBeChecked();
    expect(screen.getByRole("timer")).toHaveTextContent(/^(14:00|13:59)$/);
  });

  test("is submitted when the deadline passed during an absence of 25 minutes", async () => {
    const { device, account } = await launchLearner();
    const firstItem = (await startMockTest(device))[0]!;
    await chooseTestOption(firstItem, true);

    await relaunchApp(device, 25);
    await waitForSync();

    expect(screen.getByText(/^Time ran out/)).toBeOnTheScreen();
    expect(account.mockTests.list()).toMatchObject([
      { score: firstItem.points, durationSec: 1200 },
    ]);
  });

  test("is discarded with a message on a launch 31 minutes later", async () => {
    const { device, account } = await launchLearner();
    await startMockTest(device);

    await relaunchApp(device, 31);
    await waitForSync();

    expect(screen.getByText("Your test was discarded")).toBeOnTheScreen();
    expect(account.mockTests.list()).toEqual([]);
  });

  test("is discarded after 31 minutes in the background", async () => {
    const { device } = await launchLearner();
    await startMockTest(device);

    jest.setSystemTime(Date.now() + 31 * MINUTE_MS);
    await resumeApp();

    expect(screen.getByText("Your test was discarded")).toBeOnTheScreen();
  });
});

describe("test content", () => {
  test("of a cached level works offline, and the score syncs on reconnection", async () => {
    const { device, account } = await launchLearner();
    await waitForSync();
    await killApp(device);
    device.setConnected(false);
    await launchApp(device);

    await startMockTest(device);
    await submitFromOverview();
    expect(screen.getByText("80 points to go")).toBeOnTheScreen();
    expect(account.mockTests.list()).toEqual([]);

    await act(async () => device.setConnected(true));
    await waitForSync();
    expect(account.mockTests.list()).toMatchObject([{ score: 0 }]);
  });

  test("that is not cached is reported offline, and downloads on reconnection", async () => {
    const { device, server } = await createLearnerContext();
    const examItemsRoute = server.routes["GET /exam-items"]!;
    server.routes["GET /exam-items"] = () => {
      device.setConnected(false);
      throw new TypeError("Network request failed");
    };
    await launchApp(device);
    await navigateTo("/mock-test");
    await pressButton("N4", "radio");
    expect(screen.getByText("These words aren’t on this phone yet")).toBeOnTheScreen();

    server.routes["GET /exam-items"] = examItemsRoute;
    await act(async () => device.setConnected(true));
    await pressButton("Start the N4 test");

    expect(await screen.findByText("1 / 30")).toBeOnTheScreen();
  });

  test("with too few items is explained and reported", async () => {
    const { device, server, services } = await createLearnerContext();
    server.routes["GET /exam-items"] = () => ({ version: 1, items: [] });
    const reportError = jest.mocked(services.errorReporter.reportError).mockImplementation();
    await launchApp(device);
    await navigateTo("/mock-test");

    await pressButton("Start the N5 test");

    expect(screen.getByRole("alert")).toHaveTextContent(/^N5 doesn’t have enough questions/);
    expect(reportError).toHaveBeenCalledWith(
      expect.objectContaining({ message: "An N5 test needs 4 paraphrase items, found 0" })
    );
  });
});

describe("the result", () => {
  async function completeWithTwoMisses() {
    const { device, account } = await launchLearner();
    const items = await startMockTest(device);
    await completeMockTest(items, (_, itemIndex) => itemIndex >= 2);
    return { account, items };
  }

  async function submitWithStartedWords() {
    const progress = N5_WORDS.map((word) => createProgress(word.id));
    const { device, account } = await launchLearner({ progress });
    await chooseTestOption((await startMockTest(device))[0]!, true);
    await submitFromOverview();
    return { account, progress };
  }

  test("lists every item with its grade", async () => {
    await completeWithTwoMisses();

    expect(screen.getAllByLabelText("Correct")).toHaveLength(30);
    expect(screen.getAllByLabelText("Incorrect")).toHaveLength(2);
    expect(screen.getByText("8 / 10")).toBeOnTheScreen();
  });

  test("adds the missed words to the forest with one tap", async () => {
    const { account, items } = await completeWithTwoMisses();

    await pressButton("Plant 2 missed");
    await waitForSync();

    expect(screen.getByText("Plant it")).toBeOnTheScreen();
    expect(account.memberships.list()).toMatchObject([
      { wordId: items[0]!.wordId },
      { wordId: items[1]!.wordId },
    ]);
  });

  test("writes no progress and no review event", async () => {
    const { account, progress } = await submitWithStartedWords();

    await waitForSync();

    expect(account.progress.list()).toEqual(progress);
    expect(account.events.list()).toEqual([]);
  });

  test("offers practice of the missed words that are started", async () => {
    await submitWithStartedWords();

    await pressButton(/^Practice \d+$/);

    expect(await screen.findByText("1 / 20")).toBeOnTheScreen();
  });
});
