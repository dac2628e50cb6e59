import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import supertest from "supertest";
import { afterAll, onTestFinished } from "vitest";

import { createDevDependencies } from "../../dev/devDependencies.ts";
import { startFakeIdentityProvider } from "../../dev/fakeIdentityProvider.ts";
import { startInbox } from "../../dev/inbox.ts";
import { users } from "../../src/accounts/tables.ts";
import { createApp } from "../../src/app.ts";
import { createSession } from "../../src/auth/sessions.ts";
import type { Dependencies } from "../../src/dependencies.ts";
import { startHttpServer } from "../../src/http/server.ts";
import { createLogger } from "../../src/logger.ts";
import { runMaintenance } from "../../src/maintenance.ts";
import { createTestDatabase } from "./database.ts";

export const START_TIME = Date.UTC(2027, 0, 10, 12);

type RegisterCleanup = (cleanup: () => Promise<void>) => void;

async function serveApp(dependencies: Dependencies, registerCleanup: RegisterCleanup) {
  const { port, close } = await startHttpServer(createApp(dependencies), "127.0.0.1", 0);
  registerCleanup(close);
  const url = `http://127.0.0.1:${port}`;
  const createClient = (token: string) => supertest.agent(url).auth(token, { type: "bearer" });

  async function createLearner(values: { email?: string; vipExpiresAt?: number } = {}) {
    const [user] = await dependencies.database
      .insert(users)
      .values({ ...values, createdAt: dependencies.getTime() })
      .returning();
    const token = await createSession(user.id, dependencies);
    return { userId: user.id, token, client: createClient(token) };
  }

  return {
    ...dependencies,
    url,
    client: supertest.agent(url),
    createClient,
    createLearner,
    runMaintenance: () => runMaintenance(dependencies, new AbortController().signal),
  };
}

/** Starts the app on loopback. Inside a test, pass `onTestFinished` as `registerCleanup`. */
export async function startTestServer(
  overrides: Partial<Dependencies> = {},
  registerCleanup: RegisterCleanup = afterAll
) {
  const { database, databaseUrl } = await createTestDatabase(registerCleanup);
  const audioDirectory = await mkdtemp(join(tmpdir(), "mebae-audio-"));
  const clock = { now: START_TIME };
  const getTime = () => clock.now;
  const inbox = await startInbox();
  const identityProvider = await startFakeIdentityProvider(getTime);
  registerCleanup(async () => {
    await Promise.all([
      inbox.close(),
      identityProvider.close(),
      rm(audioDirectory, { recursive: true }),
    ]);
  });

  const fixtures = { databaseUrl, clock, inbox, identityProvider };
  const base = { database, logger: createLogger("silent"), getTime, audioDirectory };
  const dependencies = { ...createDevDependencies(base, fixtures), ...overrides };
  return {
    ...fixtures,
    ...(await serveApp(dependencies, registerCleanup)),
    /** Starts another instance on the same database, until the current test ends. */
    startInstance: async (instanceOverrides: Partial<Dependencies> = {}) => ({
      ...fixtures,
      ...(await serveApp({ ...dependencies, ...instanceOverrides }, onTestFinished)),
    }),
  };
}
