import { MINUTE_MS, SECOND_MS } from "../domain/time/duration";
import { Observable } from "../storage/Observable";

/** Batches the answers of a round into a few requests. */
const CHANGE_DELAY_MS = 15 * SECOND_MS;
const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** Runs one sync at a time: on request, shortly after a change, and with backoff after a failure. */
export class SyncScheduler {
  readonly isSyncing = new Observable(false);
  /** Why the last sync failed, or null. */
  readonly lastError = new Observable<unknown>(null);
  private readonly runSync: () => Promise<void>;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastRun = Promise.resolve();
  private hasQueuedRun = false;
  private failureCount = 0;
  private isStopped = false;

  constructor(runSync: () => Promise<void>) {
    this.runSync = runSync;
  }

  /** Resolves, and never rejects, when a sync that started after this call has ended. */
  syncNow(): Promise<void> {
    if (!this.hasQueuedRun) {
      this.hasQueuedRun = true;
      this.lastRun = this.lastRun.then(() => this.attemptSync());
    }
    return this.lastRun;
  }

  scheduleSync(delayMs = CHANGE_DELAY_MS): void {
    if (!this.isStopped) {
      this.timer ??= setTimeout(() => void this.syncNow(), delayMs);
    }
  }

  cancelScheduledSync(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelScheduledSync();
  }

  private async attemptSync(): Promise<void> {
    this.hasQueuedRun = false;
    this.cancelScheduledSync();
    if (this.isStopped) {
      return;
    }
    this.isSyncing.set(true);
    try {
      await this.runSync();
      this.failureCount = 0;
      this.lastError.set(null);
    } catch (error) {
      this.lastError.set(error);
      this.cancelScheduledSync();
      this.scheduleSync(
        Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** this.failureCount)
      );
      this.failureCount += 1;
    }
    this.isSyncing.set(false);
  }
}
