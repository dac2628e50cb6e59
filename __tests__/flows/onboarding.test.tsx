import { fireEvent, screen } from "@testing-library/react-native";

import { readSnapshotWords } from "../../dev/node/contentSnapshot";
import {
  createTestContext,
  killApp,
  launchApp,
  launchLearner,
  navigateTo,
  pressButton,
  signInByEmail,
  waitForSync,
} from "../support/app";
import { createProgress } from "../support/fixtures";
import { N5_WORDS } from "../support/seedLearner";
import { chooseOption } from "../support/study";

async function startDiagnosis(level) {
  const context = await createTestContext();
  await launchApp(context.device);
  await signInByEmail();
  await pressButton(new RegExp(level));
  return context;
}

async function missEveryN5Item() {
  const context = await startDiagnosis("N5");
  for (let missCount = 0; missCount < 3; missCount += 1) {
    await pressButton("I don’t know");
  }
  return context;
}

test("a wrong sign-in code is explained", async () => {
  const { device } = await createTestContext();
  await launchApp(device);
  await pressButton("Continue with email");
  fireEvent.changeText(screen.getByLabelText("Email address"), " learner＠example.com ");
  await pressButton("Send code");

  fireEvent.changeText(screen.getByLabelText("Six-digit code"), "000 000");
  await pressButton("Sign in");

  expect(screen.getByRole("alert")).toHaveTextContent(/That code isn’t right/);
});

test("an interrupted diagnosis resumes at its next item", async () => {
  const { device } = await startDiagnosis("N4");
  await chooseOption(true);
  await chooseOption(true);

  await killApp(device);
  await launchApp(device);
  await pressButton(/Continue your diagnosis/);

  expect(screen.getByText("3 / 60")).toBeOnTheScreen();
});

test("an N5 diagnosis without a correct answer suggests the Beginner Forest", async () => {
  await missEveryN5Item();

  expect(screen.getByRole("button", { name: "Start with kana" })).toBeOnTheScreen();
});

test("a target score outside 80 to 180 is refused", async () => {
  const { account } = await launchLearner();
  await navigateTo("/plan/edit");
  await pressButton("Target score", "radio");

  fireEvent.changeText(screen.getByLabelText("Score out of 180"), "181");
  await pressButton("Save plan");

  await waitForSync();
  expect(screen.getByRole("alert")).toHaveTextContent("Enter a whole number from 80 to 180.");
  expect(account.plan.goalScore).toBeNull();
});

test("a plan without an exam takes the chosen number of new words", async () => {
  await launchLearner({ forestWordIds: N5_WORDS.map((word) => word.id) });
  await navigateTo("/plan/edit");
  await pressButton("No exam yet", "radio");

  fireEvent.changeText(screen.getByLabelText("New words per day"), "２５");
  await pressButton("Save plan");

  expect(screen.getByText("25 new · 0 due")).toBeOnTheScreen();
});

test("skipping the diagnosis of a new level keeps started words and adds that whole level", async () => {
  const [startedWord, unstartedWord] = N5_WORDS;
  const { account } = await launchLearner({
    progress: [createProgress(startedWord.id)],
    forestWordIds: [startedWord.id, unstartedWord.id],
  });
  await navigateTo("/settings");
  await pressButton(/^Level/);
  await pressButton(/N4/);

  await pressButton("Skip");
  await pressButton("Plant my forest");

  const memberIds = account.memberships
    .list()
    .filter(({ isRemoved }) => !isRemoved)
    .map(({ wordId }) => wordId);
  expect(memberIds).toEqual([startedWord, ...readSnapshotWords("N4")].map((word) => word.id));
  expect(screen).toHavePathname("/");
});

test("the first level choice offers to sign out", async () => {
  const { device } = await createTestContext();
  await launchApp(device);
  await signInByEmail();

  await pressButton("Sign out");

  expect(screen).toHavePathname("/welcome");
});

test.each([
  [true, "1 / 60"],
  [false, "Your starting point"],
])("answering %s to the retake confirmation shows %s", async (isConfirmed, expectedText) => {
  const { services } = await missEveryN5Item();
  jest.mocked(services.dialogs.requestConfirmation).mockResolvedValue(isConfirmed);

  await pressButton("Take it again");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a double tap on Make my plan does not save the default plan", async () => {
  await missEveryN5Item();

  await pressButton("Make my plan");
  fireEvent.press(screen.getByRole("button", { name: "Plant my forest" }));
  await waitForSync();

  expect(screen).toHavePathname("/plan/new");
});

test("a double tap on Save plan closes one screen", async () => {
  await launchLearner();
  await navigateTo("/settings");
  await navigateTo("/plan/edit");
  await waitForSync();

  const saveButton = screen.getByRole("button", { name: "Save plan" });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitForSync();

  expect(screen).toHavePathname("/settings");
});
