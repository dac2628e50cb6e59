import { gzipSync } from "node:zlib";

import { expect, test } from "vitest";

import { getOutcome } from "../support/responses.ts";
import { START_TIME, startTestServer } from "../support/server.ts";

const server = await startTestServer();
const OVERSIZED_BODY = JSON.stringify({ email: "a".repeat(1024 * 1024) });

const postJson = () => server.client.post("/auth/email/code").type("json");

test.each(["/health", "/sync", "/privacy", "/unknown"])(
  "the response to %s has the server's time",
  async (path) => {
    expect((await server.client.get(path)).headers["x-server-time"]).toBe(String(START_TIME));
  }
);

test("learner data is not cacheable", async () => {
  const { client } = await server.createLearner();
  expect((await client.get("/sync")).headers["cache-control"]).toBe("no-store");
});

test.each([
  ["an unknown path", "404 not_found", () => server.client.get("/unknown")],
  ["a malformed path", "400 invalid_request", () => server.client.get("/audio/%E0")],
  ["malformed JSON", "400 invalid_request", () => postJson().send("{")],
  ["a missing body", "400 invalid_request", () => postJson()],
  [
    "an unknown charset",
    "415 invalid_request",
    () => postJson().type("application/json; charset=unknown").send("{}"),
  ],
  [
    "corrupt gzip",
    "400 invalid_request",
    () => postJson().set("Content-Encoding", "gzip").send("{}"),
  ],
  ["a body over 1 MiB", "413 payload_too_large", () => postJson().send(OVERSIZED_BODY)],
  [
    "a body that inflates to over 1 MiB",
    "413 payload_too_large",
    () =>
      postJson()
        .set("Content-Encoding", "gzip")
        .serialize((bytes) => bytes)
        .send(gzipSync(OVERSIZED_BODY)),
  ],
])("%s gives %s", async (_name, expectedOutcome, sendRequest) => {
  expect(getOutcome(await sendRequest())).toBe(expectedOutcome);
});

test("a validation error names each invalid field", async () => {
  const { body } = await postJson().send({ email: "invalid", locale: "ja" });
  expect(body.error.details.map(({ path }) => path)).toEqual(["body.email", "body.locale"]);
});
