import { createApiClient, type ApiClient, type ApiClientOptions } from "../api/client";
import { selectClockOffset } from "../domain/time/clock";
import type { LearnerStore } from "../storage/learner/LearnerStore";

/** Creates a client that keeps the clock of `store` in step with the server's. */
export function createLearnerApi(
  store: LearnerStore,
  options: Omit<ApiClientOptions, "getTime" | "onServerTime">
): ApiClient {
  return createApiClient({
    ...options,
    getTime: () => store.getTime(),
    onServerTime(serverTime) {
      const currentOffsetMs = store.clockOffsetMs.getSnapshot();
      const offsetMs = selectClockOffset(currentOffsetMs, serverTime - store.getDeviceTime());
      if (offsetMs !== currentOffsetMs) {
        store.clockOffsetMs.set(offsetMs);
      }
    },
  });
}
