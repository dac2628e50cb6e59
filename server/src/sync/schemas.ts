import { z } from "zod";

import { forestIdSchema, instantSchema, jlptLevelSchema, localeSchema } from "../schemas.ts";

const MAX_DIAGNOSIS_WORD_COUNT = 10_000;
const MAX_EXAM_SCORE = 180;
const CHECK_IN_FRUIT = 5;
const MIN_CHEST_FRUIT = 5;
const MAX_CHEST_FRUIT = 25;

/** Not checked against the word bank, so that a content change never rejects an answer. */
const wordIdSchema = z.string().regex(/^[a-z0-9-]{1,32}$/);
const slugSchema = z.string().regex(/^[a-zA-Z0-9-]{1,32}$/);
const dateSchema = z.iso.date().refine((date) => !date.startsWith("0000"), "Invalid year 0000");
/** The sum of two counts fits a PostgreSQL integer. */
const countSchema = z.int().min(0).max(1_000_000_000);

export const revisionSchema = z.int().min(0);

export const reviewEventSchema = z
  .object({
    id: z.guid(),
    wordId: wordIdSchema,
    mode: z.enum(["reading", "meaning", "listening", "text_fallback", "game"]),
    correct: z.boolean(),
    at: instantSchema,
    localDate: dateSchema,
  })
  .meta({ id: "ReviewEvent" });
export type ReviewEvent = z.infer<typeof reviewEventSchema>;

export const wordProgressSchema = z
  .object({
    wordId: wordIdSchema,
    stage: z.int().min(1).max(7),
    dueAt: instantSchema,
    correctCount: countSchema,
    wrongCount: countSchema,
    lastWrongAt: instantSchema.nullable(),
    introducedOn: dateSchema,
    wasKnown: z.boolean(),
    updatedAt: instantSchema,
  })
  .meta({ id: "WordProgress" });

export const forestMembershipSchema = z
  .object({
    forestId: forestIdSchema,
    wordId: wordIdSchema,
    sortKey: z.int().min(0),
    isRemoved: z.boolean(),
    updatedAt: instantSchema,
  })
  .meta({ id: "ForestMembership" });

export const verificationSchema = z
  .object({ wordId: wordIdSchema, at: instantSchema })
  .meta({ id: "Verification" });

export const rewardClaimSchema = z
  .object({
    kind: z.enum(["checkIn", "chest"]),
    localDate: dateSchema,
    fruit: z.int().min(0).max(MAX_CHEST_FRUIT),
    shards: z.int().min(0).max(1),
    at: instantSchema,
  })
  .refine(({ kind, fruit, shards }) => {
    if (kind === "checkIn") {
      return fruit === CHECK_IN_FRUIT && shards === 0;
    }
    return shards === 0 ? fruit >= MIN_CHEST_FRUIT : fruit === 0;
  }, "fruit and shards are not a possible reward of this kind")
  .meta({ id: "RewardClaim" });
export type RewardClaim = z.infer<typeof rewardClaimSchema>;

export const mockTestSchema = z
  .object({
    id: z.guid(),
    level: jlptLevelSchema,
    score: z.int().min(0).max(MAX_EXAM_SCORE),
    max: z.int().min(1).max(MAX_EXAM_SCORE),
    durationSec: countSchema,
    at: instantSchema,
  })
  .refine(({ score, max }) => score <= max, "score exceeds max")
  .meta({ id: "MockTest" });

const gameIdSchema = z
  .enum(["spelling", "rockPaperScissors", "cloze", "dictation", "sentenceBuilding", "kanji"])
  .meta({ id: "GameId" });
export type GameId = z.infer<typeof gameIdSchema>;

export const gameScoreSchema = z
  .object({ gameId: gameIdSchema, bestScore: z.int().min(0).max(10) })
  .meta({ id: "GameScore" });

export const settingsSchema = z
  .object({
    uiLocale: localeSchema,
    studyPath: z.enum(["beginner", "jlpt"]).nullable(),
    autoplayOn: z.boolean(),
    typedReadingsOn: z.boolean(),
    remindersOn: z.boolean(),
    reminderTime: z
      .string()
      .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
      .nullable(),
    hasSeenReminderOffer: z.boolean(),
    companionId: slugSchema,
    treeSpecies: slugSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: "Settings" });
export type Settings = z.infer<typeof settingsSchema>;

export const planSchema = z
  .object({
    targetLevel: jlptLevelSchema,
    examDate: dateSchema.nullable(),
    goalType: z.enum(["pass", "score"]),
    goalScore: z.int().min(80).max(MAX_EXAM_SCORE).nullable(),
    newPerDay: z.int().min(0).max(40),
    startDate: dateSchema,
    reviewBufferDays: z.int().min(0).max(365),
    updatedAt: instantSchema,
  })
  .meta({ id: "Plan" });
export type Plan = z.infer<typeof planSchema>;

export const diagnosisSchema = z
  .object({
    id: z.guid(),
    level: jlptLevelSchema,
    knownWordIds: z.array(wordIdSchema).max(MAX_DIAGNOSIS_WORD_COUNT),
    unknownWordIds: z.array(wordIdSchema).max(MAX_DIAGNOSIS_WORD_COUNT),
    updatedAt: instantSchema,
  })
  .meta({ id: "Diagnosis" });

const dailyTotalSchema = z
  .object({ localDate: dateSchema, answerCount: countSchema, correctCount: countSchema })
  .meta({ id: "DailyTotal" });

export const learnerDataSchema = z.object({
  revision: revisionSchema,
  settings: z.union([settingsSchema, z.null()]),
  plan: z.union([planSchema, z.null()]),
  diagnosis: z.union([diagnosisSchema, z.null()]),
  progress: z.array(wordProgressSchema),
  memberships: z.array(forestMembershipSchema),
  verifications: z.array(verificationSchema),
  rewardClaims: z.array(rewardClaimSchema),
  mockTests: z.array(mockTestSchema),
  gameScores: z.array(gameScoreSchema),
  dailyTotals: z.array(dailyTotalSchema),
});
export type LearnerData = z.infer<typeof learnerDataSchema>;
