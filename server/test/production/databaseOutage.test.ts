import { expect, onTestFinished, test } from "vitest";

import { closeDatabase, openDatabase, runTransaction } from "../../src/database/database.ts";
import { buildEvent, uploadRecords } from "../support/records.ts";
import { getOutcome } from "../support/responses.ts";
import { startTestServer } from "../support/server.ts";
import { startDatabaseProxy } from "./support/databaseProxy.ts";

const QUERY_TIMEOUT_MS = 2000;

const server = await startTestServer();

async function startProxiedInstance(queryTimeoutMs?: number) {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const database = openDatabase(proxy.databaseUrl, { queryTimeoutMs });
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

test("a transaction that fails at BEGIN releases its connection", async () => {
  const { proxy, database } = await startProxiedInstance();
  proxy.stop();
  await expect(runTransaction(database, async () => {})).rejects.toThrow("begin");
  expect(database.$client.totalCount).toBe(0);
});

test("a request answers 503 when its query times out", async () => {
  const { proxy, client } = await startProxiedInstance(QUERY_TIMEOUT_MS);
  proxy.suspendConnections();
  expect(getOutcome(await client.get("/health"))).toBe("503 service_unavailable");
});

test("the connection of a transaction that timed out is not reused", async () => {
  const { proxy, database } = await startProxiedInstance(QUERY_TIMEOUT_MS);
  proxy.suspendConnections();
  await expect(runTransaction(database, async () => {})).rejects.toThrow("begin");
  expect(database.$client.totalCount).toBe(0);
});
