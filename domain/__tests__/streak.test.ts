import { calculateBestStreak, calculateStreak } from "../streak";
import { toLocalDate } from "../time/localDate";

const REVIEW_DATES = ["2026-12-28", "2026-12-30", "2026-12-31", "2027-01-01"];

test.each([
  ["counts the run that ends today", "2027-01-01", 3],
  ["keeps yesterday's value until today ends", "2027-01-02", 3],
  ["is 0 after a missed day", "2027-01-03", 0],
])("the streak %s", (_, currentDate, expected) => {
  expect(calculateStreak(REVIEW_DATES, currentDate)).toBe(expected);
});

test("a review dated tomorrow does not hide the run that ends yesterday", () => {
  expect(calculateStreak(["2027-01-07", "2027-01-08", "2027-01-10"], "2027-01-09")).toBe(2);
});

test.each([
  ["2027", 2],
  ["2028", 1],
])("reviews on 28 February and 1 March %s are a streak of %i", (year, expected) => {
  expect(calculateStreak([`${year}-02-28`, `${year}-03-01`], `${year}-03-01`)).toBe(expected);
});

test("unordered and repeated dates count once each", () => {
  expect(calculateStreak(["2027-01-02", "2027-01-01", "2027-01-02"], "2027-01-02")).toBe(2);
});

test("reviews 25 hours apart across the end of daylight saving time are consecutive days", () => {
  const reviewDates = ["2027-10-30T23:30+02:00", "2027-10-31T23:30+01:00"].map((time) =>
    toLocalDate(new Date(time))
  );
  expect(calculateStreak(reviewDates, "2027-10-31")).toBe(2);
});

test.each(["2027-01-09", "2027-01-10"])(
  "two days of reviews in Tokyo stay a streak of 2 on %s in Los Angeles",
  (currentDate) => {
    expect(calculateStreak(["2027-01-09", "2027-01-10"], currentDate)).toBe(2);
  }
);

test.each([
  ["is 0 without reviews", [], 0],
  ["outlasts a shorter, later run", [...REVIEW_DATES, "2027-01-05", "2027-01-06"], 3],
  ["ignores order and repeats", ["2027-03-29", "2027-03-27", "2027-03-28", "2027-03-28"], 3],
])("the best streak %s", (_, reviewDates, expected) => {
  expect(calculateBestStreak(reviewDates)).toBe(expected);
});
