import { screen } from "@testing-library/react-native";

import { DAY_MS } from "../../domain/time/duration";
import { addDays } from "../../domain/time/localDate";
import {
  killApp,
  launchApp,
  launchLearner,
  navigateTo,
  pressButton,
  pressElement,
  waitForSync,
} from "../support/app";
import { createEvents, createProgress, NOW, TODAY } from "../support/fixtures";
import { N5_WORDS } from "../support/seedLearner";
import { answerQuestions } from "../support/study";

const WORD_IDS = N5_WORDS.map((word) => word.id);
const FUTURE_DUE_AT = NOW + 20 * DAY_MS;

test("after two weeks away, a note shows the changed pace, target and backlog until dismissed", async () => {
  const { device } = await launchLearner({
    plan: { startDate: "2026-12-01", examDate: addDays(TODAY, 27) },
    forestWordIds: WORD_IDS.slice(0, 330),
    progress: WORD_IDS.slice(0, 130).map((wordId) =>
      createProgress(wordId, { introducedOn: "2026-12-01" })
    ),
    events: createEvents(addDays(TODAY, -15)),
  });
  expect(await screen.findByText("10 new · 100 due")).toBeOnTheScreen();
  expect(screen.getByText("New words a day: 6 before, 10 now.")).toBeOnTheScreen();
  expect(screen.getByText("Aim for 100 reviews today. The other 30 can wait.")).toBeOnTheScreen();

  await pressButton("Dismiss");
  await killApp(device);
  await launchApp(device);
  await screen.findByText("10 new · 100 due");
  expect(screen.queryByText("Welcome back!")).not.toBeOnTheScreen();
});

test("reaching the review target completes the day and offers the backlog", async () => {
  await launchLearner({
    progress: WORD_IDS.slice(0, 103).map((wordId, index) =>
      createProgress(wordId, index < 99 ? { updatedAt: NOW, dueAt: FUTURE_DUE_AT } : {})
    ),
  });
  await pressButton("Start today");
  await answerQuestions(1);
  await pressButton("Done");
  expect(screen.getByText("All done for today")).toBeOnTheScreen();
  await pressButton("Keep going");
  expect(await screen.findByText("1 / 3")).toBeOnTheScreen();
});

test("the final week offers no new words, and extra reviews that keep the schedule", async () => {
  const progress = WORD_IDS.slice(0, 2).map((wordId) =>
    createProgress(wordId, { dueAt: FUTURE_DUE_AT })
  );
  const { account } = await launchLearner({
    plan: { examDate: addDays(TODAY, 5) },
    forestWordIds: WORD_IDS.slice(0, 10),
    progress,
  });
  await pressButton("Extra review");
  await answerQuestions(2);
  await pressButton("Done");
  await waitForSync();

  expect(screen.getByText("N5 in 5 days")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Extra review|Start today/ })).not.toBeOnTheScreen();
  expect(account.events.size).toBe(2);
  expect(account.progress.list()).toEqual(progress);
});

test("the forest explains why the final week has no new words", async () => {
  await launchLearner({
    plan: { examDate: addDays(TODAY, 7) },
    forestWordIds: WORD_IDS.slice(0, 10),
  });
  expect(await screen.findByText("The last 7 days are for reviews only.")).toBeOnTheScreen();
});

test("the note after an absence omits the pace when no new words are planned", async () => {
  await launchLearner({
    plan: { startDate: "2026-12-01", examDate: addDays(TODAY, 2) },
    progress: [createProgress(WORD_IDS[0]!)],
    events: createEvents(addDays(TODAY, -3)),
  });
  expect(await screen.findByText("Welcome back!")).toBeOnTheScreen();
  expect(screen.queryByText(/new words a day/i)).not.toBeOnTheScreen();
});

test("after exam day, the plan form preselects the next exam date", async () => {
  const { account } = await launchLearner({ plan: { examDate: addDays(TODAY, -1) } });
  await navigateTo("/plan/edit");

  await pressButton("Save plan");
  await waitForSync();

  expect(account.plan?.examDate).toBe("2027-07-04");
});

test("after exam day, reviews continue and a card asks for the next goal", async () => {
  await launchLearner({
    plan: { examDate: addDays(TODAY, -1) },
    progress: [createProgress(WORD_IDS[0]!)],
  });
  expect(await screen.findByText("0 new · 1 due")).toBeOnTheScreen();
  await pressElement(async () => screen.getAllByRole("button", { name: "Set my next goal" })[0]!);
  expect(screen).toHavePathname("/level");
});
