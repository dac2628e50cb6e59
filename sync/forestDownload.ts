import type { ApiClient } from "../api/client";
import { ConnectionError } from "../api/errors";
import { chunkItems } from "../domain/chunk";
import type { ThemedForestId } from "../domain/content";
import { listKanji } from "../domain/text/japaneseText";
import { listGroupWordIds } from "../domain/themed/groups";
import type { AudioFiles } from "../services/audioFiles";
import type { SqlDatabase } from "../services/sqlDatabase";
import {
  addRecordingReferences,
  deleteRecordingReferences,
  listExclusiveRecordings,
  readContentKey,
  readForestPackIds,
  saveDownload,
} from "../storage/content/downloads";
import { readForestOutline } from "../storage/content/packs";
import { readWords } from "../storage/content/words";
import type { ContentUpdater } from "./ContentUpdater";
import { storeRecording } from "./storeRecording";
import { cacheStrokes, MAX_CHARACTERS_PER_REQUEST } from "./strokes";

const RECORDINGS_PER_BATCH = 6;
/** A download leaves this much storage free, so that answers can still be saved. */
const RESERVED_BYTES = 50_000_000;

export type ForestDownloadContext = {
  api: ApiClient;
  database: SqlDatabase;
  audioFiles: AudioFiles;
  content: ContentUpdater;
  /** Returns the recordings that the app stores for upcoming reviews, whatever is downloaded. */
  listPrefetchedUrls: () => Promise<string[]>;
};

type DownloadOptions = { signal: AbortSignal; onProgress: (ratio: number) => void };

export async function hasAvailableStorage(audioFiles: AudioFiles, sizeBytes = 0): Promise<boolean> {
  return (await audioFiles.getAvailableBytes()) >= RESERVED_BYTES + sizeBytes;
}

/** Returns the content key of the cached packs. */
async function cachePacks(
  { database, content }: ForestDownloadContext,
  forestId: ThemedForestId
): Promise<string> {
  await content.requestPacks([`forest:${forestId}`]);
  await content.requestPacks(await readForestPackIds(database, forestId));
  const contentKey = await readContentKey(database, forestId);
  if (contentKey === null) {
    throw new ConnectionError(`A pack of the forest ${forestId} could not be downloaded`);
  }
  return contentKey;
}

async function storeRecordings(
  context: ForestDownloadContext,
  audioUrls: string[],
  signal: AbortSignal
): Promise<void> {
  const requests = audioUrls.map((audioUrl) => storeRecording(context, audioUrl, signal));
  // No request may write a file after this function has rejected.
  await Promise.allSettled(requests);
  await Promise.all(requests);
}

/** Deletes the forest's recordings, except `retainedUrls` and those that are needed elsewhere. */
export async function releaseRecordings(
  { database, audioFiles, listPrefetchedUrls }: ForestDownloadContext,
  forestId: ThemedForestId,
  retainedUrls: string[] = []
): Promise<void> {
  const neededUrls = new Set([...retainedUrls, ...(await listPrefetchedUrls())]);
  const exclusiveUrls = await listExclusiveRecordings(database, forestId);
  await audioFiles.removeRecordings(exclusiveUrls.filter((audioUrl) => !neededUrls.has(audioUrl)));
  await deleteRecordingReferences(database, forestId, retainedUrls);
}

/**
 * Stores the text, strokes and recordings that the device lacks, and only then marks the download as
 * complete. Resolves to false when `signal` is aborted or the storage runs out.
 */
export async function downloadForest(
  context: ForestDownloadContext,
  forestId: ThemedForestId,
  { signal, onProgress }: DownloadOptions
): Promise<boolean> {
  const { api, database, audioFiles } = context;
  const contentKey = await cachePacks(context, forestId);
  const groups = (await readForestOutline(database, forestId))?.groups ?? [];
  const words = await readWords(database, listGroupWordIds(groups));
  const text = [...groups.map(({ label }) => label), ...words.map(({ kanji }) => kanji)].join("");
  const audioUrls = [...new Set(words.flatMap(({ audioUrl }) => audioUrl ?? []))];
  const steps = [
    ...chunkItems(listKanji(text), MAX_CHARACTERS_PER_REQUEST).map(
      (characters) => () => cacheStrokes(api, database, characters)
    ),
    ...chunkItems(audioUrls, RECORDINGS_PER_BATCH).map(
      (batchUrls) => () => storeRecordings(context, batchUrls, signal)
    ),
  ];

  await addRecordingReferences(database, forestId, audioUrls);
  for (const [index, runStep] of steps.entries()) {
    if (!(await hasAvailableStorage(audioFiles)) || signal.aborted) {
      return false;
    }
    // The text counts as one finished step.
    onProgress((index + 1) / (steps.length + 1));
    await runStep();
  }
  await releaseRecordings(context, forestId, audioUrls);
  await saveDownload(database, { forestId, contentKey });
  return true;
}
