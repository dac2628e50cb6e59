import { sql } from "drizzle-orm";

import { type Database, runTransaction, type Transaction } from "../../database/database.ts";
import type { ProgressListener } from "../progress.ts";
import type { PackId } from "../versions.ts";
import { publishContent } from "./publishContent.ts";

interface ChangeOptions {
  dryRun?: boolean;
  onProgress?: ProgressListener;
}

/**
 * Runs `write` and publishes its changes in one transaction. Every content write goes through
 * here, so that the derived tables and versions always match the rows.
 */
export function changeContent<Result>(
  database: Database,
  write: (transaction: Transaction) => Promise<Result>,
  { dryRun, onProgress }: ChangeOptions = {}
): Promise<{ result: Result; changedPackIds: PackId[] }> {
  return runTransaction(database, async (transaction) => {
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('content'))`);
    if (dryRun) {
      await transaction.execute(sql`SAVEPOINT dry_run`);
    }
    const result = await write(transaction);
    const changedPackIds = await publishContent(transaction, onProgress);
    if (dryRun) {
      await transaction.execute(sql`ROLLBACK TO SAVEPOINT dry_run`);
    }
    return { result, changedPackIds };
  });
}
