import { afterAll } from "vitest";

import {
  dropDatabase,
  generateTemporaryDatabaseUrl,
  prepareDatabase,
} from "../../dev/databases.ts";
import { closeDatabase, openDatabase } from "../../src/database/database.ts";

/** Creates a migrated database. Inside a test, pass `onTestFinished` as `registerCleanup`. */
export async function createTestDatabase(
  registerCleanup: (cleanup: () => Promise<void>) => void = afterAll
) {
  const databaseUrl = generateTemporaryDatabaseUrl();
  await prepareDatabase(databaseUrl);
  const database = openDatabase(databaseUrl);
  registerCleanup(async () => {
    await closeDatabase(database);
    await dropDatabase(databaseUrl);
  });
  return { database, databaseUrl };
}

/** Returns the rows of every table as text, by table name. */
export async function dumpTables({ $client: pool }) {
  const tables = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const dump: Record<string, string[]> = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await pool.query(`SELECT stored::text FROM "${tablename}" stored ORDER BY 1`);
    dump[tablename] = rows.map((row) => row.stored);
  }
  return dump;
}
