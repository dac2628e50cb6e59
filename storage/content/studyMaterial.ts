import { getSpelling, type Word } from "../../domain/content";
import { listKanji } from "../../domain/japaneseText";
import type { KanjiByCharacter } from "../../domain/readingEdits";
import type { SqlDatabase } from "../../services/sqlDatabase";
import { readKanji } from "./kanji";
import { readDistractorPool, readWords } from "./words";

/** Everything that a round needs, so that no question waits for the database. */
export type StudyMaterial = { words: Word[]; pool: Word[]; kanjiByCharacter: KanjiByCharacter };

export async function readStudyMaterial(
  database: SqlDatabase,
  wordIds: string[]
): Promise<StudyMaterial> {
  const words = await readWords(database, wordIds);
  const [pool, kanjiByCharacter] = await Promise.all([
    readDistractorPool(database, words),
    readKanji(database, listKanji(words.map(getSpelling).join(""))),
  ]);
  return { words, pool, kanjiByCharacter };
}
