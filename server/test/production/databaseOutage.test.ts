import { expect, onTestFinished, test } from "vitest";

import { closeDatabase, openDatabase, runTransaction } from "../../src/database/database.ts";
import { buildEvent, uploadRecords } from "../support/records.ts";
import { getOutcome } from "../support/responses.ts";
import { startTestServer } from "../support/server.ts";
import { startDatabaseProxy } from "./support/databaseProxy.ts";

const server = await startTestServer();

async function startProxiedInstance() {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const database = openDatabase(proxy.databaseUrl);
  onTestFinished(() => closeDatabase(database));
  const { client } = await (await server.startInstance({ database })).createLearner();
  return { proxy, database, client };
}

test.each(["/health", "/sync"])("%s answers 503 while the database is down", async (path) => {
  const { proxy, client } = await startProxiedInstance();
  await client.get(path).expect(200);
  proxy.stop();
  expect(getOutcome(await client.get(path))).toBe("503 service_unavailable");
});

test("uploads succeed again after a database restart", async () => {
  const { proxy, client } = await startProxiedInstance();
  proxy.stop();
  await uploadRecords(client, "events", buildEvent()).expect(503);
  proxy.resume();
  expect(getOutcome(await uploadRecords(client, "events", buildEvent()))).toBe("200");
});

test("a transaction that fails at BEGIN gives up its connection", async () => {
  const { proxy, database } = await startProxiedInstance();
  proxy.stop();
  await expect(runTransaction(database, async () => {})).rejects.toThrow("begin");
  expect(database.$client.totalCount).toBe(0);
});
