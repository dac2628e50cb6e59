import type { ThemedForestId } from "../domain/content";
import {
  deleteDownload,
  listDownloads,
  readContentKey,
  saveDownload,
} from "../storage/content/downloads";
import type { LearnerStore } from "../storage/learner/LearnerStore";
import { isLearnerVip } from "../storage/learner/vip";
import { Observable } from "../storage/Observable";
import {
  downloadForest,
  hasAvailableStorage,
  releaseRecordings,
  type ForestDownloadContext,
} from "./forestDownload";

/** An outdated download was complete, and lacks part of a newer version. */
type DownloadState =
  | { status: "downloading"; ratio: number }
  | { status: "interrupted" | "storageFull" | "outdated" | "complete" };

type Dependencies = ForestDownloadContext & {
  store: LearnerStore;
  onContentChanged: () => void;
  onError: (error: unknown) => void;
};

/**
 * Downloads and removes themed forests. Its tasks run one at a time, because forests share recordings.
 * No method rejects.
 */
export class ForestDownloader {
  readonly states = new Observable<Partial<Record<ThemedForestId, DownloadState>>>({});
  private readonly dependencies: Dependencies;
  /** Has an entry for each queued or running download. */
  private readonly controllers = new Map<ThemedForestId, AbortController>();
  private lastTask = Promise.resolve();
  private isStopped = false;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    void this.enqueueTask(() => this.loadStates());
  }

  /** Starts or resumes a download. A new one is refused unless `sizeBytes` fit on the device. */
  async startDownload(forestId: ThemedForestId, sizeBytes: number): Promise<void> {
    if (this.controllers.has(forestId)) {
      return;
    }
    this.setState(forestId, { status: "downloading", ratio: 0 });
    // The request is stored at once, so a download that is still queued also survives a restart.
    const isAccepted = this.saveRequest(forestId, sizeBytes).catch(this.dependencies.onError);
    await this.enqueueDownload(forestId, async (signal) =>
      (await isAccepted) ? this.runDownload(forestId, signal) : { status: "storageFull" }
    );
  }

  /** Cancels the download if it is unfinished, and deletes its content. Progress is kept. */
  async removeDownload(forestId: ThemedForestId): Promise<void> {
    const { database, onContentChanged, onError } = this.dependencies;
    this.controllers.get(forestId)?.abort();
    this.controllers.delete(forestId);
    this.setState(forestId, undefined);
    // The first deletion does not wait for the queue. The second covers the aborted task's writes.
    await Promise.all([
      deleteDownload(database, forestId).then(onContentChanged, onError),
      this.enqueueTask(async () => {
        await deleteDownload(database, forestId);
        onContentChanged();
        await releaseRecordings(this.dependencies, forestId);
      }),
    ]);
  }

  /** Continues the unfinished downloads, and updates those whose packs have changed. */
  async resumeDownloads(): Promise<void> {
    await this.enqueueTask(async () => {
      const { database, store } = this.dependencies;
      const isVip = isLearnerVip(store);
      for (const { forestId, contentKey } of isVip ? await listDownloads(database) : []) {
        const isCurrent =
          contentKey !== null && contentKey === (await readContentKey(database, forestId));
        const isIdle = this.states.getSnapshot()[forestId] && !this.controllers.has(forestId);
        if (isIdle && !isCurrent) {
          this.setState(
            forestId,
            contentKey === null ? { status: "downloading", ratio: 0 } : { status: "outdated" }
          );
          void this.enqueueDownload(forestId, (signal) => this.runDownload(forestId, signal));
        }
      }
    });
    await this.lastTask;
  }

  /** Nothing is written after the promise resolves. */
  stop(): Promise<void> {
    this.isStopped = true;
    this.controllers.forEach((controller) => controller.abort());
    return this.lastTask;
  }

  private setState(forestId: ThemedForestId, state: DownloadState | undefined): void {
    this.states.set({ ...this.states.getSnapshot(), [forestId]: state });
  }

  private enqueueTask(runTask: () => Promise<void>): Promise<void> {
    this.lastTask = this.lastTask
      .then(() => (this.isStopped ? undefined : runTask()))
      .catch(this.dependencies.onError);
    return this.lastTask;
  }

  private enqueueDownload(
    forestId: ThemedForestId,
    runDownload: (signal: AbortSignal) => Promise<DownloadState>
  ): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    this.controllers.set(forestId, controller);
    return this.enqueueTask(async () => {
      const finalState = signal.aborted ? undefined : await runDownload(signal);
      if (!signal.aborted) {
        this.controllers.delete(forestId);
        this.setState(forestId, finalState);
      }
    });
  }

  private async loadStates(): Promise<void> {
    for (const { forestId, contentKey } of await listDownloads(this.dependencies.database)) {
      this.setState(forestId, { status: contentKey === null ? "interrupted" : "complete" });
    }
  }

  private async saveRequest(forestId: ThemedForestId, sizeBytes: number): Promise<boolean> {
    const { database, audioFiles } = this.dependencies;
    if ((await listDownloads(database)).some((download) => download.forestId === forestId)) {
      return true;
    }
    const hasStorage = await hasAvailableStorage(audioFiles, sizeBytes);
    if (hasStorage) {
      await saveDownload(database, { forestId, contentKey: null });
    }
    return hasStorage;
  }

  private async runDownload(forestId: ThemedForestId, signal: AbortSignal): Promise<DownloadState> {
    const { audioFiles, onError } = this.dependencies;
    const isUpdate = this.states.getSnapshot()[forestId]?.status === "outdated";
    const isComplete = await downloadForest(this.dependencies, forestId, {
      signal,
      onProgress: (ratio) => !isUpdate && this.setState(forestId, { status: "downloading", ratio }),
    }).catch(onError);
    if (isComplete || isUpdate) {
      return { status: isComplete ? "complete" : "outdated" };
    }
    return { status: (await hasAvailableStorage(audioFiles)) ? "interrupted" : "storageFull" };
  }
}
