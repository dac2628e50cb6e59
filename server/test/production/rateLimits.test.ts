import { afterEach, expect, test } from "vitest";

import { DEFAULT_RATE_LIMITS } from "../../src/rateLimits/limits.ts";
import { rateLimitCounters } from "../../src/rateLimits/tables.ts";
import { HOUR_MS } from "../../src/time.ts";
import { getOutcome } from "../support/responses.ts";
import { startTestServer } from "../support/server.ts";
import { generateEmail, requestCode, signInWithEmail } from "../support/signIn.ts";

const server = await startTestServer({ rateLimits: DEFAULT_RATE_LIMITS });

const limitToOneRequest = (name) => ({
  ...DEFAULT_RATE_LIMITS,
  [name]: { requestCount: 1, windowMs: HOUR_MS },
});

afterEach(() => server.database.delete(rateLimitCounters));

test("a classroom of 60 behind one IP address can sign in at once", async () => {
  const responses = await Promise.all(
    Array.from({ length: 60 }, () => signInWithEmail(server, generateEmail()))
  );
  expect(responses.map(getOutcome)).toEqual(Array(60).fill("200"));
});

test("an address gets five codes in a window, counted across instances", async () => {
  const instances = [server, await server.startInstance()];
  const email = generateEmail();
  const responses = await Promise.all(
    Array.from({ length: 6 }, (_, index) => requestCode(instances[index % 2], email))
  );
  expect(responses.map(getOutcome).sort()).toEqual([...Array(5).fill("204"), "429 rate_limited"]);
});

test("a limited response says when to retry", async () => {
  const instance = await server.startInstance({ rateLimits: limitToOneRequest("requestsPerUser") });
  const { client } = await instance.createLearner();
  await client.get("/sync");
  expect((await client.get("/sync").expect(429)).headers["retry-after"]).toMatch(/^[1-9]\d*$/);
});

test("one user's requests do not count against another", async () => {
  const instance = await server.startInstance({ rateLimits: limitToOneRequest("requestsPerUser") });
  await (await instance.createLearner()).client.get("/sync");
  expect(getOutcome(await (await instance.createLearner()).client.get("/sync"))).toBe("200");
});

test.each([
  ["X-Forwarded-For is ignored without a trusted proxy", [], ["192.0.2.1", "192.0.2.2"], 429],
  [
    "clients behind a trusted proxy have separate limits",
    ["loopback"],
    ["192.0.2.1", "192.0.2.2"],
    200,
  ],
  [
    "an address that the client prepends is ignored",
    ["loopback"],
    ["192.0.2.1", "192.0.2.2, 192.0.2.1"],
    429,
  ],
  ["addresses in one IPv6 /64 share a limit", ["loopback"], ["2001:db8::1", "2001:db8::2"], 429],
  [
    "IPv4-mapped addresses have separate limits",
    ["loopback"],
    ["::ffff:192.0.2.1", "::ffff:192.0.2.2"],
    200,
  ],
])("%s", async (_name, trustedProxies, [firstHeader, secondHeader], expectedStatus) => {
  const { client } = await server.startInstance({
    trustedProxies,
    rateLimits: limitToOneRequest("signInPerIp"),
  });
  await client.post("/auth/apple/nonce").set("X-Forwarded-For", firstHeader);
  const response = await client.post("/auth/apple/nonce").set("X-Forwarded-For", secondHeader);
  expect(response.status).toBe(expectedStatus);
});
