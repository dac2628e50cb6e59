import fc from "fast-check";
import { expect, test } from "vitest";
import { z } from "zod";

import { createOpenApiDocument } from "../../dev/openApi.ts";
import document from "../../openapi.json" with { type: "json" };
import { errorResponseSchema } from "../../src/http/errors.ts";
import { uploadEveryKind } from "../support/records.ts";
import { getOutcome } from "../support/responses.ts";
import { START_TIME, startTestServer } from "../support/server.ts";
import {
  generateMutatedBody,
  generateMutatedParameter,
  generateValidInput,
  listLeafMutations,
} from "./support/arbitraries.ts";
import { callOperation, operations } from "./support/operations.ts";

const server = await startTestServer();
const operationsWithBody = operations.filter(({ bodySchema }) => bodySchema);
const operationsWithParameters = operations.filter(({ parameters }) => parameters.length > 0);

async function checkResponses(operation, inputs, numRuns, checkResponse) {
  const { client } = await server.createLearner({ vipExpiresAt: START_TIME + 1 });
  await uploadEveryKind(client);
  const property = fc.asyncProperty(inputs, async (input) => {
    const response = await callOperation(client, operation, input);
    expect(response.status).toBeLessThan(500);
    checkResponse(response);
  });
  await fc.assert(property, { numRuns, seed: 1 });
}

/** Prefers an input that the route stores, so that its mutations reach the database. */
async function findAcceptedInput(client, operation) {
  const inputs = fc.sample(generateValidInput(operation), { numRuns: 50, seed: 1 });
  for (const input of inputs) {
    const response = await callOperation(client, operation, input);
    if (response.ok && !response.body.rejected?.length) {
      return input;
    }
  }
  return inputs[0];
}

function expectDocumentedResponse(operation, response) {
  expect(Object.keys(operation.responses)).toContain(String(response.status));
  const schema = operation.responses[response.status].content?.["application/json"]?.schema;
  expect(response.body).toEqual(expect.schemaMatching(z.fromJSONSchema(schema ?? {})));
}

test("openapi.json matches the route declarations", () => {
  expect(document).toEqual(createOpenApiDocument());
});

test.each(operations)(
  "$name answers documented input with a documented response",
  async (operation) => {
    await checkResponses(operation, generateValidInput(operation), 15, (response) =>
      expectDocumentedResponse(operation, response)
    );
  }
);

test.each(operationsWithBody)(
  "$name refuses an invalid body, or rejects its invalid record",
  async (operation) => {
    const bodySchema = z.fromJSONSchema(operation.bodySchema);
    const inputs = generateMutatedBody(operation).filter(
      ({ body }) => !bodySchema.safeParse(body).success
    );
    await checkResponses(operation, inputs, 60, ({ ok, body }) => {
      const batchRejection = z.object({ rejected: z.array(z.unknown()).min(1) });
      expect(body).toEqual(expect.schemaMatching(ok ? batchRejection : errorResponseSchema));
    });
  }
);

test.each(operationsWithBody)(
  "$name answers each edge case in each field without a server error",
  async (operation) => {
    const { client } = await server.createLearner();
    const input = await findAcceptedInput(client, operation);
    const failedBodies = [];
    for (const body of listLeafMutations(input.body)) {
      const response = await callOperation(client, operation, { ...input, body });
      if (response.serverError) {
        failedBodies.push(body);
      }
    }
    expect(failedBodies).toEqual([]);
  }
);

test.each(operationsWithParameters)(
  "$name answers any mutated parameter without a server error",
  async (operation) => {
    await checkResponses(operation, generateMutatedParameter(operation), 60, (response) =>
      expect(getOutcome(response)).toBeOneOf(["200", "304", "400 invalid_request", "404 not_found"])
    );
  }
);

test.each(operationsWithParameters)(
  "$name refuses a NUL character in each parameter",
  async (operation) => {
    for (const { name } of operation.parameters) {
      const inputs = generateValidInput(operation).map(({ parameters }) => ({
        parameters: { ...parameters, [name]: "\0" },
      }));
      await checkResponses(operation, inputs, 2, (response) =>
        expect(getOutcome(response)).toBe("400 invalid_request")
      );
    }
  }
);
