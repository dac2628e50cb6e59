import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { dumpTables } from "../support/database.ts";
import { uploadEveryKind } from "../support/records.ts";
import { getOutcome } from "../support/responses.ts";
import { startTestServer } from "../support/server.ts";
import { generateValidInput } from "./support/arbitraries.ts";
import { callOperation, operations } from "./support/operations.ts";

const server = await startTestServer();
const owner = await server.createLearner({ email: "owner@example.com" });
const { events, mockTests, diagnosis } = await uploadEveryKind(owner.client);
const OWNER_DATA = new RegExp(
  [
    owner.userId,
    "owner@",
    events[0].id,
    mockTests[0].id,
    diagnosis.id,
    "w0000",
    "cedar",
    "2027-07-04",
  ].join("|")
);

const sampleInputs = (operation, numRuns) =>
  fc.sample(generateValidInput(operation), { numRuns, seed: 1 });

async function readOwnerRows() {
  return Object.values(await dumpTables(server.database))
    .flat()
    .filter((row) => row.includes(owner.userId));
}

const ownerRows = await readOwnerRows();

test("only sign-in, audio, store notifications and health are public", () => {
  expect(
    operations
      .filter(({ requiresSession }) => !requiresSession)
      .map(({ name }) => name)
      .sort()
  ).toEqual([
    "GET /audio/{fileName}",
    "GET /health",
    "POST /auth/apple",
    "POST /auth/apple/nonce",
    "POST /auth/email/code",
    "POST /auth/email/verify",
    "POST /auth/google",
    "POST /billing/apple/notifications",
  ]);
});

test("uploads under another user's record keys leave that user's rows unchanged", async () => {
  await uploadEveryKind((await server.createLearner()).client);
  expect(await readOwnerRows()).toEqual(ownerRows);
});

describe.each(operations.filter(({ requiresSession }) => requiresSession))("$name", (operation) => {
  const [input] = sampleInputs(operation, 1);

  test("refuses a missing session", async () => {
    expect(getOutcome(await callOperation(server.client, operation, input))).toBe(
      "401 unauthorized"
    );
  });

  test("refuses an unknown token", async () => {
    expect(getOutcome(await callOperation(server.createClient("unknown"), operation, input))).toBe(
      "401 unauthorized"
    );
  });
});

test.each(operations)("$name neither reads nor changes another user's data", async (operation) => {
  for (const input of sampleInputs(operation, 5)) {
    const { client } = await server.createLearner();
    const body = { ...input.body, userId: owner.userId };
    const response = await callOperation(client, operation, { ...input, body });
    expect(response.status).toBeLessThan(500);
    expect(response.text).not.toMatch(OWNER_DATA);
  }
  expect(await readOwnerRows()).toEqual(ownerRows);
});
