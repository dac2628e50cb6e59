import { createMemoryStorage } from "../../dev/memoryStorage";
import type { KeyValueStorage } from "../../services/keyValueStorage";

/** Storage that refuses every write after `remainingWriteCount`, as after a kill or on a full disk. */
export class FaultyStorage implements KeyValueStorage {
  remainingWriteCount = Infinity;
  readonly values = new Map<string, string>();
  private storage = createMemoryStorage(this.values);

  getAllKeys = this.storage.getAllKeys;
  getItem = this.storage.getItem;
  multiGet = this.storage.multiGet;

  async setItem(key: string, value: string) {
    this.consumeWrite();
    await this.storage.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    this.consumeWrite();
    await this.storage.multiRemove(keys);
  }

  private consumeWrite() {
    if (this.remainingWriteCount === 0) {
      throw new Error("Injected fault: remainingWriteCount is 0");
    }
    this.remainingWriteCount -= 1;
  }
}
