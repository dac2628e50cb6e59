const MONTHS_PER_YEAR = 12;

type PlanPrice = { period: "yearly" | "monthly"; price: number };

/** Compares the yearly plan with a year of the monthly plan. Rounds down, so it never overstates. */
export function calculateYearlySavingPercent(plans: readonly PlanPrice[]): number {
  const yearlyPrice = plans.find(({ period }) => period === "yearly")?.price;
  const monthlyPrice = plans.find(({ period }) => period === "monthly")?.price;
  if (!yearlyPrice || !monthlyPrice) {
    return 0;
  }
  return Math.max(0, Math.floor(100 - (100 * yearlyPrice) / (MONTHS_PER_YEAR * monthlyPrice)));
}
