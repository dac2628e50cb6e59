import { readBody, type ApiClient } from "../api/client";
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
  while (missingCharacters.length > 0) {
    const query = { characters: missingCharacters.splice(0, MAX_CHARACTERS_PER_REQUEST).join("") };
    const { strokes } = await readBody(api.GET("/kanji/strokes", { params: { query } }));
    await saveStrokes(database, strokes);
  }
}
