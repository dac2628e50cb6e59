import { gaxios, JWT } from "google-auth-library";
import { z } from "zod";

import { ApiError } from "../http/errors.ts";
import { type Fetch, OUTBOUND_TIMEOUT_MS } from "../outbound.ts";
import type { Purchase, Store } from "./store.ts";

interface GooglePlayConfig {
  packageName: string;
  serviceAccount: { client_email: string; private_key: string };
}

const API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3";
/** Printable ASCII that cannot be a dot segment of a URL path, and that fits an index entry. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][!-~]{0,1999}$/;
/** A malformed token or another app's; an unknown one; one that expired over 60 days ago. */
const REFUSED_TOKEN_STATUSES = new Set<number | undefined>([400, 404, 410]);

const STATE_BY_SUBSCRIPTION_STATE = new Map<string, Purchase["state"]>([
  ["SUBSCRIPTION_STATE_ACTIVE", "active"],
  ["SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "active"],
  // Renewal is off, but the paid period continues.
  ["SUBSCRIPTION_STATE_CANCELED", "active"],
  ["SUBSCRIPTION_STATE_PENDING", "pending"],
  ["SUBSCRIPTION_STATE_ON_HOLD", "suspended"],
  ["SUBSCRIPTION_STATE_PAUSED", "suspended"],
]);

const accountSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountSchema,
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountSchema })
    .optional(),
  lineItems: z
    .array(
      z.object({
        productId: z.string(),
        expiryTime: z.iso.datetime().transform(Date.parse).optional(),
      })
    )
    .min(1),
});
type Subscription = z.infer<typeof subscriptionSchema>;

function convertSubscription(purchaseToken: string, subscription: Subscription): Purchase {
  // A deferred plan change lists both plans.
  const lineItem = subscription.lineItems.reduce((latest, item) =>
    (item.expiryTime ?? 0) > (latest.expiryTime ?? 0) ? item : latest
  );
  const account =
    subscription.externalAccountIdentifiers ??
    subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    id: purchaseToken,
    productId: lineItem.productId,
    accountId: account?.obfuscatedExternalAccountId,
    state: STATE_BY_SUBSCRIPTION_STATE.get(subscription.subscriptionState) ?? "ended",
    expiresAt: lineItem.expiryTime ?? null,
    linkedPurchaseId: subscription.linkedPurchaseToken,
  };
}

/** The OAuth endpoint also answers 400, for a bad service account: that is not the receipt's fault. */
function isRefusedTokenError(error: unknown): boolean {
  return (
    error instanceof gaxios.GaxiosError &&
    error.config.url.href.startsWith(API_URL) &&
    REFUSED_TOKEN_STATUSES.has(error.status)
  );
}

export function createGooglePlay(
  { packageName, serviceAccount }: GooglePlayConfig,
  fetch: Fetch
): Store {
  const purchasesUrl = `${API_URL}/applications/${packageName}/purchases`;
  // Explicit credentials: the library's default discovery contacts a cloud metadata address.
  const client = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: ["https://www.googleapis.com/auth/androidpublisher"],
    transporterOptions: { fetchImplementation: fetch, timeout: OUTBOUND_TIMEOUT_MS },
  });

  async function fetchSubscription(purchaseToken: string): Promise<Subscription> {
    try {
      const url = `${purchasesUrl}/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
      return subscriptionSchema.parse((await client.request({ url })).data);
    } catch (cause) {
      throw isRefusedTokenError(cause)
        ? new ApiError("invalid_receipt", "Google Play refused the purchase token", { cause })
        : new ApiError("store_unavailable", "The Google Play request failed", { cause });
    }
  }

  async function acknowledgePurchase({ id, productId }: Purchase): Promise<void> {
    const url = `${purchasesUrl}/subscriptions/${productId}/tokens/${encodeURIComponent(id)}`;
    await client.request({ method: "POST", url: `${url}:acknowledge`, data: {} });
  }

  return {
    identifyPurchase(receipt) {
      if (!PURCHASE_TOKEN_PATTERN.test(receipt)) {
        throw new ApiError("invalid_receipt", "receipt is not a purchase token");
      }
      return receipt;
    },
    async fetchPurchase(purchaseToken) {
      const subscription = await fetchSubscription(purchaseToken);
      const purchase = convertSubscription(purchaseToken, subscription);
      const needsAcknowledgement =
        purchase.state === "active" &&
        subscription.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING";
      return needsAcknowledgement
        ? { ...purchase, acknowledge: () => acknowledgePurchase(purchase) }
        : purchase;
    },
  };
}
