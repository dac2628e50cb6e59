import { InputError } from "../errors.ts";
import { importContent } from "../importing/importContent.ts";
import { pruneContent, type PruneResult } from "../importing/pruneContent.ts";
import { changeContent } from "../publishing/changeContent.ts";
import { parseContent } from "../validation/parseContent.ts";
import type { CommandContext } from "./context.ts";
import { formatChangeCounts, formatPublication } from "./output.ts";

export interface ImportOptions {
  dryRun?: boolean;
  prune?: boolean;
}

function formatPruneResult({
  deletedWordCount,
  deletedExamItemCount,
  keptWordIds,
}: PruneResult): string[] {
  return [
    `Deleted words: ${deletedWordCount}, deleted exam items: ${deletedExamItemCount}`,
    `Kept because learners study them: ${keptWordIds.join(", ") || "none"}`,
  ];
}

export async function runImport(
  paths: string[],
  { dryRun, prune }: ImportOptions,
  { contentDirectory, getDatabase, onProgress }: CommandContext
): Promise<string> {
  if (prune && paths.length > 0) {
    throw new InputError(
      "--prune compares the database with all of server/content, so it takes no files"
    );
  }
  const database = await getDatabase();
  const content = await parseContent(paths.length === 0 ? [contentDirectory] : paths, onProgress);
  const { result, changedPackIds } = await changeContent(
    database,
    async (transaction) => ({
      ...(await importContent(transaction, content, onProgress)),
      pruned: prune ? await pruneContent(transaction, content) : undefined,
    }),
    { dryRun, onProgress }
  );
  return [
    ...result.warnings.map((warning) => `Warning: ${warning}`),
    ...formatChangeCounts({
      Words: result.words,
      Kanji: result.kanji,
      "Kana items": result.kanaItems,
      "Exam items": result.examItems,
    }),
    ...(result.pruned ? formatPruneResult(result.pruned) : []),
    formatPublication(changedPackIds, dryRun),
  ].join("\n");
}
