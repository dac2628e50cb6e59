import { readSnapshotWords } from "../../dev/node/contentSnapshot";
import {
  createDefaultSettings,
  type MockTest,
  type Plan,
  type ReviewEvent,
  type RewardClaim,
  type Settings,
  type WordProgress,
} from "../../domain/learner";
import { appendWords } from "../../domain/personalForest";
import type { FakeAccount } from "./FakeAccount";
import { createPlan } from "./fixtures";

export const N5_WORDS = readSnapshotWords("N5");

export function findN5Word(spelling: string) {
  return N5_WORDS.find((word) => (word.kanji ?? word.kana) === spelling)!;
}

export type LearnerSeed = {
  settings?: Partial<Settings>;
  /** Null for a beginner. */
  plan?: Partial<Plan> | null;
  progress?: WordProgress[];
  events?: ReviewEvent[];
  rewardClaims?: RewardClaim[];
  mockTests?: MockTest[];
  /** Defaults to the words that have progress. */
  forestWordIds?: string[];
};

/** Gives `account` the data of a learner who has finished onboarding. */
export function seedLearner(
  account: FakeAccount,
  {
    settings,
    plan = {},
    progress = [],
    events = [],
    rewardClaims = [],
    mockTests = [],
    forestWordIds,
  }: LearnerSeed
) {
  account.settings = {
    ...createDefaultSettings("en"),
    studyPath: plan ? "jlpt" : "beginner",
    hasSeenReminderOffer: true,
    ...settings,
  };
  account.plan = plan && createPlan(plan);
  account.progress.merge(progress);
  account.events.merge(events);
  account.rewardClaims.merge(rewardClaims);
  account.mockTests.merge(mockTests);
  const wordIds = forestWordIds ?? (plan ? progress.map((record) => record.wordId) : []);
  account.memberships.merge(appendWords({ memberships: [], progress: new Map() }, wordIds, 1));
}
