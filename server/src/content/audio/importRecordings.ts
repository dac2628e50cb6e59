import { orderBy, uniq, uniqBy } from "es-toolkit";

import type { Transaction } from "../../database/database.ts";
import { type ContentIssue, InvalidContentError } from "../errors.ts";
import type { ProgressListener } from "../progress.ts";
import { recordings } from "../tables.ts";
import { type ChangeCounts, upsertRows } from "../upsert.ts";
import type { Candidate } from "./candidates.ts";
import { type Match, matchCandidates } from "./matching.ts";
import { type AudioFile, inspectAudioFile, storeAudioFile } from "./storage.ts";

interface ImportOptions {
  audioDirectory: string;
  dryRun?: boolean;
  onProgress?: ProgressListener;
}

/** Keeps the best match of each item, unless its stored recording has a higher priority. */
async function selectMatches(transaction: Transaction, matches: Match[]): Promise<Match[]> {
  const storedRows = await transaction.select().from(recordings);
  const storedPriorities = new Map(storedRows.map((row) => [row.itemId, row.priority]));
  const bestMatches = uniqBy(orderBy(matches, ["priority"], ["desc"]), (match) => match.itemId);
  return bestMatches.filter((match) => match.priority >= (storedPriorities.get(match.itemId) ?? 0));
}

async function inspectFiles(
  filePaths: string[],
  onProgress?: ProgressListener
): Promise<Map<string, AudioFile>> {
  const filesByPath = new Map<string, AudioFile>();
  const issues: ContentIssue[] = [];
  for (const [index, filePath] of filePaths.entries()) {
    const result = await inspectAudioFile(filePath);
    if ("message" in result) {
      issues.push(result);
    } else {
      filesByPath.set(filePath, result);
    }
    onProgress?.("Checking", (index + 1) / filePaths.length);
  }
  if (issues.length > 0) {
    throw new InvalidContentError(issues);
  }
  return filesByPath;
}

function listFilePaths(matches: Match[]): string[] {
  return uniq(matches.map((match) => match.candidate.filePath));
}

/** Stores the candidates that match an item and links them to it. */
export async function importRecordings(
  transaction: Transaction,
  candidates: Candidate[],
  { audioDirectory, dryRun, onProgress }: ImportOptions
): Promise<{ counts: ChangeCounts; matchedFilePaths: string[] }> {
  const matches = await matchCandidates(transaction, candidates);
  const selectedMatches = await selectMatches(transaction, matches);
  const filesByPath = await inspectFiles(listFilePaths(selectedMatches), onProgress);

  const filesToStore = dryRun ? [] : [...filesByPath.values()];
  for (const [index, file] of filesToStore.entries()) {
    await storeAudioFile(file, audioDirectory);
    onProgress?.("Copying", (index + 1) / filesToStore.length);
  }

  const rows = selectedMatches.flatMap(({ candidate, ...match }) => {
    const file = filesByPath.get(candidate.filePath);
    if (!file) {
      return [];
    }
    return [
      { ...match, ...candidate.attribution, fileName: file.fileName, sizeBytes: file.sizeBytes },
    ];
  });
  return {
    counts: await upsertRows(transaction, recordings, rows),
    matchedFilePaths: listFilePaths(matches),
  };
}
