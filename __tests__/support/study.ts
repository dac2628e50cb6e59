import { screen, within } from "@testing-library/react-native";

import { findCorrectOptionIndex } from "../../dev/node/answerKey";
import type { Locale } from "../../domain/locale";
import { pressButton, pressElement } from "./app";

export async function readPrompt(): Promise<string> {
  return (await screen.findByTestId("question-prompt")).props.children;
}

function readOptions(): string[] {
  return screen
    .getAllByTestId("answer-option")
    .map((option) => within(option).getAllByText(/./)[0]!.props.children);
}

export async function findOption(isCorrect: boolean, locale: Locale = "en") {
  const correctIndex = findCorrectOptionIndex(await readPrompt(), readOptions(), locale);
  return screen.getAllByTestId("answer-option")[isCorrect ? correctIndex : (correctIndex + 1) % 4]!;
}

/** The test device has no voice, so a listening question shows its text form. */
export async function chooseOption(isCorrect: boolean) {
  await pressElement(() => findOption(isCorrect));
}

export async function answerQuestions(count: number, isCorrect = true) {
  for (let index = 0; index < count; index += 1) {
    await chooseOption(isCorrect);
    await pressButton("Continue");
  }
}

export async function completeLesson(wordCount: number) {
  for (let index = 0; index < wordCount; index += 1) {
    await pressButton("Plant it");
    await answerQuestions(1);
  }
}
