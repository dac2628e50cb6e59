import { createAppleSignIn } from "../src/auth/appleSignIn.ts";
import { createGoogleSignIn } from "../src/auth/googleSignIn.ts";
import type { Dependencies } from "../src/dependencies.ts";
import { createSmtpMailer } from "../src/mail/mailer.ts";
import { DEFAULT_RATE_LIMITS, type RateLimits } from "../src/rateLimits/limits.ts";
import type { FakeIdentityProvider } from "./fakeIdentityProvider.ts";
import { createFakeStore } from "./fakeStore.ts";
import type { Inbox } from "./inbox.ts";

const RELAXED_REQUEST_COUNT = 1_000_000;

export interface StandIns {
  inbox: Inbox;
  identityProvider: FakeIdentityProvider;
}

function createRelaxedRateLimits(): RateLimits {
  const rateLimits = structuredClone(DEFAULT_RATE_LIMITS);
  for (const limit of Object.values(rateLimits)) {
    limit.requestCount = RELAXED_REQUEST_COUNT;
  }
  return rateLimits;
}

/** Connects the real mail and sign-in adapters to loopback stand-ins, and adds the fake store. */
export function createDevDependencies(
  base: Pick<Dependencies, "database" | "logger" | "getTime" | "audioDirectory">,
  { inbox, identityProvider }: StandIns
): Dependencies {
  return {
    ...base,
    mailer: createSmtpMailer(inbox.smtpUrl, "Mebae <no-reply@mebae.test>"),
    appleSignIn: createAppleSignIn(identityProvider.appleConfig, identityProvider.fetch),
    googleSignIn: createGoogleSignIn([identityProvider.googleClientId], identityProvider.fetch),
    stores: { apple: createFakeStore(base.getTime), google: createFakeStore(base.getTime) },
    secretKey: "development-only",
    operator: { name: "Mebae Development", email: "operator@mebae.test" },
    rateLimits: createRelaxedRateLimits(),
    trustedProxies: [],
  };
}
