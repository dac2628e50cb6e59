import { screen } from "@testing-library/react-native";

import { readSnapshotWords } from "../../dev/node/contentSnapshot";
import { addDays, parseLocalDate } from "../../domain/time/localDate";
import {
  confirmPicker,
  createTestContext,
  launchApp,
  pressButton,
  signInByEmail,
  waitForSync,
} from "../support/app";
import { TODAY } from "../support/fixtures";
import { chooseOption } from "../support/study";

const EXAM_DATE = addDays(TODAY, 67);

async function openPlanWithExamDate() {
  await pressButton("Make my plan");
  await pressButton("Another date", "radio");
  await confirmPicker(parseLocalDate(EXAM_DATE));
}

test("an N4 diagnosis that finds 600 unknown words plans 10 a day for an exam in 67 days", async () => {
  const { server, device } = await createTestContext();
  server.listWords = (level) =>
    level === "N5" || level === "N4" ? readSnapshotWords(level).slice(0, 300) : [];
  await launchApp(device);
  await signInByEmail();
  await pressButton(/N4/);
  for (let missCount = 0; missCount < 6; missCount += 1) {
    await pressButton("I don’t know");
  }
  expect(screen.getByText("About 600 words to learn")).toBeOnTheScreen();

  await openPlanWithExamDate();
  expect(screen.getByLabelText("10 new words a day")).toBeOnTheScreen();

  await pressButton("Plant my forest");
  await waitForSync();
  expect(screen.getByText("10 new · 0 due")).toBeOnTheScreen();
  expect(server.getAccount().plan).toMatchObject({
    targetLevel: "N4",
    examDate: EXAM_DATE,
    newPerDay: 10,
  });
  expect(server.getAccount().memberships.size).toBe(600);
});

test("the estimate from all 60 items on the whole bank sets the pace", async () => {
  const { device } = await createTestContext();
  await launchApp(device);
  await signInByEmail();
  await pressButton(/N4/);
  for (let itemNumber = 1; itemNumber <= 60; itemNumber += 1) {
    await chooseOption(itemNumber % 3 !== 0);
  }
  const unknownCount = Number(screen.getByText(/words to learn/).props.children.replace(/\D/g, ""));

  await openPlanWithExamDate();

  expect(
    screen.getByLabelText(`${Math.ceil(unknownCount / 60)} new words a day`)
  ).toBeOnTheScreen();
});
