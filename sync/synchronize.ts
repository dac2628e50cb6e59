import type { ApiClient } from "../api/client";
import { hasErrorCode } from "../api/errors";
import type { LearnerStore } from "../storage/learner/LearnerStore";
import { pullChanges } from "./pull";
import type { UploadChannel } from "./uploadChannel";
import { createUploadChannels } from "./uploadChannels";

async function uploadWithClockRetry(channel: UploadChannel): Promise<number> {
  try {
    return await channel.uploadRecords();
  } catch (error) {
    if (!hasErrorCode(error, "clock_skew")) {
      throw error;
    }
    // The refusal carried the server's time, by which this attempt corrects the records.
    return channel.uploadRecords();
  }
}

/**
 * Uploads, then pulls. The pull runs only after every upload was answered, so the daily totals never
 * include an event that the outbox still counts. Calls on one store must not overlap.
 */
export async function synchronizeStore(
  store: LearnerStore,
  api: ApiClient
): Promise<{ invalidRecordCount: number }> {
  let invalidRecordCount = 0;
  for (const channel of createUploadChannels(store, api)) {
    invalidRecordCount += await uploadWithClockRetry(channel);
  }
  await pullChanges(store, api);
  return { invalidRecordCount };
}
