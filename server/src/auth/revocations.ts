import { eq, inArray, lte } from "drizzle-orm";

import type { Transaction } from "../database/database.ts";
import type { Dependencies } from "../dependencies.ts";
import { requireProvider } from "../http/errors.ts";
import { DAY_MS, HOUR_MS } from "../time.ts";
import { identities, pendingRevocations } from "./tables.ts";

const RETRY_INTERVAL_MS = HOUR_MS;
const RETRY_PERIOD_MS = 30 * DAY_MS;
const RETRY_BATCH_SIZE = 20;

/** Queues the user's Apple refresh tokens, so that their revocation survives an outage. */
export async function queueRevocations(
  transaction: Transaction,
  userId: string,
  now: number
): Promise<string[]> {
  const rows = await transaction.select().from(identities).where(eq(identities.userId, userId));
  const refreshTokens = rows.flatMap(({ refreshToken }) => refreshToken ?? []);
  const schedule = { nextAttemptAt: now + RETRY_INTERVAL_MS, expiresAt: now + RETRY_PERIOD_MS };
  if (refreshTokens.length > 0) {
    await transaction
      .insert(pendingRevocations)
      .values(refreshTokens.map((refreshToken) => ({ refreshToken, ...schedule })))
      .onConflictDoNothing();
  }
  return refreshTokens;
}

/** Revokes a queued token. After a failure, which is logged, the token stays queued. */
export async function attemptRevocation(
  refreshToken: string,
  { appleSignIn, database, logger }: Dependencies
): Promise<void> {
  try {
    await requireProvider(appleSignIn, "Sign in with Apple").revokeRefreshToken(refreshToken);
    await database
      .delete(pendingRevocations)
      .where(eq(pendingRevocations.refreshToken, refreshToken));
  } catch (error) {
    logger.warn({ err: error }, "Apple token revocation failed");
  }
}

export async function retryRevocations(dependencies: Dependencies): Promise<void> {
  const { database, getTime } = dependencies;
  const dueTokens = database
    .select({ refreshToken: pendingRevocations.refreshToken })
    .from(pendingRevocations)
    .where(lte(pendingRevocations.nextAttemptAt, getTime()))
    .limit(RETRY_BATCH_SIZE)
    .for("update", { skipLocked: true });
  const claimedRows = await database
    .update(pendingRevocations)
    .set({ nextAttemptAt: getTime() + RETRY_INTERVAL_MS })
    .where(inArray(pendingRevocations.refreshToken, dueTokens))
    .returning();
  await Promise.all(claimedRows.map((row) => attemptRevocation(row.refreshToken, dependencies)));
}
