import { expect, test } from "vitest";

import { startTestServer } from "./support/server.ts";

const server = await startTestServer();

test("the health route answers ok while the database is reachable", async () => {
  const response = await server.client.get("/health");
  expect(response.body).toEqual({ status: "ok" });
});
