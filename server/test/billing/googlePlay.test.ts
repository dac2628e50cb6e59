import { randomUUID } from "node:crypto";

import { describe, expect, test } from "vitest";

import { DAY_MS, MINUTE_MS } from "../../src/time.ts";
import { getOutcome } from "../support/responses.ts";
import { START_TIME } from "../support/server.ts";
import { pullVipStatus, startBillingServer, verifyReceipt } from "./support/billingServer.ts";

const { server, googlePlay } = await startBillingServer();
const EXPIRY = START_TIME + 30 * DAY_MS;
const ACKNOWLEDGED = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";

const buildState = (state, expiresAt = EXPIRY) => ({
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  lineItems: [{ productId: "mebae.vip.yearly", expiryTime: new Date(expiresAt).toISOString() }],
});

async function createPurchase(values = {}, learner?) {
  const { client, userId } = learner ?? (await server.createLearner());
  const token = `token.${randomUUID()}`;
  const subscription = {
    ...buildState("ACTIVE"),
    acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
    externalAccountIdentifiers: { obfuscatedExternalAccountId: userId },
    ...values,
  };
  googlePlay.subscriptions.set(token, subscription);
  return {
    client,
    userId,
    token,
    subscription,
    verifyPurchase: () => verifyReceipt(client, "google", token),
  };
}

async function createVerifiedPurchase(values = {}, learner?) {
  const purchase = await createPurchase(values, learner);
  await purchase.verifyPurchase();
  return purchase;
}

async function pollAfter(delayMs) {
  server.clock.now += delayMs;
  await server.runMaintenance();
}

const countFetches = (token) =>
  googlePlay.fetchedTokens.filter((fetched) => fetched === token).length;

describe("verification", () => {
  test.each([
    ["ACTIVE", true],
    ["IN_GRACE_PERIOD", true],
    ["CANCELED", true],
    ["ON_HOLD", false],
    ["PAUSED", false],
    ["EXPIRED", false],
    ["PENDING_PURCHASE_CANCELED", false],
  ])("the state %s gives isVip %s", async (state, isVip) => {
    const { verifyPurchase } = await createPurchase(buildState(state));
    expect((await verifyPurchase()).body.isVip).toBe(isVip);
  });

  test("a granted purchase is acknowledged", async () => {
    const { subscription } = await createVerifiedPurchase();
    expect(subscription.acknowledgementState).toBe(ACKNOWLEDGED);
  });

  test("a pending purchase is neither granted nor acknowledged", async () => {
    const { client, subscription, verifyPurchase } = await createPurchase(buildState("PENDING"));
    expect(getOutcome(await verifyPurchase())).toBe("409 purchase_pending");
    expect(await pullVipStatus(client)).toEqual({ isVip: false, vipExpiresAt: null });
    expect(subscription.acknowledgementState).not.toBe(ACKNOWLEDGED);
  });

  test.each(["unknown-token", "..", "a/../b?c", "\0"])("the token %j is refused", async (token) => {
    const { client } = await server.createLearner();
    expect(getOutcome(await verifyReceipt(client, "google", token))).toBe("400 invalid_receipt");
  });

  test("another account's token is refused", async () => {
    const { token } = await createVerifiedPurchase();
    const { client } = await server.createLearner();
    expect(getOutcome(await verifyReceipt(client, "google", token))).toBe(
      "409 receipt_belongs_to_other_account"
    );
  });

  test("a resubscription in the Play Store belongs to the earlier account", async () => {
    const owner = await server.createLearner();
    await createVerifiedPurchase({
      externalAccountIdentifiers: undefined,
      outOfAppPurchaseContext: {
        expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: owner.userId },
      },
    });
    expect((await pullVipStatus(owner.client)).isVip).toBe(true);
  });

  test("the token that a plan change replaced grants nothing", async () => {
    const original = await createVerifiedPurchase();
    await createVerifiedPurchase(
      { ...buildState("ACTIVE", START_TIME + DAY_MS), linkedPurchaseToken: original.token },
      original
    );
    expect((await original.verifyPurchase()).body.vipExpiresAt).toBe(START_TIME + DAY_MS);
  });

  test("a cancelled plan change leaves the original subscription", async () => {
    const original = await createVerifiedPurchase();
    await createVerifiedPurchase(
      { ...buildState("PENDING_PURCHASE_CANCELED"), linkedPurchaseToken: original.token },
      original
    );
    expect((await pullVipStatus(original.client)).vipExpiresAt).toBe(EXPIRY);
  });

  test.each(["isDown", "refusesCredentials"])(
    "the fault %s is not blamed on the receipt",
    async (fault) => {
      const { verifyPurchase } = await createPurchase();
      googlePlay.faults[fault] = true;
      expect(getOutcome(await verifyPurchase())).toBe("503 store_unavailable");
    }
  );
});

describe("polling", () => {
  test("a renewal is fetched at the stored expiry", async () => {
    const { client, subscription } = await createVerifiedPurchase({
      ...buildState("ACTIVE", START_TIME + 5 * MINUTE_MS),
      acknowledgementState: ACKNOWLEDGED,
    });
    Object.assign(subscription, buildState("ACTIVE"));
    await pollAfter(5 * MINUTE_MS);
    expect((await pullVipStatus(client)).vipExpiresAt).toBe(EXPIRY);
  });

  test.each([
    ["ACTIVE", "EXPIRED", false],
    ["ACTIVE", "CANCELED", true],
    ["PENDING", "ACTIVE", true],
    ["ON_HOLD", "ACTIVE", true],
  ])("a change from %s to %s gives isVip %s within a day", async (previousState, state, isVip) => {
    const { client, subscription } = await createVerifiedPurchase(buildState(previousState));
    Object.assign(subscription, buildState(state));
    await pollAfter(DAY_MS);
    expect((await pullVipStatus(client)).isVip).toBe(isVip);
  });

  test("a failed acknowledgement keeps the grant and is repeated", async () => {
    const { subscription, verifyPurchase } = await createPurchase();
    googlePlay.faults.refusesAcknowledgement = true;
    expect((await verifyPurchase()).body.isVip).toBe(true);
    googlePlay.faults.refusesAcknowledgement = false;
    await pollAfter(MINUTE_MS);
    expect(subscription.acknowledgementState).toBe(ACKNOWLEDGED);
  });

  test("a failed check keeps VIP until it is repeated", async () => {
    const { client, subscription } = await createVerifiedPurchase();
    Object.assign(subscription, buildState("EXPIRED"));
    googlePlay.faults.isDown = true;
    await pollAfter(DAY_MS);
    expect((await pullVipStatus(client)).isVip).toBe(true);
    googlePlay.faults.isDown = false;
    await pollAfter(15 * MINUTE_MS);
    expect((await pullVipStatus(client)).isVip).toBe(false);
  });

  test("an ended subscription is not checked again", async () => {
    const { token } = await createVerifiedPurchase(buildState("EXPIRED"));
    await pollAfter(2 * DAY_MS);
    expect(countFetches(token)).toBe(1);
  });

  test("instances that poll together check each subscription once", async () => {
    const purchases = await Promise.all(Array.from({ length: 23 }, () => createVerifiedPurchase()));
    const instances = [server, await server.startInstance(), await server.startInstance()];
    server.clock.now += DAY_MS;
    googlePlay.fetchedTokens.length = 0;
    await Promise.all(instances.map((instance) => instance.runMaintenance()));
    expect(purchases.map(({ token }) => countFetches(token))).toEqual(Array(23).fill(1));
  });
});
