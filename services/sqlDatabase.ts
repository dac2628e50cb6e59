import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

export type SqlParameter = string | number | null;
export type SqlStatement = { sql: string; parameters?: SqlParameter[] };

export type SqlDatabase = {
  query: <Row>(sql: string, parameters?: SqlParameter[]) => Promise<Row[]>;
  /** Runs `statements` atomically. No query sees the state between two of them. */
  executeTransaction: (statements: SqlStatement[]) => Promise<void>;
};

let lastOperation: Promise<unknown> = Promise.resolve();

/** expo-sqlite runs concurrent calls on one shared connection, inside whichever transaction is open. */
function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

/**
 * On Android all handles of a file share one native connection, which closes when one of them
 * is garbage-collected. So there is one handle, and it outlives sign-out.
 */
let sharedHandle: SQLiteDatabase | undefined;

async function createHandle(): Promise<SQLiteDatabase> {
  const handle = await openDatabaseAsync("content.db");
  // Installing a level writes megabytes at once, which large pages and a 16 MB cache speed up.
  await handle.execAsync(
    "PRAGMA page_size = 32768; PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY"
  );
  return handle;
}

export async function openDatabase(): Promise<SqlDatabase> {
  const database = await runExclusively(async () => {
    sharedHandle ??= await createHandle();
    return sharedHandle;
  });
  return {
    query: (sql, parameters = []) => runExclusively(() => database.getAllAsync(sql, parameters)),
    executeTransaction: (statements) =>
      runExclusively(() =>
        database.withTransactionAsync(async () => {
          for (const { sql, parameters = [] } of statements) {
            await database.runAsync(sql, parameters);
          }
        })
      ),
  };
}
