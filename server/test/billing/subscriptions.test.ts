import { expect, test } from "vitest";

import { recordPurchase } from "../../src/billing/subscriptions.ts";
import { DAY_MS } from "../../src/time.ts";
import { START_TIME, startTestServer } from "../support/server.ts";
import { pullVipStatus } from "./support/billingServer.ts";

const server = await startTestServer();

function recordState(userId, store, state, checkedAt) {
  const purchase = {
    id: userId,
    accountId: userId,
    productId: "mebae.vip.monthly",
    state,
    expiresAt: START_TIME + DAY_MS,
  };
  return recordPurchase(server.database, { store, purchase, checkedAt });
}

test("a slow response from before a refund does not restore VIP", async () => {
  const { client, userId } = await server.createLearner();
  await recordState(userId, "apple", "ended", START_TIME);
  await recordState(userId, "apple", "active", START_TIME - 1);
  expect((await pullVipStatus(client)).isVip).toBe(false);
});

test("a refund in one store leaves a subscription in the other", async () => {
  const { client, userId } = await server.createLearner();
  await recordState(userId, "google", "active", START_TIME);
  await recordState(userId, "apple", "ended", START_TIME);
  expect((await pullVipStatus(client)).isVip).toBe(true);
});
