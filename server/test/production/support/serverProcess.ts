import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";

import { onTestFinished } from "vitest";

const SERVER_DIRECTORY = new URL("../../..", import.meta.url);
/** An empty value hides the same variable in a developer's .env file. */
const EMPTY_VARIABLES = parseEnv(readFileSync(new URL(".env.example", SERVER_DIRECTORY), "utf8"));

export function spawnServer(commandArguments: string[], variables: Record<string, string>) {
  const child = spawn(process.execPath, ["--import", "tsx", ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...EMPTY_VARIABLES, PORT: "0", ...variables },
  });
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  child.stderr.on("data", (chunk) => (output += chunk));
  const exit = once(child, "close").then(([exitCode]) => ({ exitCode, output }));
  onTestFinished(async () => {
    child.kill();
    await exit;
  });

  async function waitForUrl() {
    while (child.exitCode === null) {
      const port = /(?:"port":|listening on http:\/\/127\.0\.0\.1:)(\d+)/.exec(output)?.[1];
      if (port) {
        return `http://127.0.0.1:${port}`;
      }
      await Promise.race([once(child.stdout, "data"), exit]);
    }
    throw new Error(`The server exited before it listened:\n${output}`);
  }
  return { child, exit, waitForUrl };
}
