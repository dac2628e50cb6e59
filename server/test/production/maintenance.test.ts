import { expect, onTestFinished, test, vi } from "vitest";

import { DAY_MS, MINUTE_MS } from "../../src/time.ts";
import { dumpTables } from "../support/database.ts";
import { START_TIME, startTestServer } from "../support/server.ts";
import { generateEmail, requestNonce, signInWithEmail } from "../support/signIn.ts";

test.each([
  [MINUTE_MS, ["apple_nonces", "email_codes", "rate_limit_counters", "sessions", "users"]],
  [10 * MINUTE_MS, ["rate_limit_counters", "sessions", "users"]],
  [DAY_MS, ["sessions", "users"]],
  [90 * DAY_MS, ["users"]],
])("a purge %i ms after a sign-in leaves rows in %j", async (ageMs, expectedTables) => {
  // The rate limit library reads Date.now().
  vi.setSystemTime(START_TIME);
  onTestFinished(() => void vi.useRealTimers());
  const server = await startTestServer({}, onTestFinished);
  await signInWithEmail(server, generateEmail());
  await requestNonce(server);

  server.clock.now += ageMs;
  await server.runMaintenance();
  const dump = await dumpTables(server.database);
  expect(
    Object.keys(dump)
      .filter((table) => dump[table].length > 0)
      .sort()
  ).toEqual(expectedTables);
});
