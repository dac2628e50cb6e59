import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { referenceUser } from "../accounts/tables.ts";
import { instant } from "../database/columns.ts";
import type { ForestId, JlptLevel, Locale } from "../schemas.ts";
import type { GameId, Plan, ReviewEvent, RewardClaim, Settings } from "./schemas.ts";

const syncColumns = {
  userId: referenceUser(),
  /** The user's revision at the last write that named this row. */
  revision: bigint({ mode: "number" }).notNull(),
};

/** `revision`, then `batchIndex`, is the order of upload. */
export const reviewEvents = pgTable(
  "review_events",
  {
    ...syncColumns,
    id: uuid().notNull(),
    at: instant().notNull(),
    localDate: date().notNull(),
    batchIndex: smallint().notNull(),
    correct: boolean().notNull(),
    wordId: text().notNull(),
    mode: text().$type<ReviewEvent["mode"]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })]
);

export const dailyTotals = pgTable(
  "daily_totals",
  {
    ...syncColumns,
    localDate: date().notNull(),
    answerCount: integer().notNull(),
    correctCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.localDate] }),
    index().on(table.userId, table.revision),
  ]
);

export const wordProgress = pgTable(
  "word_progress",
  {
    ...syncColumns,
    wordId: text().notNull(),
    stage: smallint().notNull(),
    dueAt: instant().notNull(),
    correctCount: integer().notNull(),
    wrongCount: integer().notNull(),
    lastWrongAt: instant(),
    introducedOn: date().notNull(),
    wasKnown: boolean().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.wordId] }),
    index().on(table.userId, table.revision),
  ]
);

export const forestMemberships = pgTable(
  "forest_memberships",
  {
    ...syncColumns,
    forestId: text().$type<ForestId>().notNull(),
    wordId: text().notNull(),
    sortKey: bigint({ mode: "number" }).notNull(),
    isRemoved: boolean().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.forestId, table.wordId] }),
    index().on(table.userId, table.revision),
  ]
);

export const verifications = pgTable(
  "verifications",
  { ...syncColumns, wordId: text().notNull(), at: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.wordId] }),
    index().on(table.userId, table.revision),
  ]
);

export const rewardClaims = pgTable(
  "reward_claims",
  {
    ...syncColumns,
    kind: text().$type<RewardClaim["kind"]>().notNull(),
    localDate: date().notNull(),
    fruit: smallint().notNull(),
    shards: smallint().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.localDate] }),
    index().on(table.userId, table.revision),
  ]
);

export const mockTests = pgTable(
  "mock_tests",
  {
    ...syncColumns,
    id: uuid().notNull(),
    level: text().$type<JlptLevel>().notNull(),
    score: smallint().notNull(),
    max: smallint().notNull(),
    durationSec: integer().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.revision),
  ]
);

export const gameScores = pgTable(
  "game_scores",
  { ...syncColumns, gameId: text().$type<GameId>().notNull(), bestScore: smallint().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.gameId] })]
);

export const settings = pgTable(
  "settings",
  {
    ...syncColumns,
    uiLocale: text().$type<Locale>().notNull(),
    studyPath: text().$type<Settings["studyPath"]>(),
    autoplayOn: boolean().notNull(),
    typedReadingsOn: boolean().notNull(),
    remindersOn: boolean().notNull(),
    reminderTime: text(),
    hasSeenReminderOffer: boolean().notNull(),
    companionId: text().notNull(),
    treeSpecies: text().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId] })]
);

export const plans = pgTable(
  "plans",
  {
    ...syncColumns,
    targetLevel: text().$type<JlptLevel>().notNull(),
    examDate: date(),
    goalType: text().$type<Plan["goalType"]>().notNull(),
    goalScore: smallint(),
    newPerDay: smallint().notNull(),
    startDate: date().notNull(),
    reviewBufferDays: smallint().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId] })]
);

export const diagnoses = pgTable(
  "diagnoses",
  {
    ...syncColumns,
    id: uuid().notNull(),
    level: text().$type<JlptLevel>().notNull(),
    knownWordIds: text().array().notNull(),
    unknownWordIds: text().array().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId] })]
);
