import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time.ts";

export const DEFAULT_RATE_LIMITS = {
  /** An email sign-in takes two requests, so 300 learners behind one address can sign in at once. */
  signInPerIp: { requestCount: 600, windowMs: 15 * MINUTE_MS },
  codesPerEmail: { requestCount: 5, windowMs: 15 * MINUTE_MS },
  dailyCodesPerEmail: { requestCount: 20, windowMs: DAY_MS },
  requestsPerUser: { requestCount: 600, windowMs: MINUTE_MS },
  receiptsPerUser: { requestCount: 60, windowMs: HOUR_MS },
  exportsPerUser: { requestCount: 10, windowMs: HOUR_MS },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
