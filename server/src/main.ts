import { createApp } from "./app.ts";
import { parseConfig } from "./config.ts";
import { migrateDatabase } from "./database/database.ts";
import { loadEnvironment } from "./environment.ts";
import { createShutdownSignal, exitWithError, runService } from "./lifecycle.ts";
import { createProductionDependencies } from "./productionDependencies.ts";

try {
  const config = parseConfig(loadEnvironment());
  await migrateDatabase(config.variables.DATABASE_URL);
  const dependencies = createProductionDependencies(config, { fetch, enableOnlineChecks: true });
  await runService(createApp(dependencies), dependencies, {
    host: config.variables.HOST,
    port: config.variables.PORT,
    shutdownSignal: createShutdownSignal(),
    onListening: (port) => dependencies.logger.info({ port }, "Server listening"),
  });
  dependencies.logger.info("Server stopped");
} catch (error) {
  exitWithError(error);
}
