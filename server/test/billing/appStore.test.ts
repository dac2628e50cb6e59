import { Status } from "@apple/app-store-server-library";
import { describe, expect, test } from "vitest";

import { DAY_MS } from "../../src/time.ts";
import { getOutcome } from "../support/responses.ts";
import { START_TIME } from "../support/server.ts";
import { APP_IDENTITY } from "./support/appStoreStandIn.ts";
import { pullVipStatus, startBillingServer, verifyReceipt } from "./support/billingServer.ts";
import { createCertificateChain } from "./support/certificateChain.ts";

const { server, appStore } = await startBillingServer();
const foreignChain = await createCertificateChain();
const EXPIRY = START_TIME + 30 * DAY_MS;
const RENEWED_EXPIRY = START_TIME + 60 * DAY_MS;
const REFUND = { status: Status.REVOKED, revocationDate: START_TIME };

async function createPurchase(values = {}) {
  const { client, userId } = await server.createLearner();
  const subscription = {
    status: Status.ACTIVE,
    originalTransactionId: String(appStore.subscriptions.size),
    bundleId: APP_IDENTITY.bundleId,
    environment: "Production",
    productId: "mebae.vip.monthly",
    appAccountToken: userId.toUpperCase(),
    expiresDate: EXPIRY,
    ...values,
  };
  appStore.subscriptions.set(subscription.originalTransactionId, subscription);
  const receipt = await appStore.signPayload(subscription);
  return {
    client,
    subscription,
    receipt,
    verifyAs: (claimant) => verifyReceipt(claimant, "apple", receipt),
  };
}

async function createVerifiedPurchase(values = {}) {
  const purchase = await createPurchase(values);
  await purchase.verifyAs(purchase.client).expect(200);
  return purchase;
}

async function sendNotification(notificationType, subscription, signer = appStore) {
  const signedTransactionInfo = subscription && (await signer.signPayload(subscription));
  const data = { ...APP_IDENTITY, environment: "Production", signedTransactionInfo };
  const signedPayload = await signer.signPayload({ notificationType, data });
  return server.client.post("/billing/apple/notifications").send({ signedPayload });
}

describe("verification", () => {
  test.each([
    ["an active subscription", {}],
    ["a sandbox purchase", { environment: "Sandbox" }],
    [
      "a grace period",
      {
        status: Status.BILLING_GRACE_PERIOD,
        expiresDate: START_TIME - 1,
        gracePeriodExpiresDate: EXPIRY,
      },
    ],
  ])("%s grants VIP", async (_name, values) => {
    const { client, verifyAs } = await createPurchase(values);
    expect((await verifyAs(client)).body).toEqual({ isVip: true, vipExpiresAt: EXPIRY });
  });

  test.each([REFUND, { status: Status.EXPIRED }, { status: Status.BILLING_RETRY }])(
    "a receipt signed before the status became $status grants nothing",
    async (change) => {
      const { client, subscription, verifyAs } = await createPurchase();
      Object.assign(subscription, change);
      expect((await verifyAs(client)).body.isVip).toBe(false);
    }
  );

  test.each([
    { bundleId: "another.app" },
    { productId: "another.product" },
    { environment: "Xcode" },
    { environment: "LocalTesting" },
  ])("a transaction with %j is refused", async (values) => {
    const { client, verifyAs } = await createPurchase(values);
    expect(getOutcome(await verifyAs(client))).toBe("400 invalid_receipt");
  });

  test("a transaction signed under another root is refused", async () => {
    const { client, subscription } = await createPurchase();
    const receipt = await foreignChain.signPayload(subscription);
    expect(getOutcome(await verifyReceipt(client, "apple", receipt))).toBe("400 invalid_receipt");
  });

  test("a transaction with an altered payload is refused", async () => {
    const { client, receipt } = await createPurchase();
    const otherPayload = (await createPurchase()).receipt.split(".")[1];
    const alteredReceipt = receipt.split(".").with(1, otherPayload).join(".");
    expect(getOutcome(await verifyReceipt(client, "apple", alteredReceipt))).toBe(
      "400 invalid_receipt"
    );
  });

  test("an outage grants nothing and is reported as temporary", async () => {
    const { client, verifyAs } = await createPurchase();
    appStore.faults.isDown = true;
    expect(getOutcome(await verifyAs(client))).toBe("503 store_unavailable");
    expect((await pullVipStatus(client)).isVip).toBe(false);
  });
});

describe("ownership", () => {
  test("another account cannot claim a purchase, even before its owner does", async () => {
    const { verifyAs } = await createPurchase();
    const { client } = await server.createLearner();
    expect(getOutcome(await verifyAs(client))).toBe("409 receipt_belongs_to_other_account");
    expect((await pullVipStatus(client)).isVip).toBe(false);
  });

  test("a purchase that names no account goes to exactly one claimant", async () => {
    const { verifyAs } = await createPurchase({ appAccountToken: undefined });
    const learners = await Promise.all([1, 2, 3, 4].map(() => server.createLearner()));
    await Promise.all(learners.map(({ client }) => verifyAs(client)));
    const statuses = await Promise.all(learners.map(({ client }) => pullVipStatus(client)));
    expect(statuses.filter(({ isVip }) => isVip)).toHaveLength(1);
  });

  test("a subscriber who deleted their account can restore to a new one", async () => {
    const { client, verifyAs } = await createVerifiedPurchase();
    await client.delete("/account");
    expect((await verifyAs((await server.createLearner()).client)).body.isVip).toBe(true);
  });

  test("buying again from another account moves the subscription", async () => {
    const { client, subscription, verifyAs } = await createVerifiedPurchase();
    const buyer = await server.createLearner();
    subscription.appAccountToken = buyer.userId;
    expect((await verifyAs(buyer.client)).body.isVip).toBe(true);
    expect((await pullVipStatus(client)).isVip).toBe(false);
  });
});

describe("notifications", () => {
  test("a renewal extends VIP", async () => {
    const { client, subscription } = await createVerifiedPurchase();
    subscription.expiresDate = RENEWED_EXPIRY;
    await sendNotification("DID_RENEW", subscription);
    expect((await pullVipStatus(client)).vipExpiresAt).toBe(RENEWED_EXPIRY);
  });

  test("a refund ends VIP", async () => {
    const { client, subscription } = await createVerifiedPurchase();
    await sendNotification("REFUND", Object.assign(subscription, REFUND));
    expect((await pullVipStatus(client)).isVip).toBe(false);
  });

  test("a delayed renewal notification does not undo a refund", async () => {
    const { client, subscription } = await createVerifiedPurchase();
    const renewal = { ...subscription };
    await sendNotification("REFUND", Object.assign(subscription, REFUND));
    await sendNotification("DID_RENEW", renewal);
    expect((await pullVipStatus(client)).isVip).toBe(false);
  });

  test("a purchase that the app never reported grants VIP", async () => {
    const { client, subscription } = await createPurchase();
    await sendNotification("SUBSCRIBED", subscription);
    expect((await pullVipStatus(client)).isVip).toBe(true);
  });

  test("a forged notification is refused", async () => {
    const { subscription } = await createPurchase();
    expect(getOutcome(await sendNotification("SUBSCRIBED", subscription, foreignChain))).toBe(
      "400 invalid_receipt"
    );
  });

  test("a notification without a transaction is acknowledged", async () => {
    expect(getOutcome(await sendNotification("TEST", undefined))).toBe("204");
  });

  test("a notification for a deleted account is acknowledged", async () => {
    const { client, subscription } = await createVerifiedPurchase();
    await client.delete("/account");
    expect(getOutcome(await sendNotification("DID_RENEW", subscription))).toBe("204");
  });

  test("a notification during an outage fails, so that Apple sends it again", async () => {
    const { subscription } = await createVerifiedPurchase();
    appStore.faults.isDown = true;
    expect(getOutcome(await sendNotification("DID_RENEW", subscription))).toBe(
      "503 store_unavailable"
    );
  });

  test("polling brings a refund whose notification was lost", async () => {
    const { client, subscription } = await createVerifiedPurchase();
    Object.assign(subscription, REFUND);
    server.clock.now += DAY_MS;
    await server.runMaintenance();
    expect((await pullVipStatus(client)).isVip).toBe(false);
  });
});
