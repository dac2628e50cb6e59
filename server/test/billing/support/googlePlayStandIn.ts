import { generateKeyPairSync } from "node:crypto";

import express from "express";
import { jwtVerify } from "jose";

import { startStandIn } from "../../../dev/standIn.ts";

export const PACKAGE_NAME = "test.mebae.app";

const PURCHASES_PATH = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const ACCESS_TOKEN = "test-access-token";

/** Serves Google's OAuth endpoint, and the Play Developer API from `subscriptions`, keyed by token. */
export async function startGooglePlayStandIn() {
  const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const subscriptions = new Map();
  const fetchedTokens: string[] = [];
  const faults = { isDown: false, refusesCredentials: false, refusesAcknowledgement: false };

  const app = express()
    .post("/oauth2.googleapis.com/token", express.urlencoded(), async (request, response) => {
      await jwtVerify(request.body.assertion, publicKey);
      if (faults.refusesCredentials) {
        return response.status(400).json({ error: "invalid_grant" });
      }
      // The short lifetime keeps the library from caching the token between tests.
      return response.json({ access_token: ACCESS_TOKEN, token_type: "Bearer", expires_in: 0 });
    })
    .use((request, response, next) => {
      if (request.get("Authorization") !== `Bearer ${ACCESS_TOKEN}`) {
        return response.sendStatus(401);
      }
      return faults.isDown ? response.sendStatus(503) : next();
    })
    .get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, ({ params: { token } }, response) => {
      fetchedTokens.push(token);
      return subscriptions.has(token)
        ? response.json(subscriptions.get(token))
        : response.sendStatus(400);
    })
    .post(
      `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
      (request, response) => {
        if (faults.refusesAcknowledgement) {
          return response.sendStatus(503);
        }
        subscriptions.get(request.params.token).acknowledgementState =
          "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";
        return response.sendStatus(204);
      }
    );
  return { ...(await startStandIn(app)), privateKey, subscriptions, fetchedTokens, faults };
}
