import { parseDatabaseUrl } from "./config.ts";
import { migrateDatabase } from "./database/database.ts";
import { loadEnvironment } from "./environment.ts";
import { exitWithError } from "./lifecycle.ts";

try {
  await migrateDatabase(parseDatabaseUrl(loadEnvironment()));
  console.log("The database schema is current.");
} catch (error) {
  exitWithError(error);
}
