import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { pino } from "pino";
import supertest from "supertest";
import { afterAll } from "vitest";

import { users } from "../../src/accounts/tables.ts";
import { createApp } from "../../src/app.ts";
import { createSession } from "../../src/auth/sessions.ts";
import type { Dependencies } from "../../src/dependencies.ts";
import { createTestDatabase } from "./database.ts";

export const START_TIME = Date.UTC(2027, 0, 10, 12);

/** Starts the app on loopback. Inside a test, pass `onTestFinished` as `registerCleanup`. */
export async function startTestServer(
  overrides: Partial<Dependencies> = {},
  registerCleanup: (cleanup: () => Promise<void>) => void = afterAll,
) {
  const { database, databaseUrl } = await createTestDatabase(registerCleanup);
  const audioDirectory = await mkdtemp(join(tmpdir(), "mebae-audio-"));
  const clock = { now: START_TIME };
  const dependencies = {
    database,
    logger: pino({ level: "silent" }),
    getTime: () => clock.now,
    audioDirectory,
    ...overrides,
  };
  const server = createApp(dependencies).listen(0, "127.0.0.1");
  await once(server, "listening");
  registerCleanup(async () => {
    server.close().closeAllConnections();
    await rm(audioDirectory, { recursive: true });
  });

  async function createLearner({ vipExpiresAt }: { vipExpiresAt?: number } = {}) {
    const [user] = await database
      .insert(users)
      .values({ vipExpiresAt, createdAt: clock.now })
      .returning();
    const token = await createSession(user.id, dependencies);
    const client = supertest.agent(server).auth(token, { type: "bearer" });
    return { userId: user.id, token, client };
  }

  return { ...dependencies, databaseUrl, clock, client: supertest.agent(server), createLearner };
}
