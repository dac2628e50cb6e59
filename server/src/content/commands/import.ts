import { importContent } from "../importing/importContent.ts";
import { changeContent } from "../publishing/changeContent.ts";
import { parseContent } from "../validation/parseContent.ts";
import type { CommandContext } from "./context.ts";
import { formatChangeCounts, formatPublication } from "./output.ts";

export interface ImportOptions {
  dryRun?: boolean;
}

export async function runImport(
  paths: string[],
  { dryRun }: ImportOptions,
  { contentDirectory, getDatabase, onProgress }: CommandContext
): Promise<string> {
  const database = await getDatabase();
  const content = await parseContent(paths.length === 0 ? [contentDirectory] : paths, onProgress);
  const { result, changedPackIds } = await changeContent(
    database,
    (transaction) => importContent(transaction, content, onProgress),
    { dryRun, onProgress }
  );
  return [
    ...formatChangeCounts({
      Words: result.words,
      Kanji: result.kanji,
      "Kana items": result.kanaItems,
      "Exam items": result.examItems,
    }),
    formatPublication(changedPackIds, dryRun),
  ].join("\n");
}
