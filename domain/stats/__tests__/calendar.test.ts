import { getMonthStart, listMonthWeeks } from "../calendar";

test.each([
  ["2027-03-31", -1, "2027-02-01"],
  ["2027-01-11", -1, "2026-12-01"],
  ["2027-01-31", 1, "2027-02-01"],
])("from %s, month offset %i starts on %s", (date, monthOffset, expected) => {
  expect(getMonthStart(date, monthOffset)).toBe(expected);
});

test.each([
  ["2027-01-01", "en", "2026-12-27", "2027-02-06"],
  ["2027-02-01", "vi", "2027-02-01", "2027-02-28"],
] as const)(
  "the weeks of %s in %s run from %s to %s",
  (monthStart, locale, firstDate, lastDate) => {
    const dates = listMonthWeeks(monthStart, locale).flat();

    expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
  }
);
