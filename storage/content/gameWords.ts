import type { WordRequirement } from "../../domain/games/round";
import type { SqlDatabase } from "../../services/sqlDatabase";

/** Returns the ids of the cached words that meet each requirement. Kana items are not words. */
export async function readWordIdsByRequirement(
  database: SqlDatabase
): Promise<Record<WordRequirement, ReadonlySet<string>>> {
  const [row] = await database.query<Record<WordRequirement, string | null>>(
    `SELECT group_concat(id) AS "none",
       group_concat(id) FILTER (WHERE kanji IS NOT NULL) AS kanji,
       group_concat(id) FILTER (WHERE has_phrase_range) AS phraseRange
     FROM words`
  );
  return {
    none: new Set(row?.none?.split(",")),
    kanji: new Set(row?.kanji?.split(",")),
    phraseRange: new Set(row?.phraseRange?.split(",")),
  };
}
