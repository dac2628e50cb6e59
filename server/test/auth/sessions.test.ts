import { expect, test } from "vitest";

import { DAY_MS } from "../../src/time.ts";
import { getOutcome } from "../support/responses.ts";
import { startTestServer } from "../support/server.ts";
import { generateEmail, signInWithEmail } from "../support/signIn.ts";

const server = await startTestServer();

test("a session expires after 90 days without a request", async () => {
  const { client } = await server.createLearner();
  server.clock.now += 90 * DAY_MS;
  expect(getOutcome(await client.get("/sync"))).toBe("401 unauthorized");
});

test("a session in use does not expire", async () => {
  const { client } = await server.createLearner();
  for (let index = 0; index < 5; index++) {
    server.clock.now += 89 * DAY_MS;
    expect(getOutcome(await client.get("/sync"))).toBe("200");
  }
});

test("signing out revokes the session of that device only", async () => {
  const email = generateEmail();
  const { client: phone } = await server.createLearner({ email });
  const tablet = server.createClient((await signInWithEmail(server, email)).body.token);
  await phone.delete("/auth/session").expect(204);
  expect(getOutcome(await phone.get("/sync"))).toBe("401 unauthorized");
  expect(getOutcome(await tablet.get("/sync"))).toBe("200");
});
