import type { BatchResult } from "../api/schema.generated";
import { chunkItems } from "../domain/chunk";
import { correctTimestamp } from "../domain/time/clock";
import type { LearnerStore } from "../storage/learner/LearnerStore";
import type { RecordCollection } from "../storage/learner/RecordCollection";
import type { TimeShift } from "./timeShifts";

const MAX_BATCH_SIZE = 500;

export type ChannelDefinition<Item> = {
  collection: RecordCollection<Item>;
  sendRequest: (records: Item[]) => Promise<BatchResult>;
  timeShift?: TimeShift<NoInfer<Item>>;
  /** Replaces the default, which marks the records as synced. */
  acknowledgeRecords?: (records: Item[], revision: number) => void;
};

export type UploadChannel = {
  subscribe: (listener: () => void) => () => void;
  hasUnsyncedRecords: () => boolean;
  /** Resolves to the number of records that the server rejected as invalid. */
  uploadRecords: () => Promise<number>;
};

/** Each record stores the offset that it was written under, so it is corrected exactly once. */
function correctClockOffsets<Item>(
  store: LearnerStore,
  { collection, timeShift }: ChannelDefinition<Item>
): void {
  if (!timeShift) {
    return;
  }
  const currentOffsetMs = store.clockOffsetMs.getSnapshot();
  const correctedRecords = collection
    .listUnsynced()
    .filter(({ clockOffsetMs }) => clockOffsetMs !== currentOffsetMs)
    .map(({ record, clockOffsetMs }): [Item, Item] => {
      const time = correctTimestamp(timeShift.getTime(record), {
        offsetChangeMs: currentOffsetMs - clockOffsetMs,
        lastSyncedAt: store.serverState.getSnapshot().lastSyncedAt ?? 0,
        now: store.getTime(),
      });
      return [
        record,
        time === timeShift.getTime(record) ? record : timeShift.shiftRecord(record, time),
      ];
    });
  collection.replace(correctedRecords, currentOffsetMs);
}

/** Resolves to the records that the server rejected as invalid, and as dated in the future. */
async function sendBatch<Item>(
  {
    collection,
    sendRequest,
    acknowledgeRecords = (settled) => collection.markSynced(settled),
  }: ChannelDefinition<Item>,
  records: Item[]
): Promise<{ invalidRecords: Item[]; futureRecords: Item[] }> {
  const { acceptedIds, rejected, revision } = await sendRequest(records);
  const listRejected = (code: string): Item[] =>
    rejected.flatMap((rejection) =>
      rejection.code === code ? records.slice(rejection.index, rejection.index + 1) : []
    );

  // An invalid record is settled too: no retry can succeed, and it must not block the others.
  const invalidRecords = listRejected("invalid_request");
  const acceptedKeys = new Set(acceptedIds);
  acknowledgeRecords(
    [
      ...records.filter((record) => acceptedKeys.has(collection.codec.getKey(record))),
      ...invalidRecords,
    ],
    revision
  );
  return { invalidRecords, futureRecords: listRejected("timestamp_in_future") };
}

/** Resolves to the number of records that the server rejected as invalid. */
async function uploadBatch<Item>(
  store: LearnerStore,
  definition: ChannelDefinition<Item>,
  records: Item[]
): Promise<number> {
  const { collection, timeShift } = definition;
  const { invalidRecords, futureRecords } = await sendBatch(definition, records);
  if (!timeShift || futureRecords.length === 0) {
    return invalidRecords.length;
  }

  // The device clock was ahead and has been set right since, so the true time is unknown. The retry
  // precedes the pull, because an earlier upload without a response may have stored these records.
  const replacements = futureRecords.map((record): [Item, Item] => [
    record,
    timeShift.shiftRecord(record, store.getTime()),
  ]);
  const movedRecords = collection.replace(replacements, store.clockOffsetMs.getSnapshot());
  const retry = movedRecords.length > 0 ? await sendBatch(definition, movedRecords) : undefined;
  return invalidRecords.length + (retry?.invalidRecords.length ?? 0);
}

export function createUploadChannel<Item>(
  store: LearnerStore,
  definition: ChannelDefinition<Item>
): UploadChannel {
  const { collection } = definition;
  return {
    subscribe: collection.subscribe,
    hasUnsyncedRecords: () => collection.listUnsynced().length > 0,
    async uploadRecords() {
      correctClockOffsets(store, definition);
      const records = collection.listUnsynced().map(({ record }) => record);
      let invalidCount = 0;
      for (const batch of chunkItems(records, MAX_BATCH_SIZE)) {
        invalidCount += await uploadBatch(store, definition, batch);
      }
      return invalidCount;
    },
  };
}
