import { expect, test } from "vitest";

import { MINUTE_MS } from "../../src/time.ts";
import { buildEvent, exportAccount } from "../support/records.ts";
import { START_TIME, startTestServer } from "../support/server.ts";

const server = await startTestServer();

async function uploadWithSkew(skewMs) {
  const { client } = await server.createLearner();
  const response = await client
    .post("/events")
    .set("X-Client-Time", String(START_TIME + skewMs))
    .send({ events: [buildEvent()] });
  return { response, storedEvents: (await exportAccount(client)).events };
}

test.each([-6, 6])("an upload from a clock %i minutes off stores nothing", async (minutes) => {
  const { response, storedEvents } = await uploadWithSkew(minutes * MINUTE_MS);
  expect(response.body.error.code).toBe("clock_skew");
  expect(storedEvents).toEqual([]);
});

test("an upload from a clock 5 minutes off is stored", async () => {
  const { storedEvents } = await uploadWithSkew(5 * MINUTE_MS);
  expect(storedEvents).toHaveLength(1);
});

test("a client time that is not a number is invalid", async () => {
  const { response } = await uploadWithSkew(NaN);
  expect(response.body.error.code).toBe("invalid_request");
});
