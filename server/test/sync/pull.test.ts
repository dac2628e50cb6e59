import { expect, test } from "vitest";

import { buildProgress, pullChanges, uploadEveryKind, uploadRecords } from "../support/records.ts";
import { START_TIME, startTestServer } from "../support/server.ts";

const server = await startTestServer();

test("a new device receives every kind of record as it was uploaded", async () => {
  const { client } = await server.createLearner();
  const { events: _events, ...uploaded } = await uploadEveryKind(client);
  expect(await pullChanges(client)).toEqual(expect.objectContaining(uploaded));
});

test("a pull from the current revision brings no record", async () => {
  const { client } = await server.createLearner();
  const emptyChanges = await pullChanges(client);
  await uploadEveryKind(client);
  const { revision } = await pullChanges(client);
  expect(await pullChanges(client, revision)).toEqual({ ...emptyChanges, revision });
});

test("a cursor above the user's revision is answered like 0", async () => {
  const { client } = await server.createLearner();
  await uploadEveryKind(client);
  const changes = await pullChanges(client);
  expect(await pullChanges(client, changes.revision + 1)).toEqual(changes);
});

test.each([
  [START_TIME + 1, true],
  [START_TIME, false],
])("a membership that ends at %i is reported with isVip %s", async (vipExpiresAt, isVip) => {
  const { client } = await server.createLearner({ vipExpiresAt });
  expect((await pullChanges(client)).vip).toEqual({ isVip, vipExpiresAt });
});

test("incremental pulls miss no row of four concurrent writers on two instances", async () => {
  const { client, token } = await server.createLearner();
  const otherClient = (await server.startInstance()).createClient(token);
  const writeCountPerWriter = 100;
  const writes = [client, otherClient, client, otherClient].map(async (writer, writerIndex) => {
    for (let index = 0; index < writeCountPerWriter; index++) {
      await uploadRecords(
        writer,
        "progress",
        buildProgress({ wordId: `w${writerIndex}-${index}` })
      );
    }
  });

  const pulledWordIds = [];
  for (let cursor = 0; cursor < writes.length * writeCountPerWriter;) {
    const changes = await pullChanges(client, cursor);
    pulledWordIds.push(...changes.progress.map(({ wordId }) => wordId));
    cursor = changes.revision;
  }
  await Promise.all(writes);
  expect(new Set(pulledWordIds).size).toBe(400);
});
