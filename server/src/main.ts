import { createApp } from "./app.ts";
import { parseConfig } from "./config.ts";
import { migrateDatabase } from "./database/database.ts";
import { loadEnvironment } from "./environment.ts";
import { createShutdownSignal, exitWithError, runService } from "./lifecycle.ts";
import { createProductionDependencies } from "./productionDependencies.ts";

const SHUTDOWN_TIMEOUT_MS = 15_000;

try {
  const config = parseConfig(loadEnvironment());
  await migrateDatabase(config.variables.DATABASE_URL);
  const dependencies = createProductionDependencies(config, { fetch, enableOnlineChecks: true });
  const shutdownSignal = createShutdownSignal();
  // An unresponsive database never closes its connections, which would keep the process alive.
  shutdownSignal.addEventListener("abort", () => {
    const message = `Shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms`;
    setTimeout(() => exitWithError(message), SHUTDOWN_TIMEOUT_MS).unref();
  });
  await runService(createApp(dependencies), dependencies, {
    host: config.variables.HOST,
    port: config.variables.PORT,
    shutdownSignal,
    onListening: (port) => dependencies.logger.info({ port }, "Server listening"),
  });
  dependencies.logger.info("Server stopped");
} catch (error) {
  exitWithError(error);
}
