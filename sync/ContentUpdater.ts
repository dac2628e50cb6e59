import type { ApiClient } from "../api/client";
import { JLPT_LEVELS } from "../domain/content";
import type { Locale } from "../domain/locale";
import type { SqlDatabase } from "../services/sqlDatabase";
import { isVipPack } from "../storage/content/contentIndex";
import { listInstalledPacks, type PackId } from "../storage/content/packs";
import type { LearnerStore } from "../storage/learner/LearnerStore";
import { isLearnerVip } from "../storage/learner/vip";
import { Observable } from "../storage/Observable";
import { downloadPack } from "./downloadPack";

/** All free text, about 1.5 MB on the wire, so that every level can be browsed offline. */
const FREE_PACK_IDS: PackId[] = [
  "forest:beginner",
  "kanji",
  ...JLPT_LEVELS.map((level): PackId => `words:${level}`),
  ...JLPT_LEVELS.map((level): PackId => `examItems:${level}`),
];

type ContentStatus = "idle" | "downloading" | "failed";

type Dependencies = {
  api: ApiClient;
  database: SqlDatabase;
  store: LearnerStore;
  onPackInstalled: () => void;
  onError: (error: unknown) => void;
};

/** Keeps the cached packs at the server's versions and in the interface locale, one at a time. */
export class ContentUpdater {
  readonly status = new Observable<ContentStatus>("idle");
  private readonly dependencies: Dependencies;
  private locale: Locale | null = null;
  private requestedPackIds: PackId[] = [];
  private lastRun = Promise.resolve();

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  /** Nothing is downloaded while `locale` is null. */
  setLocale(locale: Locale | null): Promise<void> {
    this.locale = locale;
    return this.updatePacks();
  }

  /** Moves the packs that a screen is waiting for to the front of the queue. */
  requestPacks(packIds: PackId[]): Promise<void> {
    this.requestedPackIds = [...new Set([...packIds, ...this.requestedPackIds])];
    return this.updatePacks();
  }

  /** Resolves, and never rejects, when no pack is outdated or a download has failed. */
  updatePacks(): Promise<void> {
    this.lastRun = this.lastRun.then(() => this.downloadOutdatedPacks());
    return this.lastRun;
  }

  private async findOutdatedPack(downloadedIds: Set<PackId>): Promise<PackId | undefined> {
    const { database, store } = this.dependencies;
    const installedPacks = await listInstalledPacks(database);
    const serverState = store.serverState.getSnapshot();
    const isVip = isLearnerVip(store);
    const isOutdated = (packId: PackId): boolean => {
      const version = serverState.contentVersions[packId];
      const pack = installedPacks.find(({ id }) => id === packId);
      // A download returns another version when the content changed after the last pull.
      const isCurrent = pack?.version === version || downloadedIds.has(packId);
      return version !== undefined && (pack?.locale !== this.locale || !isCurrent);
    };
    this.requestedPackIds = this.requestedPackIds.filter(
      (packId) => isOutdated(packId) || serverState.lastSyncedAt === null
    );
    return [...this.requestedPackIds, ...FREE_PACK_IDS, ...installedPacks.map((pack) => pack.id)]
      .filter((packId) => isVip || !isVipPack(packId))
      .find(isOutdated);
  }

  private async downloadOutdatedPacks(): Promise<void> {
    const { api, database, onPackInstalled, onError } = this.dependencies;
    const downloadedIds = new Set<PackId>();
    try {
      for (
        let packId = await this.findOutdatedPack(downloadedIds);
        packId && this.locale;
        packId = await this.findOutdatedPack(downloadedIds)
      ) {
        downloadedIds.add(packId);
        this.status.set("downloading");
        await downloadPack({ api, database, locale: this.locale }, packId);
        onPackInstalled();
      }
      this.status.set("idle");
    } catch (error) {
      this.status.set("failed");
      onError(error);
    }
  }
}
