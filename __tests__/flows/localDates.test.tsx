import { runInThisContext } from "node:vm";

import { act, screen } from "@testing-library/react-native";

import { MINUTE_MS } from "../../domain/time/duration";
import { getStudyHref } from "../../hooks/navigation";
import { CATALOGS } from "../../locales";
import {
  advanceTime,
  createLearnerContext,
  killApp,
  launchApp,
  launchLearner,
  navigateTo,
  pressButton,
  pressElement,
  resumeApp,
  waitForSync,
} from "../support/app";
import { createEvents, createProgress, TODAY } from "../support/fixtures";
import { N5_WORDS } from "../support/seedLearner";
import { completeLesson, findOption } from "../support/study";

const WORD_IDS = N5_WORDS.slice(0, 10).map((word) => word.id);

/** A test's `process.env` is a copy, and Node changes its time zone only through the original. */
function setTimeZone(timeZone: string | undefined) {
  runInThisContext("process").env.TZ = timeZone;
}

async function claimDailyRewards(locale: "en" | "th" = "en") {
  const { rewards, common } = CATALOGS[locale];
  await pressButton(rewards.checkIn);
  await pressButton(rewards.counter.ready);
  await pressButton(rewards.chest.open);
  await pressButton(common.done);
}

afterEach(() => setTimeZone(process.env.TZ));

test("two days of study in Tokyo keep their dates and streak in Los Angeles", async () => {
  setTimeZone("Asia/Tokyo");
  const { account, device } = await createLearnerContext();
  for (const [index, time] of ["2027-01-09T08:00+09:00", "2027-01-10T20:00+09:00"].entries()) {
    jest.setSystemTime(new Date(time));
    await launchApp(device);
    await screen.findByRole("button", { name: "Check in" });
    await act(async () => device.setConnected(false));
    await navigateTo(getStudyHref({ kind: "lesson", wordIds: [WORD_IDS[index]!] }));
    await completeLesson(1);
    await killApp(device);
  }

  setTimeZone("America/Los_Angeles");
  expect(new Date().getHours()).toBe(3);
  await launchApp(device);
  expect(screen.getByLabelText("2-day streak")).toBeOnTheScreen();
  await act(async () => device.setConnected(true));
  await waitForSync();
  expect(account.events.list().map((event) => event.localDate)).toEqual([
    "2027-01-09",
    "2027-01-10",
  ]);
  expect(screen.getByLabelText("2-day streak")).toBeOnTheScreen();
});

test.each([
  ["left open", () => advanceTime(3 * MINUTE_MS)],
  [
    "resumed",
    () => {
      jest.setSystemTime(new Date("2027-01-12T00:01"));
      return resumeApp();
    },
  ],
])(
  "the plan, check-in and chest belong to the new day in an app %s at 00:01",
  async (_, passMidnight) => {
    const { account, device } = await createLearnerContext({
      forestWordIds: WORD_IDS,
      progress: WORD_IDS.slice(0, 5).map((wordId) =>
        createProgress(wordId, { introducedOn: TODAY, dueAt: Date.parse("2027-01-14") })
      ),
      events: createEvents(TODAY, 20),
    });
    jest.setSystemTime(new Date("2027-01-11T23:58"));
    await launchApp(device);
    await claimDailyRewards();
    expect(screen.getByText("All done for today")).toBeOnTheScreen();
    expect(screen.getByLabelText("Chest: opened today")).toBeOnTheScreen();

    await passMidnight();
    expect(screen.getByText("5 new · 0 due")).toBeOnTheScreen();
    expect(screen.getByLabelText("Chest: 0/20 answers")).toBeOnTheScreen();
    await pressButton("Check in");
    await waitForSync();
    expect(account.rewardClaims.has("checkIn:2027-01-12")).toBe(true);
  }
);

test("the Thai interface prints the year 2570 and stores dates in 2027", async () => {
  const { common, forest } = CATALOGS.th;
  const { account } = await launchLearner({
    settings: { uiLocale: "th" },
    progress: [createProgress(WORD_IDS[0]!)],
    events: createEvents(TODAY, 19),
  });
  await waitForSync();
  await pressButton(forest.today.start);
  await pressElement(() => findOption(true, "th"));
  await pressButton(common.continue);
  await pressButton(common.done);
  await claimDailyRewards("th");
  await navigateTo("/settings");
  await waitForSync();

  expect(screen.getAllByText(/2570/)).not.toHaveLength(0);
  expect(account.plan?.examDate).toBe("2027-07-04");
  expect(account.events.list().map((event) => event.localDate)).toEqual(Array(20).fill(TODAY));
  expect(account.rewardClaims.list().map((claim) => claim.localDate)).toEqual([TODAY, TODAY]);
});
