import type { Purchase, Store } from "../src/billing/store.ts";
import { ApiError } from "../src/http/errors.ts";

const RECEIPT_PATTERN = /^fake:([\w.]+):([\w-]+):([\w.-]{1,100}):(\d{1,15})$/;

/**
 * Accepts `fake:<productId>:<userId>:<transactionId>:<expiresAtMs>`. A later receipt with the same
 * transaction id renews or ends the subscription.
 */
export function createFakeStore(getTime: () => number): Store {
  const purchases = new Map<string, Omit<Purchase, "state"> & { expiresAt: number }>();
  return {
    identifyPurchase(receipt) {
      const [, productId, accountId, id, expiresAt] = RECEIPT_PATTERN.exec(receipt) ?? [];
      if (!productId || !id) {
        throw new ApiError("invalid_receipt", "receipt is not a fake receipt");
      }
      purchases.set(id, { id, productId, accountId, expiresAt: Number(expiresAt) });
      return id;
    },
    async fetchPurchase(purchaseId) {
      const purchase = purchases.get(purchaseId);
      if (!purchase) {
        throw new ApiError("invalid_receipt", "The purchase predates this process");
      }
      return { ...purchase, state: purchase.expiresAt > getTime() ? "active" : "ended" };
    },
  };
}
