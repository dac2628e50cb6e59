import {
  createPlan,
  createProgress,
  createWordIds,
  indexByWordId,
  TODAY,
} from "../../__tests__/support/fixtures";
import { findPaceBeforeAbsence } from "../absence";

const INPUT = {
  plan: createPlan({ examDate: "2027-01-31" }),
  reviewDates: ["2027-01-04", "2027-01-03"],
  forestWordIds: createWordIds(200),
  progress: indexByWordId(
    createWordIds(30).map((wordId) => createProgress(wordId, { introducedOn: "2027-01-04" }))
  ),
  today: TODAY,
};

test("the previous pace is the pace at the start of the last day with a review", () => {
  expect(findPaceBeforeAbsence(INPUT)).toBe(10);
});

test("reviews on the day of the return do not end the absence note", () => {
  expect(findPaceBeforeAbsence({ ...INPUT, reviewDates: ["2027-01-04", TODAY] })).toBe(10);
});

test.each([
  ["has never reviewed", { reviewDates: [] }],
  ["reviewed yesterday", { reviewDates: ["2027-01-10"] }],
  ["saved a new plan today", { plan: createPlan({ startDate: TODAY }) }],
])("a learner who %s has no absence", (_, overrides) => {
  expect(findPaceBeforeAbsence({ ...INPUT, ...overrides })).toBeNull();
});
