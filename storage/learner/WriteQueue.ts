import type { KeyValueStorage } from "../../services/keyValueStorage";
import { Observable } from "../Observable";

/** A `json` of null removes the key. */
type Write = { key: string; json: string | null };

/**
 * Writes values strictly in order, so that storage always holds a prefix of the writes when the
 * process is killed. A failed write stays at the head of the queue and is retried with the next one.
 */
export class WriteQueue {
  readonly hasFailed = new Observable(false);
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly writes: Write[] = [];
  private lastDrain = Promise.resolve();
  private isClosed = false;

  constructor(storage: KeyValueStorage, keyPrefix: string) {
    this.storage = storage;
    this.keyPrefix = keyPrefix;
  }

  /** Serializes `value` now and stores it later. Null removes the stored value. */
  enqueue(name: string, value: unknown): void {
    if (!this.isClosed) {
      this.writes.push({
        key: this.keyPrefix + name,
        json: value === null ? null : JSON.stringify(value),
      });
      void this.flush();
    }
  }

  /** Resolves when the queue is empty or a write has failed. */
  flush(): Promise<void> {
    this.lastDrain = this.lastDrain.then(() => this.drainWrites());
    return this.lastDrain;
  }

  /** Finishes the queued writes and ignores later ones. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.flush();
  }

  private async drainWrites(): Promise<void> {
    try {
      for (let write = this.writes[0]; write; write = this.writes[0]) {
        await (write.json === null
          ? this.storage.multiRemove([write.key])
          : this.storage.setItem(write.key, write.json));
        this.writes.shift();
      }
      this.hasFailed.set(false);
    } catch {
      this.hasFailed.set(true);
    }
  }
}
