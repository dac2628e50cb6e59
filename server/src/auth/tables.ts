import { index, pgTable, primaryKey, smallint, text } from "drizzle-orm/pg-core";

import { referenceUser } from "../accounts/tables.ts";
import { instant } from "../database/columns.ts";

export const sessions = pgTable(
  "sessions",
  { tokenHash: text().primaryKey(), userId: referenceUser(), expiresAt: instant().notNull() },
  (table) => [index().on(table.userId), index().on(table.expiresAt)]
);

export const emailCodes = pgTable("email_codes", {
  /** The keyed hash of the purpose and the address. */
  recipientHash: text().primaryKey(),
  codeHash: text().notNull(),
  remainingAttemptCount: smallint().notNull(),
  expiresAt: instant().notNull(),
});

export const appleNonces = pgTable("apple_nonces", {
  nonceHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});

export const identities = pgTable(
  "identities",
  {
    provider: text({ enum: ["apple", "google"] }).notNull(),
    subject: text().notNull(),
    userId: referenceUser(),
    /** Apple only. Kept to be revoked when the account is deleted. */
    refreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)]
);

/** Apple refresh tokens of deleted accounts that Apple has not revoked yet. */
export const pendingRevocations = pgTable("pending_revocations", {
  refreshToken: text().primaryKey(),
  nextAttemptAt: instant().notNull(),
  expiresAt: instant().notNull(),
});
