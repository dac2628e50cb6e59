import type { KeyValueStorage } from "../../services/keyValueStorage";
import { commitPendingAnswer } from "./answers";
import { LearnerStore } from "./LearnerStore";
import { WriteQueue } from "./WriteQueue";

const FORMAT_VERSION = 1;
const FORMAT_VERSION_NAME = "formatVersion";

export class UnreadableDataError extends Error {
  readonly keys: string[];

  constructor(keys: string[]) {
    super(`${keys.length} stored learner values are malformed`);
    this.keys = keys;
  }
}

export class NewerFormatError extends Error {}

function getKeyPrefix(userId: string): string {
  return `learner:${userId}:`;
}

async function listKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  const keyPrefix = getKeyPrefix(userId);
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/** Loads the data of `userId`. Malformed data is left in storage and raises UnreadableDataError. */
export async function openLearnerStore(
  storage: KeyValueStorage,
  userId: string,
  getDeviceTime: () => number
): Promise<LearnerStore> {
  const keyPrefix = getKeyPrefix(userId);
  const formatVersion = await storage.getItem(keyPrefix + FORMAT_VERSION_NAME);
  if (Number(formatVersion) > FORMAT_VERSION) {
    throw new NewerFormatError(
      `Stored format version ${formatVersion} is newer than ${FORMAT_VERSION}`
    );
  }

  const storedValues = (await storage.multiGet(await listKeys(storage, userId)))
    .map(([key, json]) => {
      const [name = "", chunkIndex = "0"] = key.slice(keyPrefix.length).split(":");
      return { key, json, name, chunkIndex: Number(chunkIndex) };
    })
    .sort((first, second) => first.chunkIndex - second.chunkIndex);

  const store = new LearnerStore(new WriteQueue(storage, keyPrefix), getDeviceTime);
  const unreadableKeys: string[] = [];
  for (const { key, json, name, chunkIndex } of storedValues) {
    try {
      store.loadValue(name, chunkIndex, JSON.parse(json ?? ""));
    } catch {
      unreadableKeys.push(key);
    }
  }
  if (unreadableKeys.length > 0) {
    throw new UnreadableDataError(unreadableKeys);
  }

  if (formatVersion === null) {
    store.queue.enqueue(FORMAT_VERSION_NAME, FORMAT_VERSION);
  }
  commitPendingAnswer(store);
  return store;
}

/** Removes the malformed values and the sync cursor, so that the next pull restores everything. */
export async function discardUnreadableData(
  storage: KeyValueStorage,
  userId: string,
  error: UnreadableDataError
): Promise<void> {
  await storage.multiRemove([`${getKeyPrefix(userId)}serverState`]);
  await storage.multiRemove(error.keys);
}

export async function deleteLearnerData(storage: KeyValueStorage, userId: string): Promise<void> {
  await storage.multiRemove(await listKeys(storage, userId));
}
