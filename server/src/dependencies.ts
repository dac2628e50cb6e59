import type { Logger } from "pino";

import type { AppleSignIn } from "./auth/appleSignIn.ts";
import type { GoogleSignIn } from "./auth/googleSignIn.ts";
import type { Store, StoreName } from "./billing/store.ts";
import type { Database } from "./database/database.ts";
import type { Mailer } from "./mail/mailer.ts";
import type { RateLimits } from "./rateLimits/limits.ts";

/** The legal entity that runs the service, as the legal pages name it. */
export interface Operator {
  name: string;
  email: string;
}

/** An absent sign-in provider or store is disabled. */
export interface Dependencies {
  database: Database;
  logger: Logger;
  /** Returns the current time in Unix milliseconds. */
  getTime: () => number;
  mailer: Mailer;
  appleSignIn?: AppleSignIn;
  googleSignIn?: GoogleSignIn;
  stores: Partial<Record<StoreName, Store>>;
  audioDirectory: string;
  secretKey: string;
  operator: Operator;
  rateLimits: RateLimits;
  /** Addresses and subnets whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
}
