import { calculateYearlySavingPercent } from "../planSaving";

test.each([
  [29.99, 4.99, 49],
  [4800, 500, 20],
  [70, 5, 0],
])("%d a year against %d a month saves %i percent", (yearlyPrice, monthlyPrice, expected) => {
  expect(
    calculateYearlySavingPercent([
      { period: "yearly", price: yearlyPrice },
      { period: "monthly", price: monthlyPrice },
    ])
  ).toBe(expected);
});

test("there is no saving without a monthly plan", () => {
  expect(calculateYearlySavingPercent([{ period: "yearly", price: 29.99 }])).toBe(0);
});
