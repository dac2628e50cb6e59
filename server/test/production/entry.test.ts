import { once } from "node:events";
import { request as createRequest } from "node:http";

import supertest from "supertest";
import { expect, test, vi } from "vitest";

import { migrateDatabase } from "../../src/database/database.ts";
import { createTestDatabase } from "../support/database.ts";
import { REQUIRED_VARIABLES } from "../support/environment.ts";
import { getOutcome } from "../support/responses.ts";
import { startTestServer } from "../support/server.ts";
import { generateEmail, signInWithEmail } from "../support/signIn.ts";
import { startDatabaseProxy } from "./support/databaseProxy.ts";
import { spawnServer } from "./support/serverProcess.ts";

const { databaseUrl, inbox } = await startTestServer();
const variables = { ...REQUIRED_VARIABLES, DATABASE_URL: databaseUrl, SMTP_URL: inbox.smtpUrl };

test("the production entry does not start without its secret", async () => {
  const { exit } = spawnServer(["src/main.ts"], { ...variables, SECRET_KEY: "" });
  expect(await exit).toEqual({
    exitCode: 1,
    output: expect.stringContaining("SECRET_KEY: Required"),
  });
});

test.each(["src/main.ts", "dev/main.ts"])(
  "%s says what to set when the database is unreachable",
  async (entry) => {
    const proxy = await startDatabaseProxy(databaseUrl);
    proxy.stop();
    const { exit } = spawnServer([entry], { ...variables, DATABASE_URL: proxy.databaseUrl });
    expect(await exit).toEqual({
      exitCode: 1,
      output: expect.stringContaining("set DATABASE_URL"),
    });
  }
);

test("the production entry has no dev route and no fake store", async () => {
  const client = supertest.agent(await spawnServer(["src/main.ts"], variables).waitForUrl());
  const { token, user } = (await signInWithEmail({ client, inbox }, generateEmail())).body;
  const responses = [
    await client.get("/dev/inbox").query({ email: user.email }),
    await client
      .post("/billing/verify")
      .auth(token, { type: "bearer" })
      .send({ store: "apple", receipt: `fake:mebae.vip.yearly:${user.id}:1:9999999999999` }),
  ];
  expect(responses.map(getOutcome)).toEqual(["404 not_found", "403 provider_disabled"]);
});

test("on SIGTERM the server answers the open request and then exits", async () => {
  const { child, exit, waitForUrl } = spawnServer(["src/main.ts"], variables);
  const url = await waitForUrl();
  const headers = { "Content-Type": "application/json", Expect: "100-continue" };
  const request = createRequest(`${url}/auth/email/code`, { method: "POST", headers });
  await once(request, "continue");

  child.kill("SIGTERM");
  await vi.waitFor(
    () => expect(supertest(url).get("/health")).rejects.toThrow("ECONNREFUSED"),
    5000
  );
  const [response] = await once(
    request.end(JSON.stringify({ email: generateEmail(), locale: "en" })),
    "response"
  );
  expect(response.statusCode).toBe(204);
  expect((await exit).exitCode).toBe(0);
});

test("instances that start together on an empty database all migrate it", async ({
  onTestFinished,
}) => {
  const empty = await createTestDatabase(onTestFinished);
  await empty.database.execute("DROP SCHEMA public, drizzle CASCADE; CREATE SCHEMA public");
  await expect(
    Promise.all([1, 2, 3].map(() => migrateDatabase(empty.databaseUrl)))
  ).resolves.toHaveLength(3);
});
