import { eq } from "drizzle-orm";

import { users } from "../accounts/tables.ts";
import { getVipStatus, type VipStatus } from "../accounts/vipStatus.ts";
import type { Dependencies } from "../dependencies.ts";
import { ApiError, requireAccount, requireProvider } from "../http/errors.ts";
import { type Purchase, type Store, type StoreName, VIP_PRODUCT_IDS } from "./store.ts";
import { recordPurchase } from "./subscriptions.ts";

interface PurchaseReference {
  store: StoreName;
  purchaseId: string;
  claimantId?: string;
}

function getStore(name: StoreName, { stores }: Dependencies): Store {
  return requireProvider(stores[name], `The ${name} store`);
}

/**
 * Fetches a purchase from its store and records it. A receipt or a notification only names the
 * purchase, because its signature stays valid after a refund.
 */
export async function refreshPurchase(
  { store, purchaseId, claimantId }: PurchaseReference,
  dependencies: Dependencies
): Promise<{ purchase: Purchase; ownerId: string | undefined }> {
  const { database, logger, getTime } = dependencies;
  const checkedAt = getTime();
  const purchase = await getStore(store, dependencies).fetchPurchase(purchaseId);
  if (!VIP_PRODUCT_IDS.includes(purchase.productId)) {
    throw new ApiError("invalid_receipt", "productId is not a VIP subscription");
  }
  const ownerId = await recordPurchase(database, { store, purchase, checkedAt, claimantId });
  if (ownerId !== undefined) {
    // The grant is stored, and the next poll repeats a failed acknowledgement.
    await purchase.acknowledge?.().catch((error: unknown) => {
      logger.warn({ err: error, store }, "Purchase acknowledgement failed");
    });
  }
  return { purchase, ownerId };
}

export async function verifyReceipt(
  { store, receipt }: { store: StoreName; receipt: string },
  userId: string,
  dependencies: Dependencies
): Promise<VipStatus> {
  const purchaseId = await getStore(store, dependencies).identifyPurchase(receipt);
  const { purchase, ownerId } = await refreshPurchase(
    { store, purchaseId, claimantId: userId },
    dependencies
  );
  if (ownerId !== userId) {
    throw new ApiError("receipt_belongs_to_other_account", "Another account owns the purchase");
  }
  if (purchase.state === "pending") {
    throw new ApiError("purchase_pending", "The store has not received the payment yet");
  }
  const [user] = await dependencies.database.select().from(users).where(eq(users.id, userId));
  return getVipStatus(requireAccount(user).vipExpiresAt, dependencies.getTime());
}
