import { setTimeout as sleep } from "node:timers/promises";

import { lte } from "drizzle-orm";

import { retryRevocations } from "./auth/revocations.ts";
import { appleNonces, emailCodes, pendingRevocations, sessions } from "./auth/tables.ts";
import { pollSubscriptions } from "./billing/polling.ts";
import type { Dependencies } from "./dependencies.ts";
import { rateLimitCounters } from "./rateLimits/tables.ts";
import { MINUTE_MS } from "./time.ts";

const MAINTENANCE_INTERVAL_MS = MINUTE_MS;

async function purgeExpiredRows({ database, getTime }: Dependencies): Promise<void> {
  for (const table of [emailCodes, appleNonces, sessions, pendingRevocations]) {
    await database.delete(table).where(lte(table.expiresAt, getTime()));
  }
  await database.delete(rateLimitCounters).where(lte(rateLimitCounters.expire, getTime()));
}

/** Runs each job once. Any number of instances may do so at the same time. */
export async function runMaintenance(
  dependencies: Dependencies,
  signal: AbortSignal
): Promise<void> {
  for (const runJob of [purgeExpiredRows, retryRevocations, pollSubscriptions]) {
    await runJob(dependencies, signal).catch((error: unknown) => {
      dependencies.logger.error({ err: error, job: runJob.name }, "Maintenance job failed");
    });
  }
}

/** Resolves when `signal` has aborted and the current run has ended. */
export async function repeatMaintenance(
  dependencies: Dependencies,
  signal: AbortSignal
): Promise<void> {
  while (!signal.aborted) {
    await runMaintenance(dependencies, signal);
    // The timer rejects only on abort, which ends the loop.
    await sleep(MAINTENANCE_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
  }
}
