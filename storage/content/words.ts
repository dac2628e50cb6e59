import { listForms, type JlptLevel, type Word } from "../../domain/content";
import type { SqlDatabase } from "../../services/sqlDatabase";
import type { PackId } from "./packs";
import { JSON_LIST, queryJson } from "./queryJson";

const POOL_SIZE_PER_PART_OF_SPEECH = 60;
const FALLBACK_POOL_SIZE = 12;

/** Returns the cached words among `wordIds`, in that order. */
export function readWords(database: SqlDatabase, wordIds: readonly string[]): Promise<Word[]> {
  return queryJson(
    database,
    "SELECT words.json FROM json_each(?) AS ids JOIN words ON words.id = ids.value ORDER BY ids.key",
    [JSON.stringify(wordIds)]
  );
}

/** Returns the words of the pack `packId` in rank order. */
export function readPackWords(database: SqlDatabase, packId: PackId): Promise<Word[]> {
  return queryJson(database, "SELECT json FROM words WHERE pack_id = ? ORDER BY rank, id", [
    packId,
  ]);
}

/** Returns the words of `level`, commonest first. */
export function readLevelWords(database: SqlDatabase, level: JlptLevel): Promise<Word[]> {
  return readPackWords(database, `words:${level}`);
}

/** Returns the ids of each pack's words, commonest first, without loading any word. */
export async function readWordIdsByPack(database: SqlDatabase): Promise<Map<PackId, string[]>> {
  const rows = await database.query<{ packId: PackId; ids: string }>(
    `SELECT pack_id AS packId, group_concat(id, ',' ORDER BY rank, id) AS ids FROM words GROUP BY pack_id`
  );
  return new Map(rows.map(({ packId, ids }) => [packId, ids.split(",")]));
}

/**
 * Returns the words from which distractors for `targets` are drawn: words of the same part of speech
 * and similar rank, and the homophones and homographs whose meanings must be avoided.
 */
export async function readDistractorPool(database: SqlDatabase, targets: Word[]): Promise<Word[]> {
  const representatives = new Map(
    targets.map((word) => [`${word.forestId}:${word.level}:${word.partsOfSpeech[0]}`, word.id])
  );
  const results = await Promise.all([
    ...[...representatives.values()].map((wordId) =>
      queryJson<Word>(
        database,
        `SELECT json FROM words WHERE rowid IN (
           SELECT other.rowid FROM words AS target JOIN words AS other USING (part_of_speech)
           WHERE target.id = ? AND (other.pack_id = target.pack_id OR other.pack_id LIKE 'words:%')
           ORDER BY other.pack_id = target.pack_id DESC, other.pack_id DESC, abs(other.rank - target.rank)
           LIMIT ?)`,
        [wordId, POOL_SIZE_PER_PART_OF_SPEECH]
      )
    ),
    queryJson<Word>(
      database,
      `SELECT json FROM words WHERE id IN (SELECT word_id FROM word_forms WHERE form IN ${JSON_LIST})`,
      [JSON.stringify(targets.flatMap(listForms))]
    ),
    // For a part of speech that has fewer than four cached words.
    queryJson<Word>(
      database,
      `SELECT json FROM words WHERE pack_id IN (SELECT pack_id FROM words WHERE id IN ${JSON_LIST}) LIMIT ?`,
      [JSON.stringify([...representatives.values()]), FALLBACK_POOL_SIZE]
    ),
  ]);
  return [...new Map(results.flat().map((word) => [word.id, word])).values()];
}
