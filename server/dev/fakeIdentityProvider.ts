import { generateKeyPairSync, hash, randomUUID } from "node:crypto";

import express from "express";
import { type JWTPayload, SignJWT } from "jose";

import type { AppleSignInConfig } from "../src/auth/appleSignIn.ts";
import { type StandIn, startStandIn } from "./standIn.ts";

const TOKEN_LIFETIME_SEC = 600;
const CLAIMS_BY_PROVIDER = {
  apple: { iss: "https://appleid.apple.com", aud: "test.mebae.app" },
  google: { iss: "https://accounts.google.com", aud: "mebae-test-client", hd: "mebae.test" },
};

export interface FakeIdentityProvider extends StandIn {
  appleConfig: AppleSignInConfig;
  googleClientId: string;
  /** The form bodies that Apple's token and revocation endpoints received. */
  appleRequests: { endpoint: string; form: unknown }[];
  /** The subject derives from the email address. `claims` replace the defaults. */
  signIdentityToken: (
    provider: "apple" | "google",
    email: string,
    claims?: JWTPayload
  ) => Promise<string>;
}

/** Stands in for the JWKS of Apple and Google, and accepts any Apple authorization code. */
export async function startFakeIdentityProvider(
  getTime: () => number
): Promise<FakeIdentityProvider> {
  const { privateKey, publicKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const header = { alg: "RS256", kid: randomUUID() };
  const appleRequests: FakeIdentityProvider["appleRequests"] = [];

  const app = express()
    .get(
      ["/appleid.apple.com/auth/keys", "/www.googleapis.com/oauth2/v3/certs"],
      (_request, response) => {
        response.json({ keys: [{ ...publicKey.export({ format: "jwk" }), ...header }] });
      }
    )
    .post("/appleid.apple.com/auth/:endpoint", express.urlencoded(), (request, response) => {
      appleRequests.push({ endpoint: request.params.endpoint, form: request.body });
      response.json({ refresh_token: `refresh-${request.body.code}` });
    });

  return {
    ...(await startStandIn(app)),
    appleConfig: {
      clientId: CLAIMS_BY_PROVIDER.apple.aud,
      teamId: "TESTTEAM",
      keyId: "TESTKEY",
      privateKey: generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey,
    },
    googleClientId: CLAIMS_BY_PROVIDER.google.aud,
    appleRequests,
    signIdentityToken: (provider, email, claims) =>
      new SignJWT({
        ...CLAIMS_BY_PROVIDER[provider],
        sub: hash("sha256", email.toLowerCase()),
        email,
        email_verified: true,
        exp: Math.floor(getTime() / 1000) + TOKEN_LIFETIME_SEC,
        ...claims,
      })
        .setProtectedHeader(header)
        .sign(privateKey),
  };
}
