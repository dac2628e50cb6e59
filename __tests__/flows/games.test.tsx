import { fireEvent, screen, within } from "@testing-library/react-native";

import type { GameId } from "../../domain/learner";
import { CATALOGS } from "../../locales";
import {
  createLearnerContext,
  launchApp,
  launchLearner,
  navigateTo,
  pressButton,
  pressElement,
  waitForSync,
} from "../support/app";
import { createProgress } from "../support/fixtures";
import { N5_WORDS } from "../support/seedLearner";
import { completeLesson } from "../support/study";
import { JAPANESE_VOICE } from "../support/TestDevice";

const LEARNED_WORDS = N5_WORDS.slice(0, 10);
const FRIEND = { kanji: "友達", kana: "ともだち", alternateSpellings: ["友だち"] };
const MOTHER = {
  kanji: "母",
  kana: "はは",
  alternateSpellings: [],
  alternateReadings: [],
  meanings: ["mother"],
  exampleJa: "わたしの {母[はは]}は せんせいです。",
  exampleTranslation: "My mother is a teacher.",
  clozeDistractors: ["えき", "やま", "くつ"],
  shufflePhraseRange: { start: 1, end: 3 },
  audioUrl: null,
};

/** Every learned word gets the same content, so the item is known whatever the round's order. */
async function openGame(gameId: GameId, { overrides = {}, hasVoice = true, bestScore = 0 } = {}) {
  const context = await createLearnerContext({
    progress: LEARNED_WORDS.map(({ id }) => createProgress(id)),
  });
  const words = N5_WORDS.slice(0, 60).map((word) =>
    LEARNED_WORDS.includes(word) ? { ...word, ...MOTHER, ...overrides } : word
  );
  context.server.listWords = (level) => (level === "N5" ? words : []);
  context.account.gameScores.merge([{ gameId, bestScore }]);
  jest
    .mocked(context.services.speechSynthesizer.listVoices)
    .mockResolvedValue(hasVoice ? [JAPANESE_VOICE] : []);
  await launchApp(context.device);
  await navigateTo(`/game/${gameId}`);
  await screen.findByText("1 / 10");
  return {
    ...context,
    recognizeSpeech: jest.mocked(context.services.speechRecognizer.recognizeSpeech),
  };
}

async function pressTile(name: string, index = 0) {
  await pressElement(
    async () => within(screen.getByTestId("tile-bank")).getAllByRole("button", { name })[index]!
  );
}

async function typeAnswer(text: string) {
  fireEvent.changeText(screen.getByLabelText("Answer in kana or romaji"), text);
  await pressButton("Check");
}

async function commitAnswer() {
  await pressButton("Continue");
  await waitForSync();
}

test("identical tiles in reverse order are correct and raise a due word", async () => {
  const { account } = await openGame("spelling");

  await pressTile("は", 1);
  await pressTile("は", 0);
  await pressButton("Check");
  await commitAnswer();

  expect(account.events.list()).toMatchObject([{ mode: "game", correct: true }]);
  expect(account.progress.list().filter(({ stage }) => stage === 4)).toHaveLength(1);
});

test("a placed tile returns to the bank when it is pressed", async () => {
  await openGame("kanji");
  await pressTile("母");

  await pressElement(() => screen.findByHintText("Takes the tile back"));

  expect(screen.getByRole("button", { name: "母" })).toBeEnabled();
  expect(screen.getByRole("button", { name: "Check" })).toBeDisabled();
});

test("a wrong sentence is an event that changes no stage", async () => {
  const { account } = await openGame("sentenceBuilding");

  for (const text of ["せんせいです", "母は", "わたしの"]) {
    await pressTile(text);
  }
  await pressButton("Check");
  await commitAnswer();

  expect(account.events.list()).toMatchObject([{ mode: "game", correct: false }]);
  expect(account.progress.list().filter(({ stage }) => stage !== 3)).toEqual([]);
});

test("a cloze shows its translation only after grading", async () => {
  await openGame("cloze");
  expect(screen.queryByText(/mother/)).not.toBeOnTheScreen();

  await pressButton("母");

  expect(screen.getByText(MOTHER.exampleTranslation)).toBeOnTheScreen();
});

test("Undo reverts the throw's point and its event", async () => {
  const { account } = await openGame("rockPaperScissors");
  await pressButton("I don’t know");
  expect(screen.getByLabelText("Monkey 1")).toBeOnTheScreen();

  await pressButton("Undo");
  await waitForSync();

  expect(screen.getByLabelText("Monkey 0")).toBeOnTheScreen();
  expect(account.events.list()).toEqual([]);
});

describe("the summary", () => {
  async function finishRoundWithSixCorrect() {
    const context = await openGame("cloze", { bestScore: 8 });
    for (let itemIndex = 0; itemIndex < 10; itemIndex += 1) {
      await pressButton(itemIndex < 6 ? "母" : "えき");
      await pressButton("Continue");
    }
    return context;
  }

  test("keeps the best score after a lower one", async () => {
    const { account } = await finishRoundWithSixCorrect();

    await waitForSync();

    expect(screen.getByText("6 of 10 correct")).toBeOnTheScreen();
    expect(screen.getByLabelText("8 best score")).toBeOnTheScreen();
    expect(account.gameScores.list()).toEqual([{ gameId: "cloze", bestScore: 8 }]);
  });

  test("starts another round with Play again", async () => {
    await finishRoundWithSixCorrect();

    await pressButton("Play again");

    expect(await screen.findByText("1 / 10")).toBeOnTheScreen();
  });
});

describe("dictation", () => {
  test("a recognizer's alternative in another spelling is correct", async () => {
    const { account, recognizeSpeech } = await openGame("dictation", { overrides: FRIEND });
    recognizeSpeech.mockResolvedValue({ status: "recognized", transcripts: ["共立", "友だち"] });

    await pressButton("Say it");
    await commitAnswer();

    expect(account.events.list()).toMatchObject([{ mode: "game", correct: true }]);
  });

  test.each([
    ["failed", /Didn’t catch that/],
    ["denied", /The microphone is off/],
  ] as const)("a %s recognition is not graded, and typing remains", async (status, message) => {
    const { account, recognizeSpeech } = await openGame("dictation");
    recognizeSpeech.mockResolvedValue({ status });

    await pressButton("Say it");
    expect(screen.getByText(message)).toBeOnTheScreen();
    await typeAnswer("haha");
    await commitAnswer();

    expect(account.events.list()).toMatchObject([{ mode: "game", correct: true }]);
  });

  test("an incorrect transcript is graded only after confirmation", async () => {
    const { recognizeSpeech } = await openGame("dictation");
    recognizeSpeech.mockResolvedValue({ status: "recognized", transcripts: ["学校"] });

    await pressButton("Say it");
    expect(screen.queryByText("Incorrect")).not.toBeOnTheScreen();
    await pressButton("Use this answer");

    expect(screen.getByText("Incorrect")).toBeOnTheScreen();
  });

  test("a typed answer aborts a running recognition", async () => {
    const { recognizeSpeech } = await openGame("dictation");
    recognizeSpeech.mockReturnValue(new Promise(() => {}));
    await pressButton("Say it");

    await typeAnswer("はは");

    expect(recognizeSpeech.mock.calls[0]![0].aborted).toBe(true);
  });

  test("without audio the text form hides the reading and records text_fallback", async () => {
    const { account } = await openGame("dictation", {
      overrides: { kanji: null },
      hasVoice: false,
    });
    expect(await screen.findByText("mother")).toBeOnTheScreen();
    expect(screen.queryByText("はは")).not.toBeOnTheScreen();

    await typeAnswer("haha");
    await commitAnswer();

    expect(account.events.list()).toMatchObject([{ mode: "text_fallback", correct: true }]);
  });
});

test("with too few eligible words a game leads to a lesson of the missing words", async () => {
  const kanjiWordIds = N5_WORDS.filter((word) => word.kanji).map(({ id }) => id);
  const kanaWordIds = N5_WORDS.filter((word) => !word.kanji).map(({ id }) => id);
  await launchLearner({
    progress: [...kanjiWordIds.slice(0, 8), ...kanaWordIds.slice(0, 5)].map((id) =>
      createProgress(id)
    ),
    forestWordIds: [...kanaWordIds.slice(0, 10), ...kanjiWordIds.slice(0, 20)],
  });
  await navigateTo("/games");
  await pressButton(/Tell apart kanji/);
  expect(screen.getByText("Learn 2 more words first")).toBeOnTheScreen();

  await pressButton("Plant new words");
  await completeLesson(2);
  await pressButton("Done");
  await pressButton("Play");

  expect(await screen.findByText("Write it in kanji")).toBeOnTheScreen();
});

test("with no word left to learn in the forest a game leads to the Word Browser", async () => {
  await launchLearner();
  await navigateTo("/game/cloze");

  await pressButton(CATALOGS.en.games.locked.browseWords);

  expect(screen).toHavePathname("/words");
});
