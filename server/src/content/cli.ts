import { SingleBar } from "cli-progress";

import { closeDatabase, type Database, openDatabase } from "../database/database.ts";
import { getAudioDirectory, loadEnvironment } from "../environment.ts";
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

function getRootMessage(error: unknown): string {
  if (error instanceof AggregateError) {
    return getRootMessage(error.errors[0]);
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause ? getRootMessage(error.cause) : error.message;
}

async function getDatabase(): Promise<Database> {
  if (!environment.DATABASE_URL) {
    throw new InputError("DATABASE_URL is not set. Set it in the environment or in server/.env.");
  }
  database ??= openDatabase(environment.DATABASE_URL);
  await readContentVersions(database).catch((error: unknown) => {
    throw new InputError(
      `DATABASE_URL must name a running, migrated database: ${getRootMessage(error)}`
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

const context: CommandContext = {
  contentDirectory: BUNDLED_CONTENT_DIRECTORY,
  audioDirectory: getAudioDirectory(environment),
  getDatabase,
  onProgress: updateProgressBar,
};

try {
  await createProgram(context, printOutput).parseAsync();
} catch (error) {
  progressBar.stop();
  const isSystemError = error instanceof Error && "syscall" in error;
  console.error(error instanceof InputError || isSystemError ? error.message : error);
  process.exitCode = 1;
} finally {
  if (database) {
    await closeDatabase(database);
  }
}
