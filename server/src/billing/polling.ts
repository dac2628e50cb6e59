import { inArray, lte, sql } from "drizzle-orm";

import type { Dependencies } from "../dependencies.ts";
import { DAY_MS, MINUTE_MS } from "../time.ts";
import type { StoreName } from "./store.ts";
import { subscriptions } from "./tables.ts";
import { refreshPurchase } from "./verification.ts";

const POLL_BATCH_SIZE = 5;
const MIN_RETRY_DELAY_MS = 15 * MINUTE_MS;
/** The retry delay is this fraction of the time since the last successful check. */
const RETRY_BACKOFF_DIVISOR = 100;

/**
 * Moves the next check of some due subscriptions ahead and returns them. No other instance claims
 * them meanwhile, and they become due again if the check fails or the instance stops.
 */
function claimDueSubscriptions({
  database,
  getTime,
}: Dependencies): Promise<{ store: StoreName; purchaseId: string }[]> {
  const now = getTime();
  const { store, purchaseId, checkedAt, nextCheckAt } = subscriptions;
  const dueKeys = database
    .select({ store, purchaseId })
    .from(subscriptions)
    .where(lte(nextCheckAt, now))
    .orderBy(nextCheckAt)
    .limit(POLL_BATCH_SIZE)
    .for("update", { skipLocked: true });
  const backoffMs = sql`(${now} - ${checkedAt}) / ${RETRY_BACKOFF_DIVISOR}`;
  return database
    .update(subscriptions)
    .set({
      nextCheckAt: sql`${now} + least(greatest(${backoffMs}, ${MIN_RETRY_DELAY_MS}), ${DAY_MS})`,
    })
    .where(inArray(sql`(${store}, ${purchaseId})`, dueKeys))
    .returning({ store, purchaseId });
}

/** Brings in Google's renewals and refunds, and those of Apple whose notification was lost. */
export async function pollSubscriptions(
  dependencies: Dependencies,
  signal: AbortSignal
): Promise<void> {
  while (!signal.aborted) {
    const references = await claimDueSubscriptions(dependencies);
    if (references.length === 0) {
      return;
    }
    await Promise.all(
      references.map((reference) =>
        refreshPurchase(reference, dependencies).catch((error: unknown) => {
          dependencies.logger.warn(
            { err: error, store: reference.store },
            "Subscription check failed"
          );
        })
      )
    );
  }
}
