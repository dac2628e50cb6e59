import { act, screen } from "@testing-library/react-native";

import { launchLearner, pressButton, settleScreen, waitForSync } from "../support/app";
import { createProgress } from "../support/fixtures";
import { N5_WORDS } from "../support/seedLearner";
import { answerQuestions } from "../support/study";

const BANNER = "Offline — your answers will sync later.";

test("five offline reviews show the banner, and sync when the connection returns", async () => {
  const { account, device } = await launchLearner({
    progress: N5_WORDS.slice(0, 5).map((word) => createProgress(word.id)),
  });

  await act(async () => device.setConnected(false));
  await pressButton("Start today");
  await answerQuestions(5);
  await waitForSync();
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  expect(account.events.size).toBe(0);

  await act(async () => device.setConnected(true));
  await settleScreen();
  expect(account.events.size).toBe(5);
  expect(screen.queryByText(BANNER)).not.toBeOnTheScreen();
});
