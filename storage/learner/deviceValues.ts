// Per-learner values that stay on this device.
import {
  array,
  boolean,
  nullable,
  number,
  object,
  picklist,
  record,
  string,
  type InferOutput,
} from "valibot";

import { JLPT_LEVELS } from "../../domain/content";
import { ATTEMPT_STATUSES } from "../../domain/exam/attempt";
import { ITEM_TYPES } from "../../domain/exam/testItem";
import { REVIEW_MODES } from "../../domain/learner";

/** What the last pull said. It is one value, so the totals always belong to the revision. */
export const serverStateSchema = object({
  revision: number(),
  lastSyncedAt: nullable(number()),
  dailyTotals: array(
    object({ localDate: string(), answerCount: number(), correctCount: number() })
  ),
  vipExpiresAt: nullable(number()),
  contentVersions: record(string(), number()),
});
export type ServerState = InferOutput<typeof serverStateSchema>;

export const INITIAL_SERVER_STATE: ServerState = {
  revision: 0,
  lastSyncedAt: null,
  dailyTotals: [],
  vipExpiresAt: null,
  contentVersions: {},
};

/** The forest list as the server last sent it. */
export const forestCatalogSchema = array(
  object({ id: string(), wordCount: number(), sizeBytes: number() })
);
export type ForestCatalog = InferOutput<typeof forestCatalogSchema>;

/** The last answer, until the learner continues or undoes it. */
export const pendingAnswerSchema = object({
  eventId: string(),
  wordId: string(),
  mode: picklist(REVIEW_MODES),
  isCorrect: boolean(),
  isClaimedKnown: boolean(),
  changesProgress: boolean(),
  at: number(),
  localDate: string(),
  /** The `updatedAt` that the answer gives to the word's progress. */
  updatedAt: number(),
  clockOffsetMs: number(),
});
export type PendingAnswer = InferOutput<typeof pendingAnswerSchema>;

/** A diagnosis from its first item until the plan is saved. */
export const diagnosisDraftSchema = object({
  targetLevel: picklist(JLPT_LEVELS),
  isSkipped: boolean(),
  answers: array(object({ wordId: string(), level: picklist(JLPT_LEVELS), isCorrect: boolean() })),
});
export type DiagnosisDraft = InferOutput<typeof diagnosisDraftSchema>;

export const attemptSchema = object({
  id: string(),
  level: picklist(JLPT_LEVELS),
  status: picklist(ATTEMPT_STATUSES),
  items: array(
    object({
      type: picklist(ITEM_TYPES),
      wordId: nullable(string()),
      prompt: string(),
      options: array(string()),
      answerIndex: number(),
      points: number(),
      chosenIndex: nullable(number()),
      isFlagged: boolean(),
    })
  ),
  currentIndex: number(),
});

export const attemptTimerSchema = object({
  deadline: number(),
  lastSeenAt: number(),
  clockOffsetMs: number(),
});
