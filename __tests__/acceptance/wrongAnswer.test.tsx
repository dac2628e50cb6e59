import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "../../domain/time/duration";
import { advanceTime, launchLearner, pressButton } from "../support/app";
import { createProgress } from "../support/fixtures";
import { findN5Word } from "../support/seedLearner";
import { answerQuestions } from "../support/study";

test("a wrong answer at stage 2 gives stage 1, due again in 10 minutes", async () => {
  const { id } = findN5Word("学校");
  const { account } = await launchLearner({ progress: [createProgress(id, { stage: 2 })] });

  await pressButton("Start today");
  await answerQuestions(1, false);
  await pressButton("Done");
  expect(screen.getByText("All done for today")).toBeOnTheScreen();
  await advanceTime(11 * MINUTE_MS);

  const [event] = account.events.list();
  expect(account.progress.get(id)).toMatchObject({ stage: 1, dueAt: event!.at + 10 * MINUTE_MS });
  expect(screen.getByText("0 new · 1 due")).toBeOnTheScreen();
});
