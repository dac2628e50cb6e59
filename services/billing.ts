import { Linking, Platform } from "react-native";

import {
  getStoreBillingModule,
  type PurchaseResult,
  type StoreProduct,
  type StoreTransaction,
} from "../modules/store-billing";

const PLAN_PERIODS = ["yearly", "monthly"] as const;

const SUBSCRIPTION_SETTINGS_URLS = {
  apple: "https://apps.apple.com/account/subscriptions",
  google: "https://play.google.com/store/account/subscriptions",
};

export type BillingPlan = StoreProduct & { period: (typeof PLAN_PERIODS)[number] };

/** The device's app store. A call rejects when the store fails. Only the server grants VIP. */
export type Billing = {
  store: "apple" | "google";
  getPlans: () => Promise<BillingPlan[]>;
  /** Attaches `userId` to the purchase, which binds it to that account. */
  purchase: (planId: string, userId: string) => Promise<PurchaseResult>;
  /** Like `entitlement`, after a refresh that can ask for the store account's password. */
  restore: () => Promise<StoreTransaction[]>;
  /** Returns the store account's active subscriptions and unfinished transactions. */
  entitlement: () => Promise<StoreTransaction[]>;
  finishTransaction: (transactionId: string) => Promise<void>;
  /** Calls `listener` after a renewal or a delayed payment. Returns the unsubscribe function. */
  subscribeToTransactions: (listener: () => void) => () => void;
  openSubscriptionSettings: () => Promise<void>;
};

function getPlanId(period: BillingPlan["period"]): string {
  return `mebae.vip.${period}`;
}

const store = Platform.OS === "ios" ? "apple" : "google";

export const billing: Billing = {
  store,
  async getPlans() {
    const products = await getStoreBillingModule().getProducts(PLAN_PERIODS.map(getPlanId));
    const plans = PLAN_PERIODS.flatMap((period) =>
      products
        .filter(({ id }) => id === getPlanId(period))
        .map((product) => ({ ...product, period }))
    );
    if (plans.length === 0) {
      throw new Error("The store returned no VIP product");
    }
    return plans;
  },
  purchase: (planId, userId) => getStoreBillingModule().purchaseProduct(planId, userId),
  async restore() {
    await getStoreBillingModule().syncTransactions?.();
    return billing.entitlement();
  },
  entitlement: () => getStoreBillingModule().listTransactions(),
  finishTransaction: async (transactionId) =>
    getStoreBillingModule().finishTransaction?.(transactionId),
  subscribeToTransactions(listener) {
    const subscription = getStoreBillingModule().addListener("onTransactionsChanged", listener);
    return () => subscription.remove();
  },
  openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTION_SETTINGS_URLS[store]),
};
