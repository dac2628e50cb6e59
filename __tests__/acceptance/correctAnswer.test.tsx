import { screen } from "@testing-library/react-native";

import { DAY_MS } from "../../domain/time/duration";
import { launchLearner, pressButton, waitForSync } from "../support/app";
import { createProgress } from "../support/fixtures";
import { findN5Word } from "../support/seedLearner";
import { chooseOption } from "../support/study";

test("a correct answer at stage 3 gives stage 4, due in 7 days", async () => {
  const { id } = findN5Word("学校");
  const { account } = await launchLearner({ progress: [createProgress(id, { stage: 3 })] });

  await pressButton("Start today");
  await chooseOption(true);
  expect(screen.getByText("Back in 7 days")).toBeOnTheScreen();
  await pressButton("Continue");
  await waitForSync();

  const [event] = account.events.list();
  expect(account.progress.get(id)).toMatchObject({ stage: 4, dueAt: event!.at + 7 * DAY_MS });
});
