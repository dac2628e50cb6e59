import { generateKeyPairSync } from "node:crypto";

import express from "express";
import { jwtVerify } from "jose";

import { startStandIn } from "../../../dev/standIn.ts";
import { createCertificateChain } from "./certificateChain.ts";

export const APP_IDENTITY = { bundleId: "test.mebae.app", appAppleId: 1234 };

const ENVIRONMENT_BY_HOST = {
  "api.storekit.apple.com": "Production",
  "api.storekit-sandbox.apple.com": "Sandbox",
};

/** Serves Get All Subscription Statuses from `subscriptions`, keyed by original transaction id. */
export async function startAppStoreStandIn() {
  const chain = await createCertificateChain();
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const subscriptions = new Map();
  const faults = { isDown: false };

  const app = express().get("/:host/inApps/v1/subscriptions/:id", async (request, response) => {
    await jwtVerify(request.get("Authorization")!.replace("Bearer ", ""), publicKey, {
      audience: "appstoreconnect-v1",
    });
    if (faults.isDown) {
      return response.status(500).json({ errorCode: 5_000_001 });
    }
    const subscription = subscriptions.get(request.params.id);
    const environment = ENVIRONMENT_BY_HOST[request.params.host];
    if (subscription?.environment !== environment) {
      return response.status(404).json({ errorCode: 4_040_010 });
    }

    const { status, gracePeriodExpiresDate, ...transaction } = subscription;
    const lastTransaction = {
      status,
      originalTransactionId: request.params.id,
      signedTransactionInfo: await chain.signPayload(transaction),
      signedRenewalInfo: await chain.signPayload({ environment, gracePeriodExpiresDate }),
    };
    return response.json({
      ...APP_IDENTITY,
      environment,
      data: [{ lastTransactions: [lastTransaction] }],
    });
  });
  return { ...(await startStandIn(app)), ...chain, privateKey, subscriptions, faults };
}
