// The learner's records. Instants are Unix milliseconds.
import { COMPANION_IDS, TREE_SPECIES } from "./collectibles";
import type { ForestId, JlptLevel } from "./content";
import type { Locale } from "./locale";
import type { LocalDate } from "./time/localDate";

export const REVIEW_MODES = ["reading", "meaning", "listening", "text_fallback", "game"] as const;
export type ReviewMode = (typeof REVIEW_MODES)[number];

export const GAME_IDS = [
  "spelling",
  "rockPaperScissors",
  "cloze",
  "dictation",
  "sentenceBuilding",
  "kanji",
] as const;
export type GameId = (typeof GAME_IDS)[number];

export type ReviewEvent = {
  id: string;
  /** The id of a word or of a kana item, here and in every other record. */
  wordId: string;
  mode: ReviewMode;
  correct: boolean;
  at: number;
  localDate: LocalDate;
};

/** A word without a record is at stage 0. */
export type WordProgress = {
  wordId: string;
  stage: number;
  dueAt: number;
  correctCount: number;
  wrongCount: number;
  lastWrongAt: number | null;
  introducedOn: LocalDate;
  /** The learner knew the word at its introduction, so it does not count as a new word. */
  wasKnown: boolean;
  /** The time of the last answer that changed the schedule. */
  updatedAt: number;
};

export type ProgressByWordId = ReadonlyMap<string, WordProgress>;

export type ForestMembership = {
  forestId: ForestId;
  wordId: string;
  sortKey: number;
  isRemoved: boolean;
  updatedAt: number;
};

/** A presumed-known word has had its verification question. */
export type Verification = { wordId: string; at: number };

export type RewardClaim = {
  kind: "checkIn" | "chest";
  localDate: LocalDate;
  fruit: number;
  shards: number;
  at: number;
};

export type MockTest = {
  id: string;
  level: JlptLevel;
  score: number;
  max: number;
  durationSec: number;
  at: number;
};

export type GameScore = { gameId: GameId; bestScore: number };

export type DailyTotal = { localDate: LocalDate; answerCount: number; correctCount: number };

export type Settings = {
  uiLocale: Locale;
  /** Null until the learner has finished onboarding. */
  studyPath: "beginner" | "jlpt" | null;
  autoplayOn: boolean;
  typedReadingsOn: boolean;
  remindersOn: boolean;
  /** `HH:mm` in local time. */
  reminderTime: string | null;
  hasSeenReminderOffer: boolean;
  companionId: string;
  treeSpecies: string;
  updatedAt: number;
};

export type Plan = {
  targetLevel: JlptLevel;
  examDate: LocalDate | null;
  goalType: "pass" | "score";
  goalScore: number | null;
  /** The pace on `startDate`. With an exam date it is recalculated every day. */
  newPerDay: number;
  startDate: LocalDate;
  reviewBufferDays: number;
  updatedAt: number;
};

export type Diagnosis = {
  id: string;
  level: JlptLevel;
  /** Least likely to be known first. */
  knownWordIds: string[];
  /** In teaching order. */
  unknownWordIds: string[];
  updatedAt: number;
};

export function createDefaultSettings(uiLocale: Locale): Settings {
  return {
    uiLocale,
    studyPath: null,
    autoplayOn: true,
    typedReadingsOn: false,
    remindersOn: false,
    reminderTime: null,
    hasSeenReminderOffer: false,
    companionId: COMPANION_IDS[0],
    treeSpecies: TREE_SPECIES[0],
    updatedAt: 0,
  };
}
