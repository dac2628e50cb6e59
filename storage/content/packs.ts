import type { ExamItem, ForestId, JlptLevel, KanaItem, WordGroup } from "../../domain/content";
import { listDiagnosisLevels } from "../../domain/diagnosis/sampling";
import type { Locale } from "../../domain/locale";
import type { SqlDatabase, SqlStatement } from "../../services/sqlDatabase";
import { queryJson } from "./queryJson";

export type SharedForestId = Exclude<ForestId, "personal">;

/** A pack is the unit in which content is versioned, downloaded and replaced. */
export type PackId =
  | `words:${JlptLevel}`
  | `examItems:${JlptLevel}`
  | `forest:${SharedForestId}`
  | "kanji";
export type Pack = { id: PackId; locale: Locale; version: number };

export type ForestOutline = {
  requiredLevels: JlptLevel[];
  groups: WordGroup[];
  kanaItems: KanaItem[];
};

export function listInstalledPacks(database: SqlDatabase): Promise<Pack[]> {
  return database.query<Pack>("SELECT id, locale, version FROM packs");
}

/** `content` is whatever the pack holds beside its rows in other tables. */
export function createPackStatement(
  { id, locale, version }: Pack,
  content: ForestOutline | ExamItem[] | null
): SqlStatement {
  return {
    sql: "INSERT OR REPLACE INTO packs VALUES (?, ?, ?, ?)",
    parameters: [id, locale, version, JSON.stringify(content)],
  };
}

async function readPackContent<Content>(
  database: SqlDatabase,
  packId: PackId
): Promise<Content | null> {
  const [content] = await queryJson<Content>(database, "SELECT json FROM packs WHERE id = ?", [
    packId,
  ]);
  return content ?? null;
}

export function readForestOutline(
  database: SqlDatabase,
  forestId: SharedForestId
): Promise<ForestOutline | null> {
  return readPackContent(database, `forest:${forestId}`);
}

export function readExamItems(database: SqlDatabase, level: JlptLevel): Promise<ExamItem[] | null> {
  return readPackContent(database, `examItems:${level}`);
}

export function installExamItems(
  database: SqlDatabase,
  pack: Pack,
  items: ExamItem[]
): Promise<void> {
  return database.executeTransaction([createPackStatement(pack, items)]);
}

/** Returns the packs from which the diagnosis and the plan for `targetLevel` draw their words. */
export function listDiagnosisPackIds(targetLevel: JlptLevel): PackId[] {
  return listDiagnosisLevels(targetLevel).map((level): PackId => `words:${level}`);
}

/** Returns the packs from which a themed forest draws its words and kanji. */
export function listForestPackIds(forestId: SharedForestId, requiredLevels: JlptLevel[]): PackId[] {
  return [
    `forest:${forestId}`,
    "kanji",
    ...requiredLevels.map((level): PackId => `words:${level}`),
  ];
}
