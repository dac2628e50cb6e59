import { ChangeEmitter, type Subscribable } from "../Observable";
import type { WriteQueue } from "./WriteQueue";

/** Bounds the bytes that one change writes, however large the collection is. */
const RECORDS_PER_CHUNK = 100;

export type RecordCodec<Item> = {
  getKey: (record: Item) => string;
  encode: (record: Item) => unknown;
  /** Throws when `value` is not an encoded record. */
  decode: (value: unknown) => Item;
};

/** `clockOffsetMs` is the clock correction that was in force when the record was written. */
type UnsyncedRecord<Item> = { record: Item; clockOffsetMs: number };

/** `clockOffsetMs` is null once the server has the record. */
type Entry<Item> = { record: Item; clockOffsetMs: number | null; chunkIndex: number };

/**
 * Keyed records in insertion order, stored in chunks as `<name>:<chunk index>`. A record and its
 * sync state share one stored value, so they cannot disagree after a kill.
 */
export class RecordCollection<Item>
  extends ChangeEmitter
  implements Subscribable<ReadonlyMap<string, Item>>
{
  readonly codec: RecordCodec<Item>;
  private readonly name: string;
  private readonly queue: WriteQueue;
  private readonly entries = new Map<string, Entry<Item>>();
  private readonly chunks = new Map<number, Entry<Item>[]>();
  private lastChunkIndex = 0;
  private snapshot: ReadonlyMap<string, Item> | null = null;

  constructor(name: string, codec: RecordCodec<Item>, queue: WriteQueue) {
    super();
    this.name = name;
    this.codec = codec;
    this.queue = queue;
  }

  /** Copies the collection on the first call after a change. Use `get` for single records. */
  readonly getSnapshot = (): ReadonlyMap<string, Item> => {
    this.snapshot ??= new Map(Array.from(this.entries, ([key, entry]) => [key, entry.record]));
    return this.snapshot;
  };

  readonly get = (key: string): Item | undefined => this.entries.get(key)?.record;

  list(): Item[] {
    return Array.from(this.entries.values(), (entry) => entry.record);
  }

  listUnsynced(): UnsyncedRecord<Item>[] {
    const unsynced: UnsyncedRecord<Item>[] = [];
    for (const { record, clockOffsetMs } of this.entries.values()) {
      if (clockOffsetMs !== null) {
        unsynced.push({ record, clockOffsetMs });
      }
    }
    return unsynced;
  }

  /** Adds a stored chunk, or throws when it is malformed. Call in ascending `chunkIndex` order. */
  loadChunk(chunkIndex: number, rows: unknown): void {
    if (!Array.isArray(rows)) {
      throw new TypeError(`Chunk ${chunkIndex} of ${this.name} is not an array`);
    }
    const chunk = rows.map((row: unknown[]) => {
      const clockOffsetMs = row[0];
      if (clockOffsetMs !== null && typeof clockOffsetMs !== "number") {
        throw new TypeError(`Chunk ${chunkIndex} of ${this.name} has an invalid clockOffsetMs`);
      }
      const entry = { record: this.codec.decode(row[1]), clockOffsetMs, chunkIndex };
      this.entries.set(this.codec.getKey(entry.record), entry);
      return entry;
    });
    this.chunks.set(chunkIndex, chunk);
    this.lastChunkIndex = chunkIndex;
  }

  /** Adds or replaces `records`. A `clockOffsetMs` of null marks them as synced. */
  put(records: Item[], clockOffsetMs: number | null): void {
    const entries = records.map((record) => {
      const entry = this.entries.get(this.codec.getKey(record)) ?? this.appendEntry(record);
      return Object.assign(entry, { record, clockOffsetMs });
    });
    this.saveChunks(entries);
  }

  /**
   * Stores pulled records, except over unsynced ones. The server resolves that conflict when the
   * local record is uploaded, and the following pull brings the winner.
   */
  mergePulled(records: Item[]): void {
    const isUnsynced = (record: Item): boolean =>
      typeof this.entries.get(this.codec.getKey(record))?.clockOffsetMs === "number";
    this.put(
      records.filter((record) => !isUnsynced(record)),
      null
    );
  }

  /** Skips a record that has been replaced since `listUnsynced` returned it. */
  markSynced(records: Item[]): void {
    this.put(
      records.filter((record) => this.get(this.codec.getKey(record)) === record),
      null
    );
  }

  /**
   * Swaps each record for its replacement in one write, even when the key changes. Skips a record
   * that has been replaced in the meantime, and drops one whose new key is taken. Returns the stored
   * replacements.
   */
  replace(replacements: [record: Item, replacement: Item][], clockOffsetMs: number): Item[] {
    const moves = replacements.flatMap(([record, replacement]) => {
      const entry = this.entries.get(this.codec.getKey(record));
      return entry?.record === record
        ? [{ entry, replacement, key: this.codec.getKey(replacement) }]
        : [];
    });
    for (const { entry, key } of moves) {
      if (key !== this.codec.getKey(entry.record)) {
        this.entries.delete(this.codec.getKey(entry.record));
      }
    }
    for (const { entry, replacement, key } of moves) {
      if ((this.entries.get(key) ?? entry) === entry) {
        this.entries.set(key, Object.assign(entry, { record: replacement, clockOffsetMs }));
      } else {
        this.removeFromChunk(entry);
      }
    }
    this.saveChunks(moves.map(({ entry }) => entry));
    return moves
      .filter(({ entry, replacement }) => entry.record === replacement)
      .map(({ replacement }) => replacement);
  }

  removeWhere(shouldRemove: (record: Item) => boolean): void {
    const removedEntries = [...this.entries.values()].filter((entry) => shouldRemove(entry.record));
    for (const entry of removedEntries) {
      this.removeFromChunk(entry);
      this.entries.delete(this.codec.getKey(entry.record));
    }
    this.saveChunks(removedEntries);
  }

  private removeFromChunk(entry: Entry<Item>): void {
    const chunk = this.chunks.get(entry.chunkIndex) ?? [];
    chunk.splice(chunk.indexOf(entry), 1);
  }

  private appendEntry(record: Item): Entry<Item> {
    if (this.chunks.get(this.lastChunkIndex)?.length === RECORDS_PER_CHUNK) {
      this.lastChunkIndex += 1;
    }
    const entry = { record, clockOffsetMs: null, chunkIndex: this.lastChunkIndex };
    const chunk = this.chunks.get(entry.chunkIndex) ?? [];
    chunk.push(entry);
    this.chunks.set(entry.chunkIndex, chunk);
    this.entries.set(this.codec.getKey(record), entry);
    return entry;
  }

  private saveChunks(changedEntries: Entry<Item>[]): void {
    if (changedEntries.length === 0) {
      return;
    }
    for (const chunkIndex of new Set(changedEntries.map((entry) => entry.chunkIndex))) {
      const rows = (this.chunks.get(chunkIndex) ?? []).map((entry) => [
        entry.clockOffsetMs,
        this.codec.encode(entry.record),
      ]);
      this.queue.enqueue(`${this.name}:${chunkIndex}`, rows.length > 0 ? rows : null);
    }
    this.snapshot = null;
    this.emitChange();
  }
}
