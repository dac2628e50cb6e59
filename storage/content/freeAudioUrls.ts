import type { SqlDatabase } from "../../services/sqlDatabase";
import { isVipPack } from "./contentIndex";
import { readForestOutline, type PackId } from "./packs";
import { JSON_LIST } from "./queryJson";

type Selection = { wordIds: string[]; includesBeginnerForest: boolean };

/** Returns the distinct recordings of the selected free words and kana items, in that order. */
export async function readFreeAudioUrls(
  database: SqlDatabase,
  { wordIds, includesBeginnerForest }: Selection
): Promise<string[]> {
  const { kanaItems = [], groups = [] } = (await readForestOutline(database, "beginner")) ?? {};
  const ids = includesBeginnerForest
    ? [...wordIds, ...kanaItems.map(({ id }) => id), ...groups.flatMap((group) => group.wordIds)]
    : wordIds;
  const words = await database.query<{ id: string; packId: PackId; audioUrl: string | null }>(
    `SELECT id, pack_id AS packId, audio_url AS audioUrl FROM words WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(ids)]
  );
  const freeWords = words.filter(({ packId }) => !isVipPack(packId));
  const urlsById = new Map([...kanaItems, ...freeWords].map(({ id, audioUrl }) => [id, audioUrl]));
  return [...new Set(ids.flatMap((id) => urlsById.get(id) ?? []))];
}
