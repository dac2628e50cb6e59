import type { ApiClient } from "../api/client";
import { ApiError, ConnectionError } from "../api/errors";
import type { Services } from "../services/Services";
import type { SqlDatabase } from "../services/sqlDatabase";
import type { LearnerStore } from "../storage/learner/LearnerStore";
import { Observable } from "../storage/Observable";
import { AudioPrefetcher } from "./AudioPrefetcher";
import { ContentUpdater } from "./ContentUpdater";
import { ForestDownloader } from "./ForestDownloader";
import { createLearnerApi } from "./learnerApi";
import { PurchaseVerifier } from "./PurchaseVerifier";
import { synchronizeStore } from "./synchronize";
import { SyncScheduler } from "./SyncScheduler";
import { createUploadChannels } from "./uploadChannels";

/** A signed-in learner's data, and the background work that keeps it current. */
export type LearnerRuntime = {
  store: LearnerStore;
  database: SqlDatabase;
  api: ApiClient;
  scheduler: SyncScheduler;
  content: ContentUpdater;
  downloader: ForestDownloader;
  purchases: PurchaseVerifier;
  /** True from a lost connection or a failed request until the next request that succeeds. */
  isOffline: Observable<boolean>;
  /** Ends the background work. Nothing is written after the promise resolves. */
  stop: () => Promise<void>;
};

type RuntimeOptions = {
  services: Pick<Services, "apiBaseUrl" | "network" | "errorReporter" | "audioFiles" | "billing">;
  store: LearnerStore;
  database: SqlDatabase;
  token: string;
  onSessionRefused: () => void;
  onContentChanged: () => void;
};

function isServerUnavailable(error: ApiError | ConnectionError | null): boolean {
  return error instanceof ApiError
    ? error.code === "internal_error" || error.code === "service_unavailable"
    : error !== null;
}

export function startLearnerRuntime({
  services,
  store,
  database,
  token,
  onSessionRefused,
  onContentChanged,
}: RuntimeOptions): LearnerRuntime {
  const { apiBaseUrl, network, errorReporter, audioFiles, billing } = services;
  const isOffline = new Observable(false);
  const scheduler = new SyncScheduler(runSync);
  const api = createLearnerApi(store, {
    baseUrl: apiBaseUrl,
    fetch: network.fetch,
    token,
    onSettled: handleSettledRequest,
  });
  const channels = createUploadChannels(store, api);
  const dependencies = { api, database, store, audioFiles, onError: reportUnexpectedError };
  const content = new ContentUpdater({ ...dependencies, onPackInstalled: onContentChanged });
  const audio = new AudioPrefetcher(dependencies);
  const downloader = new ForestDownloader({
    ...dependencies,
    content,
    listPrefetchedUrls: () => audio.listUpcomingUrls(),
    onContentChanged,
  });
  const purchases = new PurchaseVerifier({
    ...dependencies,
    billing,
    onGranted: () => void scheduler.syncNow(),
  });

  function reportUnexpectedError(error: unknown): void {
    if (!(error instanceof ConnectionError || error instanceof ApiError)) {
      errorReporter.reportError(error);
    }
  }

  function handleSettledRequest(error: ApiError | ConnectionError | null): void {
    isOffline.set(isServerUnavailable(error));
    if (isServerUnavailable(error)) {
      scheduler.scheduleSync();
    } else if (error instanceof ApiError && error.status === 401) {
      onSessionRefused();
    }
  }

  async function runSync(): Promise<void> {
    try {
      const { invalidRecordCount } = await synchronizeStore(store, api);
      if (invalidRecordCount > 0) {
        errorReporter.reportError(
          new Error(`The server rejected ${invalidRecordCount} records as invalid`)
        );
      }
    } catch (error) {
      reportUnexpectedError(error);
      throw error;
    }
    if (store.isDeletionUnconfirmed.getSnapshot()) {
      store.isDeletionUnconfirmed.set(false);
    }
    // The sync's own writes have scheduled another one.
    if (!channels.some((channel) => channel.hasUnsyncedRecords())) {
      scheduler.cancelScheduledSync();
    }
    void purchases.verifyUnfinishedTransactions();
    void content
      .updatePacks()
      .then(() => Promise.all([audio.prefetchRecordings(), downloader.resumeDownloads()]));
  }

  const unsubscribeFunctions = [
    ...channels.map((channel) => channel.subscribe(() => scheduler.scheduleSync())),
    billing.subscribeToTransactions(() => void purchases.verifyUnfinishedTransactions()),
    network.subscribe((isConnected) =>
      isConnected ? void scheduler.syncNow() : isOffline.set(true)
    ),
  ];

  async function stop(): Promise<void> {
    unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
    scheduler.stop();
    await Promise.all([
      store.queue.close(),
      content.setLocale(null),
      audio.stop(),
      downloader.stop(),
    ]);
  }

  return { store, database, api, scheduler, content, downloader, purchases, isOffline, stop };
}
