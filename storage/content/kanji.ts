import type { Kanji } from "../../domain/content";
import type { KanjiByCharacter } from "../../domain/questions/readingEdits";
import type { SqlDatabase, SqlStatement } from "../../services/sqlDatabase";
import { createPackStatement, type Pack } from "./packs";
import { JSON_LIST, queryJson } from "./queryJson";

export type KanjiStrokes = { character: string; paths: string[] };

function createInsertStatement(
  table: "kanji" | "strokes",
  rows: Kanji[] | KanjiStrokes[]
): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO ${table} SELECT value->>'character', value FROM json_each(?)`,
    parameters: [JSON.stringify(rows)],
  };
}

export function installKanji(database: SqlDatabase, pack: Pack, kanji: Kanji[]): Promise<void> {
  return database.executeTransaction([
    { sql: "DELETE FROM kanji" },
    createInsertStatement("kanji", kanji),
    createPackStatement(pack, null),
  ]);
}

export async function readKanji(
  database: SqlDatabase,
  characters: string[]
): Promise<KanjiByCharacter> {
  const kanji = await queryJson<Kanji>(
    database,
    `SELECT json FROM kanji WHERE character IN ${JSON_LIST}`,
    [JSON.stringify(characters)]
  );
  return new Map(kanji.map((entry) => [entry.character, entry]));
}

export function readAllKanji(database: SqlDatabase): Promise<Kanji[]> {
  return queryJson(database, "SELECT json FROM kanji", []);
}

export function saveStrokes(database: SqlDatabase, strokes: KanjiStrokes[]): Promise<void> {
  return database.executeTransaction([createInsertStatement("strokes", strokes)]);
}

export function readStrokes(database: SqlDatabase, characters: string[]): Promise<KanjiStrokes[]> {
  return queryJson(database, `SELECT json FROM strokes WHERE character IN ${JSON_LIST}`, [
    JSON.stringify(characters),
  ]);
}

export async function listCharactersWithoutStrokes(
  database: SqlDatabase,
  characters: string[]
): Promise<string[]> {
  const rows = await database.query<{ value: string }>(
    "SELECT DISTINCT value FROM json_each(?) WHERE value NOT IN (SELECT character FROM strokes)",
    [JSON.stringify(characters)]
  );
  return rows.map((row) => row.value);
}
