import { SingleBar } from "cli-progress";
import { DrizzleQueryError } from "drizzle-orm";

import { closeDatabase, type Database, openDatabase } from "../database/database.ts";
import { getAudioDirectory, loadEnvironment } from "../environment.ts";
import { describeError } from "../lifecycle.ts";
import type { CommandContext } from "./commands/context.ts";
import { createProgram } from "./commands/program.ts";
import { InputError } from "./errors.ts";
import { BUNDLED_CONTENT_DIRECTORY } from "./validation/contentFiles.ts";
import { readContentVersions } from "./versions.ts";

const environment = loadEnvironment();
// The bar draws on stderr, and only when that is a terminal.
const progressBar = new SingleBar({
  format: "{bar} {percentage}% {step}",
  clearOnComplete: true,
  linewrap: true,
});
let database: Database | undefined;

async function getDatabase(): Promise<Database> {
  if (!environment.DATABASE_URL) {
    throw new InputError("DATABASE_URL is not set. Set it in the environment or in server/.env.");
  }
  database ??= openDatabase(environment.DATABASE_URL);
  await readContentVersions(database).catch((error: unknown) => {
    const cause = error instanceof DrizzleQueryError ? error.cause : error;
    throw new InputError(
      `DATABASE_URL must name a running, migrated database: ${describeError(cause)}`
    );
  });
  return database;
}

function updateProgressBar(step: string, fraction: number): void {
  if (!process.stderr.isTTY) {
    return;
  }
  if (!progressBar.isActive) {
    progressBar.start(1, 0, { step });
  }
  progressBar.update(fraction, { step });
}

function printOutput(text: string): void {
  progressBar.stop();
  console.log(text);
}

/** An unexpected error is returned as it is, so that its stack is printed. */
function describeFailure(error: unknown): unknown {
  // Drizzle's own message quotes the parameters, which are up to a batch of rows.
  if (error instanceof DrizzleQueryError) {
    return `A database query failed: ${describeError(error.cause)}`;
  }
  const isSystemError = error instanceof Error && "syscall" in error;
  return error instanceof InputError || isSystemError ? error.message : error;
}

const context: CommandContext = {
  contentDirectory: BUNDLED_CONTENT_DIRECTORY,
  audioDirectory: getAudioDirectory(environment),
  getDatabase,
  onProgress: updateProgressBar,
};

try {
  // npm runs the script in server/, but a relative path starts where the editor typed it.
  process.chdir(environment.INIT_CWD ?? ".");
  await createProgram(context, printOutput).parseAsync();
} catch (error) {
  progressBar.stop();
  console.error(describeFailure(error));
  process.exitCode = 1;
} finally {
  if (database) {
    await closeDatabase(database);
  }
}
