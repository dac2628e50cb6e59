import { readBody, type ApiClient } from "../api/client";
import { chunkItems } from "../domain/chunk";
import type { SqlDatabase } from "../services/sqlDatabase";
import { listCharactersWithoutStrokes, saveStrokes } from "../storage/content/kanji";

export const MAX_CHARACTERS_PER_REQUEST = 200;

/** Downloads the strokes that the cache lacks. A failure keeps the batches that have arrived. */
export async function cacheStrokes(
  api: ApiClient,
  database: SqlDatabase,
  characters: string[]
): Promise<void> {
  const missingCharacters = await listCharactersWithoutStrokes(database, characters);
  for (const batch of chunkItems(missingCharacters, MAX_CHARACTERS_PER_REQUEST)) {
    const query = { characters: batch.join("") };
    const { strokes } = await readBody(api.GET("/kanji/strokes", { params: { query } }));
    await saveStrokes(database, strokes);
  }
}
