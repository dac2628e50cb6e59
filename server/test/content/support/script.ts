import { is, sql } from "drizzle-orm";
import { PgTable } from "drizzle-orm/pg-core";
import { beforeEach } from "vitest";

import type { CommandContext } from "../../../src/content/commands/context.ts";
import { createProgram } from "../../../src/content/commands/program.ts";
import { InvalidContentError } from "../../../src/content/errors.ts";
import * as contentTables from "../../../src/content/tables.ts";
import { START_TIME, startTestServer } from "../../support/server.ts";
import { createContentDirectory, createDirectory } from "./files.ts";
import type { Row } from "./rows.ts";

/** Runs the editor's script in this process and returns its output. */
export async function runScript(commandLine: string[], overrides: Partial<CommandContext> = {}) {
  const lines: string[] = [];
  const context = {
    contentDirectory: createDirectory(),
    audioDirectory: createDirectory(),
    getDatabase: () => Promise.reject(new Error("The test has no database")),
    ...overrides,
  };
  await createProgram(context, (text) => lines.push(text)).parseAsync(commandLine, {
    from: "user",
  });
  return lines.join("\n");
}

export async function listIssues(command: Promise<string>) {
  try {
    await command;
    return [];
  } catch (error) {
    if (error instanceof InvalidContentError) {
      return error.issues;
    }
    throw error;
  }
}

/** Starts a server whose content is emptied before each test. */
export async function startContentServer() {
  const server = await startTestServer();
  const { database, audioDirectory } = server;
  const vipExpiresAt = START_TIME + 60_000;
  const tables = Object.values(contentTables).filter((value) => is(value, PgTable));
  beforeEach(async () => {
    server.clock.now = START_TIME;
    await database.execute(sql`TRUNCATE ${sql.join(tables, sql`, `)}`);
  });

  const runCommand = (commandLine: string[], overrides: Partial<CommandContext> = {}) =>
    runScript(commandLine, {
      audioDirectory,
      getDatabase: () => Promise.resolve(database),
      ...overrides,
    });
  const learner = await server.createLearner();
  const vip = await server.createLearner({ vipExpiresAt });
  return {
    ...server,
    learner,
    vip,
    vipExpiresAt,
    runCommand,
    importRows: (...rowLists: Row[][]) =>
      runCommand(["import", createContentDirectory(...rowLists)]),
    getBody: async (path: string) => (await vip.client.get(path).expect(200)).body,
  };
}
