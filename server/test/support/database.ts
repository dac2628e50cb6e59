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
