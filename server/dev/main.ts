import { parseArgs } from "node:util";

import { openDatabase } from "../src/database/database.ts";
import { getAudioDirectory, loadEnvironment } from "../src/environment.ts";
import { createShutdownSignal, exitWithError, runService } from "../src/lifecycle.ts";
import { createLogger } from "../src/logger.ts";
import {
  dropDatabase,
  generateTemporaryDatabaseUrl,
  getDevDatabaseUrl,
  prepareDatabase,
} from "./databases.ts";
import { createDevApp } from "./devApp.ts";
import { createDevDependencies } from "./devDependencies.ts";
import { startFakeIdentityProvider } from "./fakeIdentityProvider.ts";
import { importBundledContent } from "./importBundledContent.ts";
import { startInbox } from "./inbox.ts";

async function runDevServer(databaseUrl: string, shutdownSignal: AbortSignal): Promise<void> {
  const environment = loadEnvironment();
  const { HOST: host = "127.0.0.1", PORT: requestedPort = "4000" } = environment;
  const logger = createLogger("error");
  const database = openDatabase(databaseUrl, { logger });
  if (await importBundledContent(database)) {
    console.log("Imported the content files.");
  }

  const standIns = {
    inbox: await startInbox((email, { code }) => console.log(`Code for ${email}: ${code}`)),
    identityProvider: await startFakeIdentityProvider(Date.now),
  };
  const dependencies = createDevDependencies(
    { database, logger, getTime: Date.now, audioDirectory: getAudioDirectory(environment) },
    standIns
  );
  await runService(createDevApp(dependencies, standIns), dependencies, {
    host,
    port: Number(requestedPort),
    shutdownSignal,
    onListening: (port) => console.log(`Mebae server listening on http://${host}:${port}`),
  });
  await Promise.all([standIns.inbox.close(), standIns.identityProvider.close()]);
}

try {
  const { values } = parseArgs({ options: { "temporary-database": { type: "boolean" } } });
  const isTemporary = values["temporary-database"];
  const databaseUrl = isTemporary ? generateTemporaryDatabaseUrl() : getDevDatabaseUrl();
  const shutdownSignal = createShutdownSignal();
  await prepareDatabase(databaseUrl);
  try {
    await runDevServer(databaseUrl, shutdownSignal);
  } finally {
    if (isTemporary) {
      await dropDatabase(databaseUrl);
    }
  }
} catch (error) {
  exitWithError(error);
}
