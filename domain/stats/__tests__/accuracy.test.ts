import { TODAY } from "../../../__tests__/support/fixtures";
import { addEventsToTotals } from "../../dailyTotals";
import { summarizeAccuracy } from "../accuracy";

const TOTALS = addEventsToTotals(
  [
    { localDate: "2027-01-04", answerCount: 100, correctCount: 9 },
    { localDate: "2027-01-05", answerCount: 90, correctCount: 81 },
    { localDate: TODAY, answerCount: 10, correctCount: 0 },
  ],
  []
);

test("a day without answers is a gap, and a day of wrong answers is 0", () => {
  const { days } = summarizeAccuracy(TOTALS, TODAY, 7);

  expect(days.map((day) => day.percent)).toEqual([90, null, null, null, null, null, 0]);
});

test("a period's accuracy weighs every answer within it equally", () => {
  expect(summarizeAccuracy(TOTALS, TODAY, 7)).toMatchObject({ percent: 81, answerCount: 100 });
  expect(summarizeAccuracy(TOTALS, TODAY, 30)).toMatchObject({ percent: 45, answerCount: 200 });
});

test("a period without answers has no accuracy", () => {
  expect(summarizeAccuracy(TOTALS, "2027-03-01", 30).percent).toBeNull();
});
