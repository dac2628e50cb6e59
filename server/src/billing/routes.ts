import { z } from "zod";

import { vipStatusSchema } from "../accounts/vipStatus.ts";
import { requireProvider } from "../http/errors.ts";
import { definePublicRoute, defineRoute } from "../http/route.ts";
import { enforceRateLimit } from "../rateLimits/enforcement.ts";
import { storeNameSchema } from "./store.ts";
import { refreshPurchase, verifyReceipt } from "./verification.ts";

const signedDataSchema = z.string().min(1).max(65_536);

export const billingRoutes = [
  defineRoute({
    method: "post",
    path: "/billing/verify",
    operationId: "verifyReceipt",
    summary: "Verify a StoreKit transaction JWS or a Google Play purchase token",
    request: { body: z.object({ store: storeNameSchema, receipt: signedDataSchema }) },
    response: vipStatusSchema,
    errors: [
      "invalid_receipt",
      "provider_disabled",
      "receipt_belongs_to_other_account",
      "purchase_pending",
      "store_unavailable",
    ],
    async handler({ body, session }, dependencies) {
      await enforceRateLimit("receiptsPerUser", session.userId, dependencies);
      return verifyReceipt(body, session.userId, dependencies);
    },
  }),
  definePublicRoute({
    method: "post",
    path: "/billing/apple/notifications",
    operationId: "receiveAppleNotification",
    summary: "Receive an App Store Server Notification (version 2)",
    request: { body: z.object({ signedPayload: signedDataSchema }) },
    errors: ["invalid_receipt", "provider_disabled", "store_unavailable"],
    async handler({ body }, dependencies) {
      const verifyNotification = requireProvider(
        dependencies.stores.apple?.verifyNotification,
        "The apple store"
      );
      const purchaseId = await verifyNotification(body.signedPayload);
      if (purchaseId) {
        await refreshPurchase({ store: "apple", purchaseId }, dependencies);
      }
    },
  }),
];
