import { randomBytes } from "node:crypto";

import { escapeIdentifier } from "pg";

import { migrateDatabase, withConnection } from "../src/database/database.ts";
import { loadEnvironment } from "../src/environment.ts";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/mebae";

export function getDevDatabaseUrl(): string {
  return loadEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL;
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

export async function createDatabase(databaseUrl: string): Promise<void> {
  const identifier = getDatabaseIdentifier(databaseUrl);
  await runOnServer(databaseUrl, `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runOnServer(databaseUrl, `DROP DATABASE ${getDatabaseIdentifier(databaseUrl)} (FORCE)`);
}

/** Creates and migrates a uniquely named database, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseName = `mebae_temporary_${randomBytes(6).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}
