import type { ThemedForestId } from "../../domain/content";
import type { SqlDatabase } from "../../services/sqlDatabase";
import { listForestPackIds, listInstalledPacks, readForestOutline, type PackId } from "./packs";
import { JSON_LIST } from "./queryJson";
import { createWordRemovalStatements } from "./wordInstallation";

/** `contentKey` names the content with which the download last completed. It is null until then. */
type StoredDownload = { forestId: ThemedForestId; contentKey: string | null };

export function listDownloads(database: SqlDatabase): Promise<StoredDownload[]> {
  return database.query("SELECT forest_id AS forestId, content_key AS contentKey FROM downloads");
}

export function saveDownload(
  database: SqlDatabase,
  { forestId, contentKey }: StoredDownload
): Promise<void> {
  return database.executeTransaction([
    { sql: "INSERT OR REPLACE INTO downloads VALUES (?, ?)", parameters: [forestId, contentKey] },
  ]);
}

/** Deletes the download and the forest's own pack. The JLPT words that it lists stay. */
export function deleteDownload(database: SqlDatabase, forestId: ThemedForestId): Promise<void> {
  const packId: PackId = `forest:${forestId}`;
  return database.executeTransaction([
    { sql: "DELETE FROM downloads WHERE forest_id = ?", parameters: [forestId] },
    { sql: "DELETE FROM packs WHERE id = ?", parameters: [packId] },
    ...createWordRemovalStatements(packId),
  ]);
}

/** Returns the packs that the forest needs. Its levels are known once its own pack is cached. */
export async function readForestPackIds(
  database: SqlDatabase,
  forestId: ThemedForestId
): Promise<PackId[]> {
  const levels = (await readForestOutline(database, forestId))?.requiredLevels ?? [];
  return listForestPackIds(forestId, levels);
}

/** Returns a value that changes with the version of any of the forest's packs; null if one is missing. */
export async function readContentKey(
  database: SqlDatabase,
  forestId: ThemedForestId
): Promise<string | null> {
  const packIds = await readForestPackIds(database, forestId);
  const packs = await listInstalledPacks(database);
  const versions = packIds.map((packId) => packs.find(({ id }) => id === packId)?.version);
  return versions.includes(undefined) ? null : versions.join();
}

export function addRecordingReferences(
  database: SqlDatabase,
  forestId: ThemedForestId,
  audioUrls: string[]
): Promise<void> {
  return database.executeTransaction([
    {
      sql: "INSERT OR IGNORE INTO download_recordings SELECT value, ? FROM json_each(?)",
      parameters: [forestId, JSON.stringify(audioUrls)],
    },
  ]);
}

/** Returns the recordings that the download of `forestId` references and no other download does. */
export async function listExclusiveRecordings(
  database: SqlDatabase,
  forestId: ThemedForestId
): Promise<string[]> {
  const rows = await database.query<{ audioUrl: string }>(
    `SELECT audio_url AS audioUrl FROM download_recordings
     GROUP BY audio_url HAVING count(*) = 1 AND min(forest_id) = ?`,
    [forestId]
  );
  return rows.map((row) => row.audioUrl);
}

export function deleteRecordingReferences(
  database: SqlDatabase,
  forestId: ThemedForestId,
  retainedUrls: string[]
): Promise<void> {
  return database.executeTransaction([
    {
      sql: `DELETE FROM download_recordings WHERE forest_id = ? AND audio_url NOT IN ${JSON_LIST}`,
      parameters: [forestId, JSON.stringify(retainedUrls)],
    },
  ]);
}
