import { and, eq, notExists, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import type { Transaction } from "../../database/database.ts";
import { forestMemberships, wordProgress } from "../../sync/tables.ts";
import { examItems, words } from "../tables.ts";
import type { ParsedContent, ParsedRow } from "../validation/parseContent.ts";

export interface PruneResult {
  deletedWordCount: number;
  deletedExamItemCount: number;
  keptWordIds: string[];
}

function isAbsentFrom(idColumn: PgColumn, rows: ParsedRow<{ id: string }>[]): SQL {
  // One array parameter, because a statement takes at most 65,535 parameters.
  return sql`${idColumn} <> ALL(${sql.param(rows.map(({ entry }) => entry.id))})`;
}

/** Deletes the words and exam items that `content` lacks, except words that a learner studies. */
export async function pruneContent(
  transaction: Transaction,
  content: ParsedContent
): Promise<PruneResult> {
  const deletedExamItems = await transaction
    .delete(examItems)
    .where(isAbsentFrom(examItems.id, content.examItems));
  const isAbsentWord = isAbsentFrom(words.id, content.words);
  const unusedConditions = [wordProgress, forestMemberships].map((table) =>
    notExists(
      transaction.select({ wordId: table.wordId }).from(table).where(eq(table.wordId, words.id))
    )
  );
  const deletedWords = await transaction
    .delete(words)
    .where(and(isAbsentWord, ...unusedConditions));
  const keptWords = await transaction
    .select({ id: words.id })
    .from(words)
    .where(isAbsentWord)
    .orderBy(words.id);
  return {
    deletedWordCount: deletedWords.rowCount ?? 0,
    deletedExamItemCount: deletedExamItems.rowCount ?? 0,
    keptWordIds: keptWords.map((word) => word.id),
  };
}
