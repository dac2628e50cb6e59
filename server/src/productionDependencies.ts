import { createAppleSignIn } from "./auth/appleSignIn.ts";
import { createGoogleSignIn } from "./auth/googleSignIn.ts";
import { createAppStore } from "./billing/appStore.ts";
import { createGooglePlay } from "./billing/googlePlay.ts";
import type { Config } from "./config.ts";
import { openDatabase } from "./database/database.ts";
import type { Dependencies } from "./dependencies.ts";
import { createLogger } from "./logger.ts";
import { createSmtpMailer } from "./mail/mailer.ts";
import type { Fetch } from "./outbound.ts";
import { DEFAULT_RATE_LIMITS } from "./rateLimits/limits.ts";

const QUERY_TIMEOUT_MS = 10_000;

interface NetworkAccess {
  fetch: Fetch;
  enableOnlineChecks: boolean;
}

export function createProductionDependencies(
  { variables, audioDirectory, appleSignIn, appStore, googlePlay }: Config,
  { fetch, enableOnlineChecks }: NetworkAccess
): Dependencies {
  const logger = createLogger(variables.LOG_LEVEL);
  const googleClientIds = variables.GOOGLE_SIGN_IN_CLIENT_IDS;
  return {
    database: openDatabase(variables.DATABASE_URL, { logger, queryTimeoutMs: QUERY_TIMEOUT_MS }),
    logger,
    getTime: Date.now,
    mailer: createSmtpMailer(variables.SMTP_URL, variables.MAIL_FROM),
    appleSignIn: appleSignIn && createAppleSignIn(appleSignIn, fetch),
    googleSignIn: googleClientIds && createGoogleSignIn(googleClientIds, fetch),
    stores: {
      apple: appStore && createAppStore(appStore, fetch, enableOnlineChecks),
      google: googlePlay && createGooglePlay(googlePlay, fetch),
    },
    audioDirectory,
    secretKey: variables.SECRET_KEY,
    operator: { name: variables.OPERATOR_NAME, email: variables.OPERATOR_EMAIL },
    rateLimits: {
      ...DEFAULT_RATE_LIMITS,
      signInPerIp: {
        ...DEFAULT_RATE_LIMITS.signInPerIp,
        requestCount: variables.SIGN_IN_REQUESTS_PER_IP,
      },
    },
    trustedProxies: variables.TRUSTED_PROXIES,
  };
}
