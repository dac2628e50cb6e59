import { once } from "node:events";
import type { RequestListener } from "node:http";

import { closeDatabase } from "./database/database.ts";
import type { Dependencies } from "./dependencies.ts";
import { startHttpServer } from "./http/server.ts";
import { repeatMaintenance } from "./maintenance.ts";

interface ServiceOptions {
  host: string;
  port: number;
  shutdownSignal: AbortSignal;
  onListening: (port: number) => void;
}

/** Aborts on SIGINT or SIGTERM. The handlers stay, because npm forwards a terminal's signal again. */
export function createShutdownSignal(): AbortSignal {
  const controller = new AbortController();
  process.on("SIGINT", () => controller.abort());
  process.on("SIGTERM", () => controller.abort());
  return controller.signal;
}

/** Serves `app` until shutdown, then finishes the open requests and jobs and closes the database. */
export async function runService(
  app: RequestListener,
  dependencies: Dependencies,
  { host, port, shutdownSignal, onListening }: ServiceOptions
): Promise<void> {
  const server = await startHttpServer(app, host, port);
  onListening(server.port);
  const maintenance = repeatMaintenance(dependencies, shutdownSignal);
  if (!shutdownSignal.aborted) {
    await once(shutdownSignal, "abort");
  }
  await Promise.all([server.close(), maintenance]);
  await closeDatabase(dependencies.database);
}

export function describeError(error: unknown): string {
  // A refused connection to a host with several addresses has no message of its own.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join("; ");
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause ? `${error.message}\nCause: ${describeError(error.cause)}` : error.message;
}

export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
