import type { BeginnerContent } from "../../domain/beginner/kana";
import { getSpelling, type Word } from "../../domain/content";
import type { KanjiByCharacter } from "../../domain/questions/readingEdits";
import { isKanaItem, type StudyItem } from "../../domain/studyItem";
import { listKanji } from "../../domain/text/japaneseText";
import type { SqlDatabase } from "../../services/sqlDatabase";
import { readBeginnerContent } from "./beginnerContent";
import { readKanji } from "./kanji";
import { readForestOutline } from "./packs";
import { readDistractorPool, readWords } from "./words";

/** Everything that a round needs, so that no question waits for the database. */
export type StudyMaterial = {
  items: StudyItem[];
  /** The words among `items`. */
  words: Word[];
  pool: Word[];
  kanjiByCharacter: KanjiByCharacter;
  /** Empty unless `items` has a kana item or a starter word. */
  beginnerContent: BeginnerContent;
};

/** Returns the cached words and kana items among `itemIds`, in that order. */
export async function readStudyItems(
  database: SqlDatabase,
  itemIds: readonly string[]
): Promise<StudyItem[]> {
  const words = await readWords(database, itemIds);
  if (words.length === itemIds.length) {
    return words;
  }
  const kanaItems = (await readForestOutline(database, "beginner"))?.kanaItems ?? [];
  const itemsById = new Map([...words, ...kanaItems].map((item) => [item.id, item]));
  return itemIds.flatMap((itemId) => itemsById.get(itemId) ?? []);
}

export async function readStudyMaterial(
  database: SqlDatabase,
  itemIds: string[]
): Promise<StudyMaterial> {
  const items = await readStudyItems(database, itemIds);
  const words = items.flatMap((item) => (isKanaItem(item) ? [] : item));
  const hasBeginnerItem = items.some((item) => isKanaItem(item) || item.level === "KANA");
  const [pool, kanjiByCharacter, beginnerContent] = await Promise.all([
    readDistractorPool(database, words),
    readKanji(database, listKanji(words.map(getSpelling).join(""))),
    hasBeginnerItem ? readBeginnerContent(database) : { kanaItems: [], words: [] },
  ]);
  return { items, words, pool, kanjiByCharacter, beginnerContent };
}
