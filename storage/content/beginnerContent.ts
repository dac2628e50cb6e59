import type { BeginnerContent } from "../../domain/beginner/kana";
import type { SqlDatabase } from "../../services/sqlDatabase";
import { readForestOutline } from "./packs";
import { readPackWords } from "./words";

/** Both lists are empty until the pack is installed. */
export async function readBeginnerContent(database: SqlDatabase): Promise<BeginnerContent> {
  const [outline, words] = await Promise.all([
    readForestOutline(database, "beginner"),
    readPackWords(database, "forest:beginner"),
  ]);
  return { kanaItems: outline?.kanaItems ?? [], words };
}
