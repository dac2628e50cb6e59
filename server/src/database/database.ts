import { fileURLToPath } from "node:url";

import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Client, Pool } from "pg";
import type { Logger } from "pino";

import { isConnectionError } from "./errors.ts";

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));
const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const DRIZZLE_CONFIG = { casing: "snake_case" } as const;

interface DatabaseOptions {
  logger?: Logger;
  /** Without it, a query to an unresponsive server holds its connection indefinitely. */
  queryTimeoutMs?: number;
}

export function openDatabase(
  databaseUrl: string,
  { logger, queryTimeoutMs }: DatabaseOptions = {}
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // An "error" event without a listener ends the process. Each connection emits its own
  // errors, and the pool repeats those of idle connections.
  pool.on("connect", (client) => {
    client.on("error", (error) => logger?.warn({ err: error }, "Database connection lost"));
  });
  pool.on("error", () => undefined);
  return drizzle(pool, DRIZZLE_CONFIG);
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}

/** Replaces `database.transaction`, which never returns its connection to the pool if BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client, DRIZZLE_CONFIG).transaction(callback);
    client.release();
    return result;
  } catch (error) {
    // After a timeout the transaction may still be open, so the connection must not be reused.
    const shouldDestroy = isConnectionError(error);
    client.release(shouldDestroy);
    throw error;
  }
}

/** Applies pending migrations. An advisory lock serializes instances that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, async (client) => {
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}

/** Runs `callback` on a connection of its own, whose advisory locks end with it. */
export async function withConnection<Result>(
  databaseUrl: string,
  callback: (client: Client) => Promise<Result>
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: unknown) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}. Start it, or set DATABASE_URL ` +
        "(postgres://user:password@host:port/database) in the environment or in server/.env.",
      { cause }
    );
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
