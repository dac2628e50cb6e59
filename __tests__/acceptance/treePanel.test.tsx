import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { formatMeanings } from "../../domain/content";
import { launchLearner, layOutLists, pressButton, settleScreen } from "../support/app";
import { N5_WORDS } from "../support/seedLearner";

async function openFirstTree() {
  await launchLearner({ forestWordIds: N5_WORDS.slice(0, 60).map((word) => word.id) });
  await layOutLists();
  await pressButton(/^Tree 1 /);
}

async function swipeDown(translationY: number) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId("panel-swipe"), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY },
    ]);
  });
  await settleScreen();
}

test("tapping another tree switches the open panel to it", async () => {
  await openFirstTree();
  expect(screen.getByText("Tree 1 · Unplanted")).toBeOnTheScreen();

  await pressButton(/^Tree 2 /);

  expect(screen.getByText("Tree 2 · Unplanted")).toBeOnTheScreen();
  expect(screen.getByText(formatMeanings(N5_WORDS[20]!))).toBeOnTheScreen();
  expect(screen.queryByText("Tree 1 · Unplanted")).not.toBeOnTheScreen();
});

test("swiping down closes the panel", async () => {
  await openFirstTree();

  await swipeDown(200);

  expect(screen.queryByText("Tree 1 · Unplanted")).not.toBeOnTheScreen();
});

test("a short drag leaves the panel open", async () => {
  await openFirstTree();

  await swipeDown(20);

  expect(screen.getByText("Tree 1 · Unplanted")).toBeOnTheScreen();
});
