import type { Database, Transaction } from "../database/database.ts";
import { FOREST_IDS, type ForestId, JLPT_LEVELS, type JlptLevel } from "../schemas.ts";
import { contentPacks } from "./tables.ts";

export type PackId =
  | `words:${JlptLevel}`
  | `examItems:${JlptLevel}`
  | "kanji"
  | `forest:${ForestId}`;

const PACK_IDS: PackId[] = [
  ...JLPT_LEVELS.map((level) => `words:${level}` as const),
  ...JLPT_LEVELS.map((level) => `examItems:${level}` as const),
  "kanji",
  ...FOREST_IDS.filter((id) => id !== "personal").map((id) => `forest:${id}` as const),
];

/** Returns the version of every pack. A pack that never had content is at version 0. */
export async function readContentVersions(
  database: Database | Transaction
): Promise<Record<string, number>> {
  const packs = await database
    .select({ id: contentPacks.id, version: contentPacks.version })
    .from(contentPacks);
  const versionsById = new Map(packs.map((pack) => [pack.id, pack.version]));
  return Object.fromEntries(PACK_IDS.map((id) => [id, versionsById.get(id) ?? 0]));
}

export async function readPackVersion(
  database: Database | Transaction,
  packId: PackId
): Promise<number> {
  return (await readContentVersions(database))[packId] ?? 0;
}
