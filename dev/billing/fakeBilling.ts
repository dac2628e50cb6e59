import { DAY_MS, MINUTE_MS, SECOND_MS } from "../../domain/time/duration";
import type { StoreTransaction } from "../../modules/store-billing";
import type { Billing, BillingPlan } from "../../services/billing";
import type { KeyValueStorage } from "../../services/keyValueStorage";

const STORAGE_KEY = "fakeStore:transactions";
export const PENDING_DURATION_MS = 15 * SECOND_MS;

const PLANS: BillingPlan[] = [
  { id: "mebae.vip.yearly", period: "yearly", price: 29.99, displayPrice: "$29.99" },
  { id: "mebae.vip.monthly", period: "monthly", price: 4.99, displayPrice: "$4.99" },
];

export const FAKE_OUTCOMES = [
  "Succeed",
  "Succeed for 1 minute",
  "Stay pending",
  "Fail",
  "Cancel",
] as const;
export type FakeOutcome = (typeof FAKE_OUTCOMES)[number];

type FakeTransaction = StoreTransaction & { expiresAt: number };

/** Only the dev server accepts the receipt. */
export function createFakeTransaction(
  planId: string,
  userId: string,
  durationMs = (planId.endsWith("yearly") ? 365 : 30) * DAY_MS
): FakeTransaction {
  const id = `${userId}.${Date.now()}`;
  const expiresAt = Date.now() + durationMs;
  return {
    id,
    receipt: `fake:${planId}:${userId}:${id}:${expiresAt}`,
    isFinished: false,
    expiresAt,
  };
}

export function clearFakeTransactions(storage: KeyValueStorage): Promise<void> {
  return storage.multiRemove([STORAGE_KEY]);
}

/** A store that keeps its transactions in `storage` and asks `chooseOutcome` about each purchase. */
export function createFakeBilling(
  storage: KeyValueStorage,
  chooseOutcome: () => Promise<FakeOutcome>
): Omit<Billing, "openSubscriptionSettings"> {
  const listeners = new Set<() => void>();

  async function listTransactions(): Promise<FakeTransaction[]> {
    const transactions: FakeTransaction[] = JSON.parse(
      (await storage.getItem(STORAGE_KEY)) ?? "[]"
    );
    return transactions.filter(
      ({ isFinished, expiresAt }) => !isFinished || expiresAt > Date.now()
    );
  }

  async function saveTransaction(transaction: FakeTransaction): Promise<void> {
    const otherTransactions = (await listTransactions()).filter(({ id }) => id !== transaction.id);
    await storage.setItem(STORAGE_KEY, JSON.stringify([...otherTransactions, transaction]));
  }

  async function approvePendingPurchase(transaction: FakeTransaction): Promise<void> {
    await saveTransaction(transaction);
    listeners.forEach((listener) => listener());
  }

  return {
    store: "apple",
    getPlans: async () => PLANS,
    async purchase(planId, userId) {
      const outcome = await chooseOutcome();
      const durationMs = outcome === "Succeed for 1 minute" ? MINUTE_MS : undefined;
      const transaction = createFakeTransaction(planId, userId, durationMs);
      switch (outcome) {
        case "Cancel":
          return { status: "cancelled" };
        case "Fail":
          throw new Error("The fake store declined the payment");
        case "Stay pending":
          setTimeout(() => void approvePendingPurchase(transaction), PENDING_DURATION_MS);
          return { status: "pending" };
        default:
          await saveTransaction(transaction);
          return { status: "purchased", transaction };
      }
    },
    restore: listTransactions,
    entitlement: listTransactions,
    async finishTransaction(transactionId) {
      const transaction = (await listTransactions()).find(({ id }) => id === transactionId);
      if (transaction) {
        await saveTransaction({ ...transaction, isFinished: true });
      }
    },
    subscribeToTransactions(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
