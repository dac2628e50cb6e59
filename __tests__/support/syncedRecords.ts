import type { SyncResponse } from "../../api/schema.generated";
import type { LearnerStore } from "../../storage/learner/LearnerStore";
import { combineDailyTotals } from "../../storage/learner/totals";

/** A new kind of synced record is added here, and to the simulation's actions. */
export const RECORD_KINDS = [
  "progress",
  "memberships",
  "verifications",
  "rewardClaims",
  "mockTests",
  "gameScores",
  "diagnosis",
  "plan",
  "settings",
] as const;

export function readDailyTotals(store: LearnerStore) {
  return combineDailyTotals(store.serverState.getSnapshot(), store.outbox.getSnapshot());
}

/** Makes two lists comparable whatever the order of their records and fields. */
function serializeRecords(records: object[]) {
  return records.map((record) => JSON.stringify(record, Object.keys(record).sort())).sort();
}

export function serializeStore(store: LearnerStore) {
  return {
    ...Object.fromEntries(RECORD_KINDS.map((kind) => [kind, serializeRecords(store[kind].list())])),
    dailyTotals: serializeRecords([...readDailyTotals(store).values()]),
  };
}

export function serializeServerData(data: Omit<SyncResponse, "contentVersions">) {
  return {
    ...Object.fromEntries(
      RECORD_KINDS.map((kind) => [kind, serializeRecords([data[kind] ?? []].flat())])
    ),
    dailyTotals: serializeRecords(data.dailyTotals),
  };
}
