import { readBody, type ApiClient } from "../api/client";
import { ApiError } from "../api/errors";
import type { BatchResult } from "../api/schema.generated";
import type { LearnerStore } from "../storage/learner/LearnerStore";
import type { RecordCollection } from "../storage/learner/RecordCollection";
import { SINGLETON_KEY } from "../storage/learner/schemaCodecs";
import { instantShift, progressShift, updatedAtShift } from "./timeShifts";
import { createUploadChannel, type ChannelDefinition, type UploadChannel } from "./uploadChannel";

/** Presents a route that takes one record as a batch route. */
function defineSingletonChannel<Item extends { updatedAt: number }>(
  collection: RecordCollection<Item>,
  sendRecord: (record: Item) => Promise<unknown>
): ChannelDefinition<Item> {
  async function sendRequest(records: Item[]): Promise<BatchResult> {
    try {
      await Promise.all(records.map(sendRecord));
      return { acceptedIds: [SINGLETON_KEY], rejected: [], revision: 0 };
    } catch (error) {
      if (
        error instanceof ApiError &&
        (error.code === "invalid_request" || error.code === "timestamp_in_future")
      ) {
        return {
          acceptedIds: [],
          rejected: [{ index: 0, id: SINGLETON_KEY, code: error.code, message: error.message }],
          revision: 0,
        };
      }
      throw error;
    }
  }
  return { collection, sendRequest, timeShift: updatedAtShift };
}

/** In upload order. Settings go last: another device reads them as "onboarding is complete". */
export function createUploadChannels(store: LearnerStore, api: ApiClient): UploadChannel[] {
  return [
    createUploadChannel(store, {
      collection: store.outbox,
      timeShift: instantShift,
      sendRequest(records) {
        const events = records.map(({ id, wordId, mode, correct, at, localDate }) => ({
          id,
          wordId,
          mode,
          correct,
          at,
          localDate,
        }));
        return readBody(api.POST("/events", { body: { events } }));
      },
      // An event stays until a pull has brought the daily totals that include it.
      acknowledgeRecords: (events, revision) =>
        store.outbox.put(
          events.map((event) => ({ ...event, revision })),
          null
        ),
    }),
    createUploadChannel(store, {
      collection: store.progress,
      timeShift: progressShift,
      sendRequest: (records) => readBody(api.PUT("/progress", { body: { records } })),
    }),
    createUploadChannel(store, {
      collection: store.memberships,
      timeShift: updatedAtShift,
      sendRequest: (records) => readBody(api.PUT("/trees", { body: { records } })),
    }),
    createUploadChannel(store, {
      collection: store.verifications,
      timeShift: instantShift,
      sendRequest: (records) => readBody(api.POST("/verifications", { body: { records } })),
    }),
    createUploadChannel(store, {
      collection: store.rewardClaims,
      timeShift: instantShift,
      sendRequest: (records) => readBody(api.POST("/rewards", { body: { records } })),
    }),
    createUploadChannel(store, {
      collection: store.mockTests,
      timeShift: instantShift,
      sendRequest: (records) => readBody(api.POST("/mock-tests", { body: { records } })),
    }),
    createUploadChannel(store, {
      collection: store.gameScores,
      sendRequest: (records) => readBody(api.PUT("/game-scores", { body: { records } })),
    }),
    createUploadChannel(
      store,
      defineSingletonChannel(store.diagnosis, (body) => api.PUT("/diagnosis", { body }))
    ),
    createUploadChannel(
      store,
      defineSingletonChannel(store.plan, (body) => api.PUT("/plan", { body }))
    ),
    createUploadChannel(
      store,
      defineSingletonChannel(store.settings, (body) => api.PUT("/settings", { body }))
    ),
  ];
}
