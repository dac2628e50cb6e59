import { z } from "zod";

import type { Fetch } from "../outbound.ts";
import { createTokenVerifier, type Identity } from "./identityTokens.ts";
import { emailClaimSchema } from "./schemas.ts";

export interface GoogleSignIn {
  verifyIdentityToken: (identityToken: string, now: number) => Promise<Identity>;
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: emailClaimSchema,
  email_verified: z.boolean().catch(false),
  hd: z.string().optional(),
  name: z.string().optional(),
});

export function createGoogleSignIn(clientIds: string[], fetch: Fetch): GoogleSignIn {
  const verifyToken = createTokenVerifier({
    jwksUrl: "https://www.googleapis.com/oauth2/v3/certs",
    issuers: ["https://accounts.google.com", "accounts.google.com"],
    audiences: clientIds,
    claimsSchema,
    fetch,
  });
  return {
    async verifyIdentityToken(identityToken, now) {
      const claims = await verifyToken(identityToken, now);
      // An address that Google does not host may have changed owner since Google verified it.
      const isHostedByGoogle = Boolean(claims.hd) || Boolean(claims.email?.endsWith("@gmail.com"));
      return {
        provider: "google",
        subject: claims.sub,
        email: claims.email,
        isEmailTrusted: claims.email_verified && isHostedByGoogle,
        displayName: claims.name,
      };
    },
  };
}
