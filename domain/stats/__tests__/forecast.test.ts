import { createProgress } from "../../../__tests__/support/fixtures";
import { forecastReviews } from "../forecast";

function listDueDays(dueTimes) {
  const records = dueTimes.map((time) => createProgress("w00001", { dueAt: Date.parse(time) }));
  return forecastReviews(records, "2027-10-25").filter((day) => day.dueCount > 0);
}

test("overdue reviews count for today", () => {
  expect(listDueDays(["2027-09-01T08:00+02:00", "2027-10-25T23:59+02:00"])).toEqual([
    { date: "2027-10-25", dueCount: 2 },
  ]);
});

test("a review at the end of a 25-hour day counts for that day", () => {
  expect(listDueDays(["2027-10-31T23:30+01:00"])).toEqual([{ date: "2027-10-31", dueCount: 1 }]);
});

test("the forecast ends after 14 days", () => {
  expect(listDueDays(["2027-11-07T23:59+01:00", "2027-11-08T00:00+01:00"])).toEqual([
    { date: "2027-11-07", dueCount: 1 },
  ]);
});
