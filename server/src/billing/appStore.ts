import assert from "node:assert";

import {
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from "@apple/app-store-server-library";

import { ApiError } from "../http/errors.ts";
import type { Fetch } from "../outbound.ts";
import { AppStoreClient, type AppStoreConfig, type SignedEnvironment } from "./appStoreClient.ts";
import { type Purchase, type Store, VIP_PRODUCT_IDS } from "./store.ts";

const STATE_BY_STATUS = new Map<number | undefined, Purchase["state"]>([
  [Status.ACTIVE, "active"],
  [Status.BILLING_GRACE_PERIOD, "active"],
  [Status.BILLING_RETRY, "suspended"],
]);

interface Endpoint {
  /** A purchase id is this prefix and the original transaction id. */
  idPrefix: string;
  verifier: SignedDataVerifier;
  client: AppStoreClient;
}

async function verifyInAnyEnvironment<Result>(
  endpoints: Endpoint[],
  verifyData: (endpoint: Endpoint) => Promise<Result>
): Promise<Result> {
  for (const endpoint of endpoints) {
    try {
      return await verifyData(endpoint);
    } catch (cause) {
      if (!(cause instanceof VerificationException)) {
        throw cause;
      }
      if (cause.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
        throw new ApiError("store_unavailable", "Apple's OCSP request failed", { cause });
      }
    }
  }
  throw new ApiError("invalid_receipt", "The App Store did not sign this data for this app");
}

async function fetchPurchase(
  { idPrefix, verifier, client }: Endpoint,
  id: string
): Promise<Purchase> {
  const originalTransactionId = id.slice(idPrefix.length);
  const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalTransactionId);
  const item = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find((candidate) => candidate.originalTransactionId === originalTransactionId);
  assert(item?.signedTransactionInfo, "The response lists the requested subscription");

  const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo);
  const renewal =
    item.status === Status.BILLING_GRACE_PERIOD && item.signedRenewalInfo
      ? await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo)
      : undefined;
  return {
    id,
    productId: transaction.productId ?? "",
    accountId: transaction.appAccountToken,
    state: STATE_BY_STATUS.get(item.status) ?? "ended",
    expiresAt:
      transaction.revocationDate ??
      renewal?.gracePeriodExpiresDate ??
      transaction.expiresDate ??
      null,
  };
}

/** `enableOnlineChecks` asks Apple's OCSP responder whether a signing certificate was revoked. */
export function createAppStore(
  config: AppStoreConfig,
  fetch: Fetch,
  enableOnlineChecks: boolean
): Store {
  const { rootCertificates, bundleId, appId } = config;
  const createEndpoint = (environment: SignedEnvironment): Endpoint => ({
    idPrefix: `${environment}:`,
    verifier: new SignedDataVerifier(
      rootCertificates,
      enableOnlineChecks,
      environment,
      bundleId,
      appId
    ),
    client: new AppStoreClient(config, environment, fetch),
  });
  const production = createEndpoint(Environment.PRODUCTION);
  // App Review purchases in the sandbox, against the production server.
  const sandbox = createEndpoint(Environment.SANDBOX);

  return {
    identifyPurchase: (receipt) =>
      verifyInAnyEnvironment([production, sandbox], async ({ idPrefix, verifier }) => {
        const { originalTransactionId } = await verifier.verifyAndDecodeTransaction(receipt);
        return `${idPrefix}${originalTransactionId}`;
      }),
    fetchPurchase: (id) =>
      fetchPurchase(id.startsWith(sandbox.idPrefix) ? sandbox : production, id).catch(
        (cause: unknown) => {
          // The id comes from data that Apple signed, so even a 404 is worth a retry.
          throw new ApiError("store_unavailable", "The App Store request failed", { cause });
        }
      ),
    verifyNotification: (signedPayload) =>
      verifyInAnyEnvironment([production, sandbox], async ({ idPrefix, verifier }) => {
        const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
        if (!data?.signedTransactionInfo) {
          return undefined;
        }
        const { productId = "", originalTransactionId } = await verifier.verifyAndDecodeTransaction(
          data.signedTransactionInfo
        );
        return VIP_PRODUCT_IDS.includes(productId)
          ? `${idPrefix}${originalTransactionId}`
          : undefined;
      }),
  };
}
