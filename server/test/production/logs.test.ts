import { expect, onTestFinished, test } from "vitest";

import { createLogger } from "../../src/logger.ts";
import { startTestServer } from "../support/server.ts";
import { receiveCode, signInWithEmail, verifyCode } from "../support/signIn.ts";

const EMAIL = "private.learner@example.com";

async function startLoggingServer() {
  const lines: string[] = [];
  const logger = createLogger("info", { write: (line) => lines.push(line) });
  return { lines, server: await startTestServer({ logger }, onTestFinished) };
}

test("a request is logged by its route, status and duration only", async () => {
  const { server, lines } = await startLoggingServer();
  await server.client.get("/forests/idioms?locale=th");
  const { time: _time, pid: _pid, hostname: _hostname, ...entry } = JSON.parse(lines[0]);
  expect(entry).toEqual({
    level: 30,
    msg: "request completed",
    method: "GET",
    route: "/forests/:id",
    status: 401,
    durationMs: expect.any(Number),
  });
});

test("a sign-in logs no address, code or token", async () => {
  const { server, lines } = await startLoggingServer();
  const code = await receiveCode(server, EMAIL);
  const { token } = (await verifyCode(server, EMAIL, code)).body;
  await server.createClient(token).get(`/${EMAIL}`);
  expect(lines).toHaveLength(3);
  expect(lines.join("")).not.toMatch(new RegExp(`${EMAIL}|${token}|\\b${code}\\b|127\\.0\\.0\\.1`));
});

test("a failed query is logged with its SQLSTATE and without its parameters", async () => {
  const { server, lines } = await startLoggingServer();
  await server.database.execute("ALTER TABLE users ADD CHECK (email IS NULL)");
  const { text } = await signInWithEmail(server, EMAIL);
  expect(lines.join("")).toContain('"code":"23514"');
  expect(lines.join("") + text).not.toContain(EMAIL);
});
