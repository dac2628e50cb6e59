import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { users } from "../src/accounts/tables.ts";
import { findOrCreateUser } from "../src/accounts/users.ts";
import { createApp } from "../src/app.ts";
import { createSession } from "../src/auth/sessions.ts";
import { closeDatabase, type Database, openDatabase } from "../src/database/database.ts";
import { startHttpServer } from "../src/http/server.ts";
import { createLogger } from "../src/logger.ts";
import { dropDatabase, generateTemporaryDatabaseUrl, prepareDatabase } from "./databases.ts";
import { createDevDependencies } from "./devDependencies.ts";
import { startFakeIdentityProvider } from "./fakeIdentityProvider.ts";
import { startInbox } from "./inbox.ts";

export interface ContentServer {
  url: string;
  vipToken: string;
  database: Database;
  databaseUrl: string;
  audioDirectory: string;
  /** Removed when the server stops. */
  temporaryDirectory: string;
}

/** Runs `callback` against the app on loopback, with an empty temporary database and storage. */
export async function withContentServer(
  callback: (server: ContentServer) => Promise<void>
): Promise<void> {
  const databaseUrl = generateTemporaryDatabaseUrl();
  await prepareDatabase(databaseUrl);
  const database = openDatabase(databaseUrl);
  const temporaryDirectory = await mkdtemp(join(tmpdir(), "mebae-content-"));
  const audioDirectory = join(temporaryDirectory, "audio");
  const inbox = await startInbox();
  const identityProvider = await startFakeIdentityProvider(Date.now);
  const dependencies = createDevDependencies(
    { database, logger: createLogger("error"), getTime: Date.now, audioDirectory },
    { inbox, identityProvider }
  );
  const server = await startHttpServer(createApp(dependencies), "127.0.0.1", 0);
  try {
    const user = await findOrCreateUser(database, { createdAt: Date.now() });
    await database.update(users).set({ vipExpiresAt: Number.MAX_SAFE_INTEGER });
    await callback({
      url: `http://127.0.0.1:${server.port}`,
      vipToken: await createSession(user.id, dependencies),
      database,
      databaseUrl,
      audioDirectory,
      temporaryDirectory,
    });
  } finally {
    await Promise.all([
      server.close(),
      inbox.close(),
      identityProvider.close(),
      rm(temporaryDirectory, { recursive: true }),
    ]);
    await closeDatabase(database);
    await dropDatabase(databaseUrl);
  }
}
