import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  createLearnerContext,
  launchApp,
  pressButton,
  waitForSync,
} from "../support/app";
import { createProgress, findCorrectCount } from "../support/fixtures";
import { findN5Word, N5_WORDS } from "../support/seedLearner";
import { answerQuestions } from "../support/study";

async function openListeningQuestion(playRecording: () => Promise<void>) {
  const wordId = findN5Word("学校").id;
  const context = await createLearnerContext({
    progress: [createProgress(wordId, { correctCount: findCorrectCount(wordId, "listening") })],
  });
  context.server.listWords = (level) =>
    level === "N5" ? N5_WORDS.map((word) => ({ ...word, audioUrl: `/audio/${word.id}.mp3` })) : [];
  jest
    .mocked(context.services.audioFiles.downloadRecording)
    .mockRejectedValue(new Error("Blocked"));
  jest.mocked(context.services.audioPlayer.playRecording).mockImplementation(playRecording);
  await launchApp(context.device);
  await pressButton("Start today");
  return context;
}

test("a recording that never starts becomes a text question within 3 seconds", async () => {
  await openListeningQuestion(() => new Promise(() => {}));
  expect(screen.queryByText("がっこう")).not.toBeOnTheScreen();

  await advanceTime(2990);

  expect(screen.getByText("がっこう")).toBeOnTheScreen();
});

test("the answer to a question whose recording failed has the mode text_fallback", async () => {
  const { account } = await openListeningQuestion(() => Promise.reject(new Error("Blocked")));

  await answerQuestions(1);
  await waitForSync();

  expect(account.events.list()).toMatchObject([{ mode: "text_fallback", correct: true }]);
});

test("a recording that plays stays a listening question until the learner asks for text", async () => {
  await openListeningQuestion(async () => {});
  await advanceTime(5000);
  expect(screen.queryByText("がっこう")).not.toBeOnTheScreen();

  await pressButton("Show as text");

  expect(screen.getByText("がっこう")).toBeOnTheScreen();
});
