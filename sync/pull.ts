import { readBody, type ApiClient } from "../api/client";
import type { LearnerStore } from "../storage/learner/LearnerStore";

export async function pullChanges(store: LearnerStore, api: ApiClient): Promise<void> {
  const { revision, dailyTotals } = store.serverState.getSnapshot();
  const changes = await readBody(api.GET("/sync", { params: { query: { since: revision } } }));

  store.progress.mergePulled(changes.progress);
  store.memberships.mergePulled(changes.memberships);
  store.verifications.mergePulled(changes.verifications);
  // The server's claim always wins. Skipping it would lose it when a clock correction later moves
  // the unsynced claim to another date, because no upload then names the original date.
  store.rewardClaims.put(changes.rewardClaims, null);
  store.mockTests.mergePulled(changes.mockTests);
  store.gameScores.mergePulled(changes.gameScores);
  store.diagnosis.mergePulled(changes.diagnosis ? [changes.diagnosis] : []);
  store.plan.mergePulled(changes.plan ? [changes.plan] : []);
  store.settings.mergePulled(changes.settings ? [changes.settings] : []);

  // The cursor is stored after the records, so a kill in between repeats the pull.
  const totalsByDate = new Map(
    [...dailyTotals, ...changes.dailyTotals].map((total) => [total.localDate, total])
  );
  store.serverState.set({
    revision: changes.revision,
    lastSyncedAt: store.getTime(),
    dailyTotals: [...totalsByDate.values()],
    vipExpiresAt: changes.vip.vipExpiresAt,
    contentVersions: changes.contentVersions,
  });
  store.outbox.removeWhere((event) => event.revision !== null);
}
