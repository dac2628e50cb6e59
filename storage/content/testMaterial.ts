import type { JlptLevel } from "../../domain/content";
import type { TestMaterial } from "../../domain/exam/generation";
import type { SqlDatabase } from "../../services/sqlDatabase";
import { readAllKanji } from "./kanji";
import { readExamItems, type PackId } from "./packs";
import { readLevelWords } from "./words";

/** Returns the packs that a mock test at `level` needs. */
export function listTestPackIds(level: JlptLevel): PackId[] {
  return [`words:${level}`, `examItems:${level}`, "kanji"];
}

export async function readTestMaterial(
  database: SqlDatabase,
  level: JlptLevel
): Promise<TestMaterial> {
  const [words, examItems, kanji, [row]] = await Promise.all([
    readLevelWords(database, level),
    readExamItems(database, level),
    readAllKanji(database),
    database.query<{ forms: string | null }>("SELECT group_concat(form) AS forms FROM word_forms"),
  ]);
  return {
    level,
    words,
    examItems: examItems ?? [],
    kanji,
    wordForms: new Set(row?.forms?.split(",")),
  };
}
