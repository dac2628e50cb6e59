import type { ApiClient } from "../api/client";
import { listUpcomingWordIds } from "../domain/upcomingWords";
import type { AudioFiles } from "../services/audioFiles";
import type { SqlDatabase } from "../services/sqlDatabase";
import { readFreeAudioUrls } from "../storage/content/freeAudioUrls";
import type { LearnerStore } from "../storage/learner/LearnerStore";
import { readPersonalForest } from "../storage/learner/profile";
import { SINGLETON_KEY } from "../storage/learner/schemaCodecs";
import { storeRecording } from "./storeRecording";

/** This many failures indicate a lost connection or a full disk, not a missing file. */
const MAX_FAILURES_PER_RUN = 3;
/** Leaves room for the learner's answers. */
const MIN_AVAILABLE_BYTES = 100 * 2 ** 20;

type Dependencies = {
  api: ApiClient;
  database: SqlDatabase;
  store: LearnerStore;
  audioFiles: AudioFiles;
  onError: (error: unknown) => void;
};

/** Downloads the recordings of upcoming words, one at a time. A run skips the stored ones. */
export class AudioPrefetcher {
  private readonly dependencies: Dependencies;
  /** Saves a file system call per recording in later runs. */
  private readonly storedUrls = new Set<string>();
  private readonly failureCounts = new Map<string, number>();
  private readonly controller = new AbortController();
  private lastRun = Promise.resolve();

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  /** Resolves, and never rejects, when every recording is stored or the run has been abandoned. */
  prefetchRecordings(): Promise<void> {
    this.lastRun = this.lastRun
      .then(() => this.downloadMissingRecordings())
      .catch(this.dependencies.onError);
    return this.lastRun;
  }

  /** No recording is written after the promise resolves. */
  stop(): Promise<void> {
    this.controller.abort();
    return this.lastRun;
  }

  listUpcomingUrls(): Promise<string[]> {
    const { database, store } = this.dependencies;
    const newPerDay = store.plan.get(SINGLETON_KEY)?.newPerDay ?? 0;
    return readFreeAudioUrls(database, {
      wordIds: listUpcomingWordIds(readPersonalForest(store), newPerDay, store.getTime()),
      includesBeginnerForest: store.settings.get(SINGLETON_KEY)?.studyPath === "beginner",
    });
  }

  private getFailureCount(audioUrl: string): number {
    return this.failureCounts.get(audioUrl) ?? 0;
  }

  /** Recordings that have failed come last, so that they cannot block the others. */
  private async listMissingUrls(): Promise<string[]> {
    return (await this.listUpcomingUrls())
      .filter((audioUrl) => !this.storedUrls.has(audioUrl))
      .sort((first, second) => this.getFailureCount(first) - this.getFailureCount(second));
  }

  private async downloadMissingRecordings(): Promise<void> {
    const { signal } = this.controller;
    if (
      signal.aborted ||
      (await this.dependencies.audioFiles.getAvailableBytes()) < MIN_AVAILABLE_BYTES
    ) {
      return;
    }
    let failureCount = 0;
    for (const audioUrl of await this.listMissingUrls()) {
      if (signal.aborted || failureCount === MAX_FAILURES_PER_RUN) {
        return;
      }
      try {
        await storeRecording(this.dependencies, audioUrl, signal);
        this.storedUrls.add(audioUrl);
      } catch {
        this.failureCounts.set(audioUrl, this.getFailureCount(audioUrl) + 1);
        failureCount += 1;
      }
    }
  }
}
