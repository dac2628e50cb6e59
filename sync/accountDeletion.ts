import { ConnectionError } from "../api/errors";
import type { Services } from "../services/Services";
import { resetContentCache } from "../storage/content/schema";
import { deleteLearnerData } from "../storage/learner/openLearnerStore";
import type { LearnerRuntime } from "./learnerRuntime";

/** After a lost response the account may be gone. The next 401 or successful sync settles that. */
export async function requestAccountDeletion({ api, store }: LearnerRuntime): Promise<void> {
  try {
    await api.DELETE("/account");
  } catch (error) {
    if (error instanceof ConnectionError) {
      store.isDeletionUnconfirmed.set(true);
    }
    throw error;
  }
}

/** Stops `runtime`, then removes the learner store, cached content and recordings. Never rejects. */
export async function eraseLocalData(
  runtime: LearnerRuntime,
  { keyValueStorage, audioFiles, errorReporter }: Services,
  userId: string
): Promise<void> {
  await runtime.stop();
  const removals = [
    deleteLearnerData(keyValueStorage, userId),
    resetContentCache(runtime.database),
    audioFiles.removeAllRecordings(),
  ];
  await Promise.all(removals.map((removal) => removal.catch(errorReporter.reportError)));
}
