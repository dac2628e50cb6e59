import { createProgress, NOW, TODAY } from "../../__tests__/support/fixtures";
import { sumBy } from "../math";
import { calculateNewWordsPerDay, calculatePace, suggestExamDates } from "../plan";
import { addDays, countDaysBetween } from "../time/localDate";
import { estimateWorkload } from "../workload";

test.each([
  [600, 67, 10],
  [601, 67, 11],
  [1, 67, 5],
  [9000, 67, 40],
  [30, 8, 30],
  [600, 7, 0],
  [600, -1, 0],
  [0, 67, 0],
  [-1, 67, 0],
  [NaN, 67, 0],
  [600, NaN, 0],
])(
  "%i unknown words and %i days to the exam give %i new words a day",
  (unknownWordCount, daysToExam, expected) => {
    expect(calculateNewWordsPerDay(unknownWordCount, daysToExam)).toBe(expected);
  }
);

test.each([
  [17, 600],
  [7, 1000],
  [67, 0],
])("with %i days to the exam, %i of 1,000 words are beyond the plan", (daysToExam, expected) => {
  const plan = { examDate: addDays(TODAY, daysToExam), newPerDay: 0 };
  expect(calculatePace(plan, 1000, TODAY).beyondPlanCount).toBe(expected);
});

test("a plan without an exam date keeps its chosen pace", () => {
  expect(calculatePace({ examDate: null, newPerDay: 12 }, 1000, TODAY)).toEqual({
    daysToExam: null,
    newPerDay: 12,
    beyondPlanCount: 0,
  });
});

test("days are counted by the calendar across a daylight saving change", () => {
  expect(countDaysBetween("2027-03-27", "2027-03-29")).toBe(2);
});

test.each([
  ["2027-06-27", ["2027-07-04", "2027-12-05"]],
  ["2027-06-28", ["2027-12-05", "2028-07-02"]],
  ["2027-12-31", ["2028-07-02", "2028-12-03"]],
])("on %s the suggested exam dates are %j", (today, expected) => {
  expect(suggestExamDates(today)).toEqual(expected);
});

describe("the workload estimate", () => {
  const pace = { daysToExam: 67, newPerDay: 10, beyondPlanCount: 0 };

  test("introduces every word before the last seven days", () => {
    const workload = estimateWorkload({ pace, unstartedCount: 600, startedWords: [], now: NOW });
    expect(sumBy(workload.slice(0, -7), (day) => day.newCount)).toBe(600);
  });

  test("adds one retry for each expected miss", () => {
    const startedWords = Array.from({ length: 100 }, () => createProgress("w1"));
    const [today] = estimateWorkload({ pace, unstartedCount: 0, startedWords, now: NOW });
    expect(today.reviewCount).toBeCloseTo(112);
  });
});
