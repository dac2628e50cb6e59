import { randomBytes } from "node:crypto";

import { DatabaseError, escapeIdentifier } from "pg";

import { parseDatabaseUrl } from "../src/config.ts";
import { migrateDatabase, withConnection } from "../src/database/database.ts";
import { loadEnvironment } from "../src/environment.ts";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/mebae";
const UNKNOWN_DATABASE_SQLSTATE = "3D000";

export function getDevDatabaseUrl(): string {
  return parseDatabaseUrl({ DATABASE_URL: DEFAULT_DATABASE_URL, ...loadEnvironment() });
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseIdentifier(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runOnServer(databaseUrl: string, statement: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, "postgres");
  await withConnection(maintenanceUrl, (client) => client.query(statement));
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const identifier = getDatabaseIdentifier(databaseUrl);
  await runOnServer(
    databaseUrl,
    `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runOnServer(databaseUrl, `DROP DATABASE ${getDatabaseIdentifier(databaseUrl)} (FORCE)`);
}

/** Migrates the database, after creating it if it does not exist. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    const cause = error instanceof Error ? error.cause : undefined;
    if (!(cause instanceof DatabaseError && cause.code === UNKNOWN_DATABASE_SQLSTATE)) {
      throw error;
    }
    await createDatabase(databaseUrl);
    await migrateDatabase(databaseUrl);
  }
}

export function generateTemporaryDatabaseUrl(): string {
  return replaceDatabaseName(
    getDevDatabaseUrl(),
    `mebae_temporary_${randomBytes(6).toString("hex")}`
  );
}
