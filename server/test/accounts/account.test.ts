import { expect, onTestFinished, test } from "vitest";

import { DAY_MS } from "../../src/time.ts";
import { dumpTables } from "../support/database.ts";
import { buildEvent, exportAccount, uploadEveryKind, uploadRecords } from "../support/records.ts";
import { START_TIME, startTestServer } from "../support/server.ts";
import { signInWithApple } from "../support/signIn.ts";

async function createFullAccount() {
  const server = await startTestServer({}, onTestFinished);
  const { token, user } = (await signInWithApple(server, "learner@example.com", { sub: "subject" }))
    .body;
  const client = server.createClient(token);
  const uploaded = await uploadEveryKind(client);
  const receipt = `fake:mebae.vip.yearly:${user.id}:1:${START_TIME + DAY_MS}`;
  await client.post("/billing/verify").send({ store: "apple", receipt }).expect(200);
  return { server, client, user, uploaded };
}

test("the export holds all of the learner's data and no credential", async () => {
  const { client, user, uploaded } = await createFullAccount();
  expect(await exportAccount(client)).toEqual({
    ...uploaded,
    user,
    revision: 10,
    createdAt: START_TIME,
    exportedAt: START_TIME,
    identities: [{ provider: "apple", subject: "subject" }],
    dailyTotals: [{ localDate: "2027-01-10", answerCount: 1, correctCount: 1 }],
    vip: { isVip: true, vipExpiresAt: START_TIME + DAY_MS },
    subscriptions: [
      { store: "apple", productId: "mebae.vip.yearly", expiresAt: START_TIME + DAY_MS },
    ],
  });
});

test("deleting the only account leaves no row but hashed rate limit counters", async () => {
  const { server, client } = await createFullAccount();
  await client.delete("/account").expect(204);
  const dump = await dumpTables(server.database);
  expect(Object.keys(dump).filter((table) => dump[table].length > 0)).toEqual([
    "rate_limit_counters",
  ]);
});

test("an upload that races with the deletion succeeds or is unauthorized", async () => {
  const { client } = await createFullAccount();
  const responses = await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      index === 5 ? client.delete("/account") : uploadRecords(client, "events", buildEvent())
    )
  );
  for (const { status } of responses) {
    expect(status).toBeOneOf([200, 204, 401]);
  }
});
