import {
  createPlan,
  createProgress,
  createWordIds,
  indexByWordId,
  NOW,
  TODAY,
} from "../../__tests__/support/fixtures";
import { planDailyWork, selectNextActivity } from "../dailyWork";
import { DAY_MS } from "../time/duration";
import { addDays } from "../time/localDate";

const FOREST_IDS = createWordIds(600);
const KNOWN_IDS = createWordIds(100, 1001);
const NOT_DUE = { dueAt: NOW + 5 * DAY_MS };

function planWork({
  daysToExam = 67,
  progress = [],
  verifications = [],
  practiceTimes = [],
  ...overrides
} = {}) {
  return planDailyWork({
    plan: createPlan({ examDate: addDays(TODAY, daysToExam) }),
    diagnosis: { knownWordIds: KNOWN_IDS },
    forestWordIds: FOREST_IDS,
    progress: indexByWordId(progress),
    verifications: indexByWordId(verifications),
    practiceTimes: indexByWordId(practiceTimes),
    isAvailable: () => true,
    now: NOW,
    ...overrides,
  });
}

function createRecords(count, overrides = {}) {
  return FOREST_IDS.slice(0, count).map((wordId) => createProgress(wordId, overrides));
}

describe("new words", () => {
  const INTRODUCED_TODAY = { ...NOT_DUE, introducedOn: TODAY, updatedAt: NOW };

  test("are the forest's first unstarted words", () => {
    expect(planWork().newWordIds).toEqual(FOREST_IDS.slice(0, 10));
  });

  test("count down as they are introduced", () => {
    expect(planWork({ progress: createRecords(4, INTRODUCED_TODAY) }).newWordIds).toHaveLength(6);
  });

  test("do not include those that the learner already knew", () => {
    expect(
      planWork({ progress: createRecords(4, { ...INTRODUCED_TODAY, wasKnown: true }) }).newWordIds
    ).toHaveLength(10);
  });

  test("absorb missed days", () => {
    expect(planWork({ now: NOW + 20 * DAY_MS }).newWordIds).toHaveLength(15);
  });

  test("stop seven days before the exam", () => {
    expect(planWork({ daysToExam: 7 }).newWordIds).toEqual([]);
  });
});

describe("reviews", () => {
  test.each([
    [67, 100],
    [22, 200],
  ])("with the exam in %i days, a backlog has a daily target of %i", (daysToExam, expected) => {
    const work = planWork({ daysToExam, progress: createRecords(300) });
    expect([work.reviewWordIds.length, work.backlogWordIds.length]).toEqual([
      expected,
      300 - expected,
    ]);
  });

  test("done today count toward the target", () => {
    const progress = [...createRecords(300), ...createRecords(70, { ...NOT_DUE, updatedAt: NOW })];
    expect(planWork({ progress }).reviewWordIds).toHaveLength(30);
  });

  test("leave out unavailable words", () => {
    expect(
      planWork({ progress: createRecords(2), isAvailable: (wordId) => wordId !== "w00001" })
        .reviewWordIds
    ).toEqual(["w00002"]);
  });

  test("continue after the exam", () => {
    expect(planWork({ daysToExam: -3, progress: createRecords(2) }).reviewWordIds).toHaveLength(2);
  });

  test("come before new words", () => {
    expect(selectNextActivity(planWork({ progress: createRecords(2) }))).toMatchObject({
      kind: "review",
    });
  });
});

describe("verification questions", () => {
  test("take the 15 least certain words", () => {
    expect(planWork().verificationWordIds).toEqual(KNOWN_IDS.slice(0, 15));
  });

  test("do not repeat a word", () => {
    const verifications = [{ wordId: KNOWN_IDS[0], at: NOW - DAY_MS }];
    expect(planWork({ verifications }).verificationWordIds).toEqual(KNOWN_IDS.slice(1, 16));
  });

  test("are limited to 15 a day", () => {
    const verifications = KNOWN_IDS.slice(0, 15).map((wordId) => ({ wordId, at: NOW }));
    expect(planWork({ verifications }).verificationWordIds).toEqual([]);
  });

  test("stop in the last two weeks", () => {
    expect(planWork({ daysToExam: 13 }).verificationWordIds).toEqual([]);
  });
});

describe("extra reviews", () => {
  test.each([
    [8, 0],
    [7, 100],
  ])("%i days before the exam offer %i words", (daysToExam, expected) => {
    expect(
      planWork({ daysToExam, progress: createRecords(150, NOT_DUE) }).extraWordIds
    ).toHaveLength(expected);
  });

  test("are ordered by days since the last answer times one plus the wrong count", () => {
    const progress = [
      createProgress("w00001", { ...NOT_DUE, updatedAt: NOW - 5 * DAY_MS }),
      createProgress("w00002", { ...NOT_DUE, updatedAt: NOW - 2 * DAY_MS, wrongCount: 2 }),
      createProgress("w00003", { ...NOT_DUE, updatedAt: NOW - 7 * DAY_MS }),
    ];
    expect(planWork({ daysToExam: 3, progress }).extraWordIds).toEqual([
      "w00003",
      "w00002",
      "w00001",
    ]);
  });

  test("leave out the words practiced today", () => {
    const practiceTimes = [{ wordId: "w00001", at: NOW }];
    expect(
      planWork({ daysToExam: 3, progress: createRecords(2, NOT_DUE), practiceTimes }).extraWordIds
    ).toEqual(["w00002"]);
  });
});
