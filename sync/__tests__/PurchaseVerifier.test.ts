import { createErrorResponse, FakeServer } from "../../__tests__/support/FakeServer";
import { NOW } from "../../__tests__/support/fixtures";
import type { TestDevice } from "../../__tests__/support/TestDevice";
import { PENDING_DURATION_MS } from "../../dev/billing/fakeBilling";
import { isVipActive } from "../../storage/learner/vip";
import { flushBackgroundWork, launchRuntime } from "./launchRuntime";

const VERIFY_ROUTE = "POST /billing/verify";

async function launchBuyer(server = new FakeServer(), device?: TestDevice, email?: string) {
  const runtime = await launchRuntime(server, { device, email });
  return {
    ...runtime,
    server,
    billing: runtime.device.services.billing,
    buyPlan: () =>
      runtime.purchases.purchasePlan("mebae.vip.monthly", server.getAccount(email).user.id),
    isVip: () => isVipActive(runtime.store.serverState.getSnapshot(), Date.now()),
  };
}

function answerNextVerification(server: FakeServer, response: unknown) {
  server.routes[VERIFY_ROUTE] = jest.fn(server.routes[VERIFY_ROUTE]).mockReturnValueOnce(response);
}

async function launchWithUnverifiedPurchase() {
  const buyer = await launchBuyer();
  answerNextVerification(buyer.server, createErrorResponse(503, "store_unavailable"));
  await buyer.buyPlan();
  return buyer;
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test("a purchase grants VIP, is verified once and is finished", async () => {
  const { server, billing, buyPlan, isVip } = await launchBuyer();
  expect(await buyPlan()).toBe("granted");
  await flushBackgroundWork();
  expect(isVip()).toBe(true);
  expect(server.requests.filter((request) => request === VERIFY_ROUTE)).toHaveLength(1);
  expect(await billing.entitlement()).toMatchObject([{ isFinished: true }]);
});

test("a cancelled purchase sends nothing to the server", async () => {
  const { server, device, buyPlan } = await launchBuyer();
  device.purchaseOutcome = "Cancel";
  expect(await buyPlan()).toBe("cancelled");
  expect(server.requests).not.toContain(VERIFY_ROUTE);
});

test("a pending purchase grants VIP when the store reports its payment", async () => {
  const { device, buyPlan, isVip } = await launchBuyer();
  device.purchaseOutcome = "Stay pending";
  expect(await buyPlan()).toBe("pending");
  expect(isVip()).toBe(false);
  await jest.advanceTimersByTimeAsync(PENDING_DURATION_MS);
  expect(isVip()).toBe(true);
});

test("a failed verification grants nothing and leaves the transaction unfinished", async () => {
  const { billing, purchases, isVip } = await launchWithUnverifiedPurchase();
  expect(isVip()).toBe(false);
  expect(purchases.hasUnverifiedPurchase.getSnapshot()).toBe(true);
  expect(await billing.entitlement()).toMatchObject([{ isFinished: false }]);
});

test("an unverified purchase is verified at the next launch", async () => {
  const { server, device, stop } = await launchWithUnverifiedPurchase();
  await stop();
  const { billing, isVip } = await launchBuyer(server, device);
  expect(isVip()).toBe(true);
  expect(await billing.entitlement()).toMatchObject([{ isFinished: true }]);
});

test("buying again after a failed verification uses the first payment", async () => {
  const { billing, buyPlan } = await launchWithUnverifiedPurchase();
  const purchaseSpy = jest.spyOn(billing, "purchase");
  expect(await buyPlan()).toBe("granted");
  expect(purchaseSpy).not.toHaveBeenCalled();
});

test("a refunded receipt grants nothing and is finished", async () => {
  const { server, billing, buyPlan, isVip } = await launchBuyer();
  answerNextVerification(server, { isVip: false, vipExpiresAt: NOW });
  expect(await buyPlan()).toBe("inactive");
  expect(isVip()).toBe(false);
  expect(await billing.entitlement()).toMatchObject([{ isFinished: true }]);
});

test("restoring presents a finished purchase to the server again", async () => {
  const { server, scheduler, purchases, buyPlan, isVip } = await launchBuyer();
  await buyPlan();
  server.getAccount().vipExpiresAt = null;
  await scheduler.syncNow();
  expect(isVip()).toBe(false);
  expect(await purchases.restorePurchases()).toBe("granted");
  expect(isVip()).toBe(true);
});

test("another account on the same device cannot restore the purchase", async () => {
  const { server, device, buyPlan, stop } = await launchBuyer();
  await buyPlan();
  await stop();
  const { purchases, isVip } = await launchBuyer(server, device, "other@example.com");
  expect(await purchases.restorePurchases()).toBe("otherAccount");
  expect(isVip()).toBe(false);
});
