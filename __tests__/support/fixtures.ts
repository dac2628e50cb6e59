import type { Word } from "../../domain/content";
import type { MockTest, Plan, ReviewEvent, RewardClaim, WordProgress } from "../../domain/learner";
import { selectQuestionMode, type QuestionMode } from "../../domain/questions/wordQuestion";
import { DAY_MS } from "../../domain/time/duration";
import { addDays, parseLocalDate } from "../../domain/time/localDate";

/** Monday 11 January 2027, 10:00 in the tests' time zone. */
export const NOW = new Date("2027-01-11T10:00:00+01:00").getTime();
export const TODAY = "2027-01-11";

/** By default the word is at stage 3 and has just become due. */
export function createProgress(
  wordId: string,
  overrides: Partial<WordProgress> = {}
): WordProgress {
  return {
    wordId,
    stage: 3,
    dueAt: NOW,
    correctCount: 3,
    wrongCount: 0,
    lastWrongAt: null,
    introducedOn: "2027-01-01",
    wasKnown: false,
    updatedAt: NOW - 3 * DAY_MS,
    ...overrides,
  };
}

/** Returns a `correctCount` at which the next question of `wordId` has `mode`. */
export function findCorrectCount(wordId: string, mode: QuestionMode): number {
  return [3, 4, 5].find((correctCount) => selectQuestionMode(wordId, correctCount) === mode)!;
}

/** Returns `count` correct answers on `localDate`. */
export function createEvents(localDate: string, count = 1): ReviewEvent[] {
  const at = parseLocalDate(localDate).getTime();
  return createWordIds(count).map((wordId) => ({
    id: `${localDate}:${wordId}`,
    wordId,
    mode: "meaning",
    correct: true,
    at,
    localDate,
  }));
}

/** Returns a chest with a shard for each of the `count` days before TODAY. */
export function createShardClaims(count: number): RewardClaim[] {
  return Array.from({ length: count }, (_, index) => ({
    kind: "chest",
    localDate: addDays(TODAY, -1 - index),
    fruit: 0,
    shards: 1,
    at: NOW - (1 + index) * DAY_MS,
  }));
}

export function createPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    targetLevel: "N5",
    examDate: "2027-07-04",
    goalType: "pass",
    goalScore: null,
    newPerDay: 5,
    startDate: "2027-01-01",
    reviewBufferDays: 7,
    updatedAt: NOW - 10 * DAY_MS,
    ...overrides,
  };
}

export function createMockTest(id: string, overrides: Partial<MockTest> = {}): MockTest {
  return {
    id,
    level: "N5",
    score: 110,
    max: 180,
    durationSec: 900,
    at: NOW - DAY_MS,
    ...overrides,
  };
}

export function createWord(
  overrides: Partial<Word> & Pick<Word, "id" | "kana" | "meanings">
): Word {
  return {
    level: "N5",
    forestId: "personal",
    rank: 1,
    kanji: null,
    alternateSpellings: [],
    alternateReadings: [],
    homographReadings: [],
    synonyms: [],
    partsOfSpeech: ["noun"],
    tags: [],
    englishMeanings: overrides.meanings,
    exampleJa: `{${overrides.kana}} です。`,
    exampleTranslation: "",
    clozeDistractors: [],
    shufflePhraseRange: null,
    audioUrl: null,
    ...overrides,
  };
}

/** Returns `count` word ids, numbered from `firstNumber`. */
export function createWordIds(count: number, firstNumber = 1) {
  return Array.from(
    { length: count },
    (_, index) => `w${String(firstNumber + index).padStart(5, "0")}`
  );
}

export function indexByWordId<Item extends { wordId: string }>(records: Item[]) {
  return new Map(records.map((record) => [record.wordId, record]));
}
