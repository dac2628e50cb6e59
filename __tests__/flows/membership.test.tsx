import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { PENDING_DURATION_MS, type FakeOutcome } from "../../dev/billing/fakeBilling";
import {
  advanceTime,
  killApp,
  launchApp,
  launchLearner,
  navigateTo,
  pressButton,
} from "../support/app";
import { createErrorResponse } from "../support/FakeServer";

const FREE_STATUS = "You’re on the free plan";

async function openMembership() {
  const context = await launchLearner();
  await navigateTo("/membership");
  return context;
}

async function buyYearlyPlan(outcome: FakeOutcome) {
  const context = await openMembership();
  context.device.purchaseOutcome = outcome;
  await pressButton("Subscribe for $29.99 a year");
  return context;
}

async function buyMonthlyPlanDuringOutage() {
  const { device, server } = await openMembership();
  server.routes["POST /billing/verify"] = jest
    .fn(server.routes["POST /billing/verify"])
    .mockReturnValueOnce(createErrorResponse(503, "store_unavailable"));
  await pressButton("Monthly", "radio");
  await pressButton("Subscribe for $4.99 a month");
  return device;
}

test("the offer states the saving and the renewal terms", async () => {
  await openMembership();

  expect(await screen.findByText("Save 49%")).toBeOnTheScreen();
  expect(screen.getByText(/App Store account and renews automatically/)).toBeOnTheScreen();
});

test("the offer links both legal pages", async () => {
  const openUrlSpy = jest.spyOn(Linking, "openURL");
  await openMembership();

  await pressButton("Terms of Use");
  await pressButton("Privacy Policy");

  expect(openUrlSpy.mock.calls).toEqual([
    ["http://localhost/terms?locale=en"],
    ["http://localhost/privacy?locale=en"],
  ]);
});

test("a legal link passes the interface locale", async () => {
  const openUrlSpy = jest.spyOn(Linking, "openURL");
  await launchLearner({ settings: { uiLocale: "ko" } });
  await navigateTo("/membership");

  await pressButton("이용약관");

  expect(openUrlSpy).toHaveBeenLastCalledWith("http://localhost/terms?locale=ko");
});

test("prices that fail to load can be requested again", async () => {
  const { services } = await launchLearner();
  const getPlansSpy = jest.spyOn(services.billing, "getPlans");
  getPlansSpy.mockRejectedValue(new Error("The store is unreachable"));
  await navigateTo("/membership");
  expect(await screen.findByRole("alert")).toHaveTextContent(/Couldn’t get prices/);
  getPlansSpy.mockResolvedValue([{ id: "vip", period: "monthly", price: 5, displayPrice: "€5" }]);
  await pressButton("Try again");
  expect(screen.getByRole("button", { name: "Subscribe for €5 a month" })).toBeOnTheScreen();
});

test("a member can open the store's subscription settings", async () => {
  const { services } = await buyYearlyPlan("Succeed");
  expect(screen.getByText("You’re a VIP")).toBeOnTheScreen();
  await pressButton("Manage subscription");
  expect(services.billing.openSubscriptionSettings).toHaveBeenCalledTimes(1);
});

test("a cancelled purchase changes nothing", async () => {
  await buyYearlyPlan("Cancel");
  expect(screen.getByText(FREE_STATUS)).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});

test("a store failure is explained", async () => {
  await buyYearlyPlan("Fail");
  expect(screen.getByRole("alert")).toHaveTextContent(/store couldn’t complete/);
});

test("a pending payment is explained, and starts VIP once it is confirmed", async () => {
  await buyYearlyPlan("Stay pending");
  expect(screen.getByText(/payment is pending/)).toBeOnTheScreen();
  await advanceTime(PENDING_DURATION_MS);
  expect(await screen.findByText("You’re a VIP")).toBeOnTheScreen();
});

test("restoring without a subscription says so", async () => {
  await openMembership();
  await pressButton("Restore purchases");
  expect(screen.getByRole("alert")).toHaveTextContent(/No active subscription/);
});

test("a failed verification keeps the free plan until a retry succeeds", async () => {
  await buyMonthlyPlanDuringOutage();
  expect(screen.getByText(FREE_STATUS)).toBeOnTheScreen();
  expect(screen.getByRole("alert")).toHaveTextContent(/couldn’t confirm your purchase/);
  await pressButton("Try again");
  expect(screen.getByText("Active until Feb 10, 2027")).toBeOnTheScreen();
});

test("a failed verification is repeated at the next launch", async () => {
  const device = await buyMonthlyPlanDuringOutage();
  await killApp(device);
  await launchApp(device);
  await navigateTo("/membership");
  expect(screen.getByText("Active until Feb 10, 2027")).toBeOnTheScreen();
});
