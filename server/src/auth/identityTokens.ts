import { createRemoteJWKSet, customFetch, errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import type { z } from "zod";

import { ApiError } from "../http/errors.ts";
import { type Fetch, OUTBOUND_TIMEOUT_MS } from "../outbound.ts";

export interface Identity {
  provider: "apple" | "google";
  subject: string;
  email: string | null;
  /** Whether the provider guarantees that the subject owns `email` today. */
  isEmailTrusted: boolean;
  displayName?: string | null;
  refreshToken?: string;
}

interface TokenVerifierOptions<Claims> {
  jwksUrl: string;
  issuers: string[];
  audiences: string[];
  claimsSchema: z.ZodType<Claims>;
  fetch: Fetch;
}

/** Creates a function that checks a token's signature, issuer, audience, expiry and claims. */
export function createTokenVerifier<Claims>(
  options: TokenVerifierOptions<Claims>
): (identityToken: string, now: number) => Promise<Claims> {
  const getRemoteKey = createRemoteJWKSet(new URL(options.jwksUrl), {
    timeoutDuration: OUTBOUND_TIMEOUT_MS,
    [customFetch]: options.fetch,
  });
  const getKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await getRemoteKey(header, token);
    } catch (cause) {
      const isUnknownKey =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (isUnknownKey) {
        throw cause;
      }
      throw new ApiError("service_unavailable", `Cannot load ${options.jwksUrl}`, { cause });
    }
  };

  return async (identityToken, now) => {
    try {
      const { payload } = await jwtVerify(identityToken, getKey, {
        algorithms: ["RS256"],
        issuer: options.issuers,
        audience: options.audiences,
        requiredClaims: ["exp"],
        currentDate: new Date(now),
      });
      return options.claimsSchema.parse(payload);
    } catch (cause) {
      if (cause instanceof ApiError) {
        throw cause;
      }
      throw new ApiError("invalid_identity_token", "identityToken failed verification", { cause });
    }
  };
}
