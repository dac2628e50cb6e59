import { difference } from "es-toolkit";
import { z } from "zod";

import { type CandidateOptions, findCandidates } from "../audio/candidates.ts";
import { importRecordings } from "../audio/importRecordings.ts";
import { InputError } from "../errors.ts";
import { changeContent } from "../publishing/changeContent.ts";
import type { CommandContext } from "./context.ts";
import { formatAudioCoverage, readCoverage } from "./coverage.ts";
import { formatChangeCounts, formatPublication } from "./output.ts";

export interface ImportAudioOptions {
  credit?: string;
  license?: string;
  url?: string;
  kanjiAliveIndex?: string;
  listUnmatched?: boolean;
  dryRun?: boolean;
}

function parseAttribution({
  credit,
  license,
  url,
}: ImportAudioOptions): CandidateOptions["attribution"] {
  if ((credit ?? license ?? url) === undefined) {
    return undefined;
  }
  if (!credit?.trim() || !license?.trim()) {
    throw new InputError("An attribution requires both --credit and --license");
  }
  if (url !== undefined && !z.httpUrl().safeParse(url).success) {
    throw new InputError(`--url must be an http or https URL, found "${url}"`);
  }
  return { credit: credit.trim(), license: license.trim(), url: url ?? null };
}

export async function runImportAudio(
  directory: string,
  options: ImportAudioOptions,
  { audioDirectory, getDatabase, onProgress }: CommandContext
): Promise<string> {
  const { dryRun } = options;
  const { filePaths, candidates } = await findCandidates(directory, {
    attribution: parseAttribution(options),
    kanjiAliveIndexPath: options.kanjiAliveIndex,
  });
  const { result, changedPackIds } = await changeContent(
    await getDatabase(),
    async (transaction) => ({
      ...(await importRecordings(transaction, candidates, { audioDirectory, dryRun, onProgress })),
      coverage: await readCoverage(transaction),
    }),
    { dryRun, onProgress }
  );
  const unmatchedPaths = difference(filePaths, result.matchedFilePaths);
  return [
    ...(options.listUnmatched ? unmatchedPaths.map((filePath) => `Unmatched: ${filePath}`) : []),
    `Files: ${result.matchedFilePaths.length} matched, ${unmatchedPaths.length} unmatched`,
    ...formatChangeCounts({ Recordings: result.counts }),
    formatPublication(changedPackIds, dryRun),
    "",
    formatAudioCoverage(result.coverage),
  ].join("\n");
}
