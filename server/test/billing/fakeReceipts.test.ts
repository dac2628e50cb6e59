import { expect, test } from "vitest";

import { DAY_MS } from "../../src/time.ts";
import { getOutcome } from "../support/responses.ts";
import { START_TIME, startTestServer } from "../support/server.ts";
import { startBillingServer, verifyReceipt } from "./support/billingServer.ts";

const devServer = await startTestServer();
const { server: productionServer } = await startBillingServer();

async function verifyFakeReceipt(server, store) {
  const { client, userId } = await server.createLearner();
  return verifyReceipt(client, store, `fake:mebae.vip.monthly:${userId}:1:${START_TIME + DAY_MS}`);
}

test.each(["apple", "google"])("the dev wiring accepts a fake %s receipt", async (store) => {
  expect((await verifyFakeReceipt(devServer, store)).body.isVip).toBe(true);
});

test.each(["apple", "google"])("the production wiring refuses a fake %s receipt", async (store) => {
  expect(getOutcome(await verifyFakeReceipt(productionServer, store))).toBe("400 invalid_receipt");
});
