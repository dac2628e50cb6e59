import { and, eq, sql } from "drizzle-orm";

import { users } from "../accounts/tables.ts";
import { findOrCreateUser, type User, userColumns } from "../accounts/users.ts";
import { runTransaction, type Transaction } from "../database/database.ts";
import type { Dependencies } from "../dependencies.ts";
import { ApiError } from "../http/errors.ts";
import type { Identity } from "./identityTokens.ts";
import { identities } from "./tables.ts";

/**
 * An untrusted address is never stored: its real owner would later sign in by email code to an
 * account that the identity's holder can also open.
 */
async function chooseUserForNewIdentity(
  transaction: Transaction,
  { email, isEmailTrusted, displayName }: Identity,
  now: number
): Promise<User> {
  if (email && !isEmailTrusted && (await transaction.$count(users, eq(users.email, email))) > 0) {
    throw new ApiError(
      "email_code_required",
      "The provider does not guarantee ownership of the email address; use an email code"
    );
  }
  return findOrCreateUser(transaction, {
    email: isEmailTrusted ? email : null,
    displayName,
    createdAt: now,
  });
}

/** Returns the user of a verified identity, linking or creating one at its first sign-in. */
export function resolveIdentity(
  identity: Identity,
  { database, getTime }: Dependencies
): Promise<User> {
  const { provider, subject, refreshToken = null } = identity;
  return runTransaction(database, async (transaction) => {
    // Parallel first sign-ins of one subject must not create two users.
    await transaction.execute(
      sql`SELECT pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`
    );
    const [linkedUser] = await transaction
      .select(userColumns)
      .from(identities)
      .innerJoin(users, eq(users.id, identities.userId))
      .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
    const user = linkedUser ?? (await chooseUserForNewIdentity(transaction, identity, getTime()));
    await transaction
      .insert(identities)
      .values({ provider, subject, userId: user.id, refreshToken })
      .onConflictDoUpdate({
        target: [identities.provider, identities.subject],
        set: { refreshToken },
      });
    return user;
  });
}
