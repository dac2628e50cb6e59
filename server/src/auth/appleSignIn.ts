import type { KeyObject } from "node:crypto";

import { SignJWT } from "jose";
import { z } from "zod";

import { ApiError } from "../http/errors.ts";
import { type Fetch, OUTBOUND_TIMEOUT_MS } from "../outbound.ts";
import { createTokenVerifier, type Identity } from "./identityTokens.ts";
import { emailClaimSchema } from "./schemas.ts";

const APPLE_ISSUER = "https://appleid.apple.com";

export interface AppleSignInConfig {
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export interface AppleSignIn {
  verifyIdentityToken: (
    identityToken: string,
    now: number
  ) => Promise<Identity & { nonce: string }>;
  /** Returns the refresh token. */
  exchangeAuthorizationCode: (authorizationCode: string) => Promise<string>;
  revokeRefreshToken: (refreshToken: string) => Promise<void>;
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: emailClaimSchema,
  // Apple sends a boolean, or the string "true" or "false".
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});
const tokenResponseSchema = z.object({ refresh_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

function signClientSecret(config: AppleSignInConfig): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: config.keyId })
    .setIssuer(config.teamId)
    .setSubject(config.clientId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime("5 minutes")
    .sign(config.privateKey);
}

export function createAppleSignIn(config: AppleSignInConfig, fetch: Fetch): AppleSignIn {
  const verifyToken = createTokenVerifier({
    jwksUrl: `${APPLE_ISSUER}/auth/keys`,
    issuers: [APPLE_ISSUER],
    audiences: [config.clientId],
    claimsSchema,
    fetch,
  });

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const client = { client_id: config.clientId, client_secret: await signClientSecret(config) };
    let errorCode: string;
    try {
      const response = await fetch(`${APPLE_ISSUER}${path}`, {
        method: "POST",
        body: new URLSearchParams({ ...client, ...fields }),
        signal: AbortSignal.timeout(OUTBOUND_TIMEOUT_MS),
      });
      if (response.ok) {
        return response;
      }
      errorCode = errorResponseSchema.parse(await response.json()).error;
    } catch (cause) {
      throw new ApiError("service_unavailable", `Apple's ${path} request failed`, { cause });
    }
    throw new ApiError(
      errorCode === "invalid_grant" ? "invalid_identity_token" : "service_unavailable",
      `Apple's ${path} answered ${errorCode}`
    );
  }

  return {
    async verifyIdentityToken(identityToken, now) {
      const claims = await verifyToken(identityToken, now);
      return {
        provider: "apple",
        subject: claims.sub,
        email: claims.email,
        isEmailTrusted: claims.email_verified,
        nonce: claims.nonce,
      };
    },
    async exchangeAuthorizationCode(code) {
      const response = await postForm("/auth/token", { grant_type: "authorization_code", code });
      return tokenResponseSchema.parse(await response.json()).refresh_token;
    },
    async revokeRefreshToken(token) {
      await postForm("/auth/revoke", { token_type_hint: "refresh_token", token });
    },
  };
}
