import { listForms, type Word } from "../../domain/content";
import { createSearchText } from "../../domain/search";
import type { SqlDatabase, SqlStatement } from "../../services/sqlDatabase";
import { createPackStatement, type ForestOutline, type Pack, type PackId } from "./packs";

export function createWordRemovalStatements(packId: PackId): SqlStatement[] {
  return [
    { sql: "DELETE FROM words WHERE pack_id = ?", parameters: [packId] },
    { sql: "DELETE FROM word_forms WHERE pack_id = ?", parameters: [packId] },
  ];
}

function createDiscardStatements(packId: PackId): SqlStatement[] {
  return [
    { sql: "DELETE FROM staged_words WHERE pack_id = ?", parameters: [packId] },
    { sql: "DELETE FROM staged_packs WHERE id = ?", parameters: [packId] },
  ];
}

/** Returns the version and the word count of an interrupted download of `pack` in its locale. */
export async function findStagedPack(
  database: SqlDatabase,
  { id, locale }: Omit<Pack, "version">
): Promise<{ version: number; wordCount: number } | undefined> {
  const [stagedPack] = await database.query<{ version: number; wordCount: number }>(
    `SELECT version, (SELECT count(*) FROM staged_words WHERE pack_id = staged_packs.id) AS wordCount
     FROM staged_packs WHERE id = ? AND locale = ?`,
    [id, locale]
  );
  return stagedPack;
}

export function discardStagedWords(database: SqlDatabase, packId: PackId): Promise<void> {
  return database.executeTransaction(createDiscardStatements(packId));
}

export function stageWords(
  database: SqlDatabase,
  { id, locale, version }: Pack,
  words: Word[]
): Promise<void> {
  const rows = words.map((word) => [
    word.id,
    word.rank,
    word.partsOfSpeech[0],
    word.kanji,
    listForms(word),
    word.audioUrl,
    word.shufflePhraseRange !== null,
    createSearchText(word, locale),
    word,
  ]);
  return database.executeTransaction([
    {
      sql: "INSERT OR REPLACE INTO staged_packs VALUES (?, ?, ?)",
      parameters: [id, locale, version],
    },
    {
      sql: `INSERT OR REPLACE INTO staged_words
            SELECT value->>0, ?, value->>1, value->>2, value->>3, value->>4, value->>5,
              value->>6, value->>7, value->8
            FROM json_each(?)`,
      parameters: [id, JSON.stringify(rows)],
    },
  ]);
}

/** Replaces the pack's words with its staged words in one transaction. */
export function installStagedWords(
  database: SqlDatabase,
  pack: Pack,
  outline: ForestOutline | null
): Promise<void> {
  return database.executeTransaction([
    ...createWordRemovalStatements(pack.id),
    {
      sql: `INSERT OR REPLACE INTO word_forms
            SELECT value, staged_words.id, pack_id FROM staged_words, json_each(forms) WHERE pack_id = ?`,
      parameters: [pack.id],
    },
    {
      sql: "INSERT OR REPLACE INTO words SELECT * FROM staged_words WHERE pack_id = ?",
      parameters: [pack.id],
    },
    ...createDiscardStatements(pack.id),
    createPackStatement(pack, outline),
  ]);
}
