import { screen } from "@testing-library/react-native";

import type { Attempt, AttemptItem } from "../../domain/exam/attempt";
import { navigateTo, pressButton, pressElement } from "./app";
import type { TestDevice } from "./TestDevice";

/** The stored attempt is the tests' answer key. */
function readStoredItems(device: TestDevice) {
  const [, json] = [...device.storedValues].find(([key]) => key.endsWith(":attempt"))!;
  const attempt: Attempt = JSON.parse(json);
  return attempt.items;
}

/** Starts an N5 test from the Progress tab and returns its items. */
export async function startMockTest(device: TestDevice) {
  await navigateTo("/progress");
  await pressButton("Take a test");
  await pressButton("Start the N5 test");
  await screen.findByText("1 / 30");
  return readStoredItems(device);
}

export async function chooseTestOption({ answerIndex, options }: AttemptItem, isCorrect: boolean) {
  const optionIndex = isCorrect ? answerIndex : (answerIndex + 1) % options.length;
  await pressElement(async () => screen.getAllByTestId("answer-option")[optionIndex]!);
}

/** Answers all `items` in order and submits the test. */
export async function completeMockTest(
  items: AttemptItem[],
  shouldAnswerCorrectly: (item: AttemptItem, itemIndex: number) => boolean
) {
  for (const [itemIndex, item] of items.entries()) {
    await chooseTestOption(item, shouldAnswerCorrectly(item, itemIndex));
    await pressElement(() => screen.findByText(/^(Next|Finish)$/));
  }
  await pressButton("Submit");
}
