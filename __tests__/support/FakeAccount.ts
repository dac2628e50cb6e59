import type { SyncResponse } from "../../api/schema.generated";
import { addEventsToTotals } from "../../domain/dailyTotals";
import type {
  Diagnosis,
  ForestMembership,
  GameScore,
  MockTest,
  Plan,
  ReviewEvent,
  RewardClaim,
  Settings,
  Verification,
  WordProgress,
} from "../../domain/learner";

class FakeTable<Row> extends Map<string, Row> {
  constructor(
    private getKey: (row: Row) => string,
    private replacesStored: (row: Row, stored: Row) => boolean = () => false
  ) {
    super();
  }

  /** Returns the keys of `rows`. */
  merge(rows: Row[]) {
    for (const row of rows) {
      const stored = this.get(this.getKey(row));
      if (!stored || this.replacesStored(row, stored)) {
        this.set(this.getKey(row), row);
      }
    }
    return rows.map(this.getKey);
  }

  list() {
    return [...this.values()];
  }
}

export function isNewer(row: { updatedAt: number }, stored: { updatedAt: number } | null) {
  return !stored || row.updatedAt > stored.updatedAt;
}

/** One learner's data on the fake server. Tests seed it and inspect it directly. */
export class FakeAccount {
  revision = 1;
  vipExpiresAt: number | null = null;
  settings: Settings | null = null;
  plan: Plan | null = null;
  diagnosis: Diagnosis | null = null;
  events = new FakeTable<ReviewEvent>((row) => row.id);
  progress = new FakeTable<WordProgress>((row) => row.wordId, isNewer);
  memberships = new FakeTable<ForestMembership>((row) => `${row.forestId}:${row.wordId}`, isNewer);
  verifications = new FakeTable<Verification>((row) => row.wordId);
  rewardClaims = new FakeTable<RewardClaim>((row) => `${row.kind}:${row.localDate}`);
  mockTests = new FakeTable<MockTest>((row) => row.id);
  gameScores = new FakeTable<GameScore>(
    (row) => row.gameId,
    (row, stored) => row.bestScore > stored.bestScore
  );

  constructor(readonly user: { id: string; email: string; displayName: null }) {}

  getVipStatus(now: number) {
    return { isVip: (this.vipExpiresAt ?? 0) > now, vipExpiresAt: this.vipExpiresAt };
  }

  /** Ignores the cursor: sending everything again is a valid answer to any pull. */
  listChanges(now: number): Omit<SyncResponse, "contentVersions"> {
    return {
      revision: this.revision,
      settings: this.settings,
      plan: this.plan,
      diagnosis: this.diagnosis,
      progress: this.progress.list(),
      memberships: this.memberships.list(),
      verifications: this.verifications.list(),
      rewardClaims: this.rewardClaims.list(),
      mockTests: this.mockTests.list(),
      gameScores: this.gameScores.list(),
      dailyTotals: [...addEventsToTotals([], this.events.list()).values()],
      vip: this.getVipStatus(now),
    };
  }
}
