import { z } from "zod";

export const VIP_PRODUCT_IDS = ["mebae.vip.monthly", "mebae.vip.yearly"];

export const storeNameSchema = z.enum(["apple", "google"]);
export type StoreName = z.infer<typeof storeNameSchema>;

/** The current state of a subscription, as its store reports it. */
export interface Purchase {
  /** Unique within the store, and constant across renewals. */
  id: string;
  productId: string;
  /** The user id that the app attached to the purchase. */
  accountId?: string;
  /** Only `active` grants VIP. A `pending` or `suspended` purchase can still become active. */
  state: "active" | "pending" | "suspended" | "ended";
  expiresAt: number | null;
  /** The purchase that this one replaces once it is active. */
  linkedPurchaseId?: string;
  /** Present while the store waits for an acknowledgement. */
  acknowledge?: () => Promise<void>;
}

/** Each method throws `invalid_receipt` for input that the store refuses, else `store_unavailable`. */
export interface Store {
  /** Returns the id of the purchase that a receipt from the app stands for. */
  identifyPurchase: (receipt: string) => Promise<string> | string;
  fetchPurchase: (purchaseId: string) => Promise<Purchase>;
  /** Returns the id of the VIP purchase that a signed notification concerns, if any. */
  verifyNotification?: (signedPayload: string) => Promise<string | undefined>;
}
