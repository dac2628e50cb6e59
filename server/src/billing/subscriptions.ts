import { and, eq, inArray, max, not, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import { users } from "../accounts/tables.ts";
import { type Database, runTransaction, type Transaction } from "../database/database.ts";
import { DAY_MS, MINUTE_MS } from "../time.ts";
import type { Purchase, StoreName } from "./store.ts";
import { subscriptions } from "./tables.ts";

type Subscription = typeof subscriptions.$inferSelect;

interface PurchaseReport {
  store: StoreName;
  purchase: Purchase;
  checkedAt: number;
  /** The user who presented the receipt, if one did. */
  claimantId?: string;
}

function matchSubscription(store: StoreName, purchaseId: string): SQL | undefined {
  return and(eq(subscriptions.store, store), eq(subscriptions.purchaseId, purchaseId));
}

async function findSubscription(
  transaction: Transaction,
  store: StoreName,
  purchaseId: string | undefined
): Promise<Subscription | undefined> {
  if (purchaseId === undefined) {
    return undefined;
  }
  const rows = await transaction
    .select()
    .from(subscriptions)
    .where(matchSubscription(store, purchaseId));
  return rows[0];
}

/** Returns the first candidate that is the id of an existing user, and blocks that user's deletion. */
async function findFirstUserId(
  transaction: Transaction,
  candidates: (string | undefined)[]
): Promise<string | undefined> {
  const userIds = candidates.flatMap(
    (candidate) => z.guid().toLowerCase().safeParse(candidate).data ?? []
  );
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .for("key share");
  return userIds.find((userId) => rows.some(({ id }) => id === userId));
}

function calculateAccessExpiry({ state, expiresAt }: Purchase, now: number): number | null {
  if (expiresAt === null || state === "pending") {
    return null;
  }
  return state === "active" ? expiresAt : Math.min(expiresAt, now);
}

/** Checks daily and at expiry; after expiry the delay doubles from one minute to one day. */
function calculateNextCheck(
  { state, expiresAt, acknowledge }: Purchase,
  now: number
): number | null {
  if (state === "ended") {
    return null;
  }
  if (acknowledge) {
    return now + MINUTE_MS;
  }
  const delayMs = expiresAt === null ? DAY_MS : Math.abs(expiresAt - now);
  return now + Math.min(Math.max(delayMs, MINUTE_MS), DAY_MS);
}

async function updateVipExpiry(transaction: Transaction, userId: string): Promise<void> {
  const latestExpiry = transaction
    .select({ expiresAt: max(subscriptions.expiresAt) })
    .from(subscriptions)
    .where(and(eq(subscriptions.userId, userId), not(subscriptions.isReplaced)));
  await transaction
    .update(users)
    .set({ vipExpiresAt: sql`${latestExpiry}` })
    .where(eq(users.id, userId));
}

/**
 * Stores a purchase for its owner and returns the owner's id. The owner is the user named in the
 * purchase. If that account does not exist, it is the stored owner, then the owner of the
 * replaced purchase, then the claimant.
 */
export function recordPurchase(
  database: Database,
  { store, purchase, checkedAt, claimantId }: PurchaseReport
): Promise<string | undefined> {
  return runTransaction(database, async (transaction) => {
    // A report can change two subscriptions and two users. Reports are rare, so one lock serves all.
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('subscriptions'))`);
    const stored = await findSubscription(transaction, store, purchase.id);
    if (stored && stored.checkedAt > checkedAt) {
      return stored.userId;
    }

    const linked = await findSubscription(transaction, store, purchase.linkedPurchaseId);
    const userId = await findFirstUserId(transaction, [
      purchase.accountId,
      stored?.userId,
      linked?.userId,
      claimantId,
    ]);
    if (userId === undefined) {
      return undefined;
    }

    const target = [subscriptions.store, subscriptions.purchaseId];
    const sharedValues = { store, userId, productId: purchase.productId, checkedAt };
    const values = {
      ...sharedValues,
      purchaseId: purchase.id,
      expiresAt: calculateAccessExpiry(purchase, checkedAt),
      nextCheckAt: calculateNextCheck(purchase, checkedAt),
    };
    await transaction
      .insert(subscriptions)
      .values(values)
      .onConflictDoUpdate({ target, set: values });
    if (purchase.state === "active" && purchase.linkedPurchaseId !== undefined) {
      await transaction
        .insert(subscriptions)
        .values({ ...sharedValues, purchaseId: purchase.linkedPurchaseId, isReplaced: true })
        .onConflictDoUpdate({ target, set: { isReplaced: true, nextCheckAt: null } });
    }

    for (const affectedId of new Set([userId, stored?.userId, linked?.userId])) {
      if (affectedId !== undefined) {
        await updateVipExpiry(transaction, affectedId);
      }
    }
    return userId;
  });
}
