import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Services } from "../../services/Services";
import {
  advanceTime,
  launchLearner,
  layOutLists,
  navigateTo,
  pressButton,
  settleScreen,
} from "../support/app";
import { createProgress } from "../support/fixtures";
import { N5_WORDS } from "../support/seedLearner";
import { answerQuestions, chooseOption } from "../support/study";

const DUE_WORDS = { progress: N5_WORDS.slice(0, 2).map((word) => createProgress(word.id)) };

async function listFocusedTexts({ screenReader }: Services) {
  await advanceTime(1000);
  return jest
    .mocked(screenReader.focusElement)
    .mock.calls.map(([element]) => element.props.children);
}

test("a grade is announced", async () => {
  const { services } = await launchLearner(DUE_WORDS);
  await pressButton("Start today");
  await chooseOption(true);
  expect(services.screenReader.announceMessage).toHaveBeenLastCalledWith("Correct");
});

test("a lost connection is announced once, however many screens show its banner", async () => {
  const { device, services } = await launchLearner();
  await act(async () => device.setConnected(false));
  await navigateTo("/stats");
  expect(jest.mocked(services.screenReader.announceMessage).mock.calls).toEqual([
    ["Offline — your answers will sync later."],
  ]);
});

test("a search announces its result count", async () => {
  const { services } = await launchLearner();
  await navigateTo("/words");
  fireEvent.changeText(screen.getByRole("searchbox"), "zzzzzz");
  await settleScreen();
  expect(services.screenReader.announceMessage).toHaveBeenLastCalledWith("0 words");
});

test("the next question takes the focus", async () => {
  const { services } = await launchLearner(DUE_WORDS);
  await pressButton("Start today");
  await advanceTime(1000);
  await answerQuestions(1);
  expect(await listFocusedTexts(services)).toEqual([
    expect.any(String),
    screen.getByRole("heading").props.children,
  ]);
});

test("the tree panel takes the focus when it opens and when it switches", async () => {
  const { services } = await launchLearner({
    forestWordIds: N5_WORDS.slice(0, 40).map((word) => word.id),
  });
  await layOutLists();
  await pressButton(/^Tree 1 /);
  await advanceTime(1000);
  await pressButton(/^Tree 2 /);
  expect(await listFocusedTexts(services)).toEqual(["Tree 1 · Unplanted", "Tree 2 · Unplanted"]);
});
