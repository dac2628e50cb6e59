import { fireEvent, screen } from "@testing-library/react-native";

import { FontFamily } from "../../constants/Type";
import { CATALOGS } from "../../locales";
import {
  advanceTime,
  createLearnerContext,
  killApp,
  launchApp,
  launchLearner,
  pressButton,
  waitForSync,
} from "../support/app";
import { createProgress, createWord, findCorrectCount } from "../support/fixtures";
import { findN5Word, N5_WORDS } from "../support/seedLearner";
import { answerQuestions, chooseOption, completeLesson, findOption } from "../support/study";

const WORD_IDS = N5_WORDS.slice(0, 20).map((word) => word.id);
const SCHOOL = findN5Word("学校");

async function startReview(
  progress = WORD_IDS.slice(0, 3).map((wordId) => createProgress(wordId)),
  settings = {}
) {
  const context = await launchLearner({ progress, settings });
  await pressButton("Start today");
  return context;
}

async function closeAndSync() {
  await pressButton("Close");
  await waitForSync();
}

describe("a second tap after 80 ms", () => {
  // The first press takes 6 ms to settle.
  const REMAINING_DELAY_MS = 74;

  test("on an option records one event and does not press the button that appears under it", async () => {
    const { account } = await startReview();
    await chooseOption(true);
    await advanceTime(REMAINING_DELAY_MS);

    fireEvent.press(screen.getAllByTestId("answer-option")[0]);
    fireEvent.press(screen.getByRole("button", { name: "Continue" }));

    expect(screen.getByText("1 / 3")).toBeOnTheScreen();
    await closeAndSync();
    expect(account.events.size).toBe(1);
  });

  test("on Continue does not answer the next question", async () => {
    const { account } = await startReview();
    await answerQuestions(1);
    await advanceTime(REMAINING_DELAY_MS);

    fireEvent.press(await findOption(true));

    await closeAndSync();
    expect(account.events.size).toBe(1);
  });
});

test("the first review of words that were planted together mixes the question modes", async () => {
  const { account } = await startReview(
    WORD_IDS.slice(0, 6).map((wordId) => createProgress(wordId, { stage: 1, correctCount: 1 }))
  );

  await answerQuestions(6);
  await waitForSync();

  const modes = new Set(account.events.list().map((event) => event.mode));
  expect(modes).toEqual(new Set(["meaning", "reading", "text_fallback"]));
});

test("undo removes the answer with its event and its stage change", async () => {
  const { account } = await startReview([createProgress(SCHOOL.id)]);
  await chooseOption(false);

  await pressButton("Undo");

  await closeAndSync();
  expect(account.events.size).toBe(0);
  expect(account.progress.get(SCHOOL.id).stage).toBe(3);
});

test("an answer survives a kill before Continue", async () => {
  const { account, device } = await startReview([createProgress(SCHOOL.id)]);
  await chooseOption(true);

  await killApp(device);
  await launchApp(device);

  expect(account.events.size).toBe(1);
  expect(account.progress.get(SCHOOL.id).stage).toBe(4);
});

test("a wrong answer shows the word's card", async () => {
  await startReview([createProgress(SCHOOL.id)]);
  expect(screen.queryByText(SCHOOL.exampleTranslation)).not.toBeOnTheScreen();

  await chooseOption(false);

  expect(screen.getByText(SCHOOL.exampleTranslation)).toBeOnTheScreen();
});

describe("a typed reading", () => {
  const getField = () => screen.getByLabelText("Answer in kana or romaji");
  const startTypedReview = () =>
    startReview(
      [
        createProgress(SCHOOL.id, {
          stage: 4,
          correctCount: findCorrectCount(SCHOOL.id, "reading"),
        }),
      ],
      {
        typedReadingsOn: true,
      }
    );

  test.each(["", "gakk"])("of %j is asked again without a penalty", async (invalidInput) => {
    const { account } = await startTypedReview();

    for (const input of [invalidInput, "gakkou"]) {
      fireEvent.changeText(getField(), input);
      await pressButton("Check");
    }

    await closeAndSync();
    expect(account.events.list()).toMatchObject([{ mode: "reading", correct: true }]);
  });

  test("keeps exactly what an IME sends", async () => {
    await startTypedReview();

    for (const text of ["が", "がｋ", "がっこう", "学校"]) {
      fireEvent.changeText(getField(), text);
      expect(getField()).toHaveDisplayValue(text);
    }
  });
});

test("a word claimed known starts at stage 5 and leaves today's count of new words open", async () => {
  const { account } = await launchLearner({ forestWordIds: WORD_IDS });
  await pressButton("Start today");

  await pressButton("I know this");
  await completeLesson(2);
  await answerQuestions(1);

  await closeAndSync();
  expect(account.progress.get(WORD_IDS[0]).stage).toBe(5);
  expect(screen.getByText("3 new · 0 due")).toBeOnTheScreen();
});

describe("a verification question", () => {
  async function startVerification() {
    const { account, device } = await createLearnerContext();
    account.diagnosis = {
      id: "diagnosis",
      level: "N5",
      knownWordIds: WORD_IDS,
      unknownWordIds: [],
      updatedAt: 1,
    };
    await launchApp(device);
    await pressButton("Spot check");
    return account;
  }

  test("adds only a missed word to the forest", async () => {
    const account = await startVerification();

    await answerQuestions(1, true);
    await answerQuestions(1, false);
    await closeAndSync();

    expect(account.memberships.list()).toMatchObject([{ wordId: WORD_IDS[1] }]);
  });

  test("keeps its answer when the learner closes the round before Continue", async () => {
    const account = await startVerification();

    await chooseOption(false);
    await closeAndSync();

    expect(account.memberships.list()).toMatchObject([{ wordId: WORD_IDS[0] }]);
  });

  test("stores nothing after Undo", async () => {
    const account = await startVerification();

    await chooseOption(false);
    await pressButton("Undo");
    await closeAndSync();

    expect(account.verifications.list()).toEqual([]);
  });
});

test("a round continues in the language that another device has chosen meanwhile", async () => {
  const { account } = await startReview();
  await answerQuestions(1);

  account.settings = { ...account.settings, uiLocale: "ko", updatedAt: Date.now() };
  await waitForSync();

  expect(await screen.findByText(CATALOGS.ko.study.unknown)).toBeOnTheScreen();
  expect(screen.getByText("2 / 3")).toBeOnTheScreen();
});

test("a Chinese interface shows a Japanese word in the Japanese font", async () => {
  const word = createWord({
    id: "w99999",
    kanji: "誤りを直す",
    kana: "あやまりをなおす",
    meanings: ["改正错误"],
  });
  const { server, device } = await createLearnerContext({
    settings: { uiLocale: "zh-Hans" },
    forestWordIds: [word.id],
  });
  server.listWords = (level) => (level === "N5" ? [word] : []);
  await launchApp(device);

  await pressButton("开始今日学习");

  expect(screen.getByText("誤りを直す")).toHaveStyle({ fontFamily: FontFamily.japanese });
  expect(screen.getByText("改正错误")).not.toHaveStyle({ fontFamily: FontFamily.japanese });
});
