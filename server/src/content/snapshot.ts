import { type Database, runTransaction, type Transaction } from "../database/database.ts";

/** Runs `read` on one snapshot, so that a concurrent import cannot split rows from their version. */
export function readSnapshot<Result>(
  database: Database,
  read: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await transaction.setTransaction({
      isolationLevel: "repeatable read",
      accessMode: "read only",
    });
    return read(transaction);
  });
}
