import type { JlptLevel } from "../../domain/content";
import type { MockTest, RewardClaim, WordProgress } from "../../domain/learner";
import type { Locale } from "../../domain/locale";
import { MAX_SCORE, REVIEW_BUFFER_DAYS } from "../../domain/plan";
import type { Random } from "../../domain/random";
import { applyAnswer, listDueWordIds } from "../../domain/scheduling";
import { DAY_MS } from "../../domain/time/duration";
import { toLocalDate } from "../../domain/time/localDate";
import type { LearnerStore } from "../../storage/learner/LearnerStore";
import { saveDiagnosis, saveSettings } from "../../storage/learner/profile";
import type { OutboxEvent } from "../../storage/learner/tupleCodecs";

const ACCURACY = 0.9;
const MOCK_TEST_SCORES = [66, 81, 77, 102, 110];

export type LearnerProfile = {
  targetLevel: JlptLevel;
  /** The rarest words of these levels form the personal forest. */
  levels: readonly JlptLevel[];
  forestWordCount: number;
  newPerDay: number;
  /** The learner studied on each of this many days, before the missed days. */
  studiedDayCount: number;
  /** Days without study that end yesterday. */
  missedDayCount?: number;
  daysToExam: number;
};

type Sources = { wordIds: string[]; locale: Locale; random: Random; createId: () => string };
type History = { events: OutboxEvent[]; progress: WordProgress[] };

function simulateHistory(
  sessionTimes: number[],
  forestWordIds: string[],
  newPerDay: number,
  { random, createId }: Sources
): History {
  const progress = new Map<string, WordProgress>();
  const events: OutboxEvent[] = [];
  for (const [dayIndex, at] of sessionTimes.entries()) {
    const localDate = toLocalDate(at);
    const newWordIds = forestWordIds.slice(dayIndex * newPerDay, (dayIndex + 1) * newPerDay);
    for (const wordId of [...listDueWordIds([...progress.values()], at), ...newWordIds]) {
      const isCorrect = random() < ACCURACY;
      // The first days' words are ones that the learner already knew.
      const record = applyAnswer(
        progress.get(wordId),
        { wordId, isCorrect, isClaimedKnown: dayIndex < 2 },
        at
      );
      if (record) {
        progress.set(wordId, record);
      }
      events.push({
        id: createId(),
        wordId,
        mode: "meaning",
        correct: isCorrect,
        at,
        localDate,
        revision: null,
      });
    }
  }
  return { events, progress: [...progress.values()] };
}

/** Fills an empty store with the unsynced records of a learner who followed the real study rules. */
export function populateLearner(
  store: LearnerStore,
  profile: LearnerProfile,
  sources: Sources
): void {
  const { targetLevel, forestWordCount, newPerDay, studiedDayCount, daysToExam } = profile;
  const { wordIds, locale, createId } = sources;
  const now = store.getTime();
  const elapsedDayCount = studiedDayCount + (profile.missedDayCount ?? 0);
  const sessionTimes = Array.from(
    { length: studiedDayCount },
    (_, dayIndex) => now - (elapsedDayCount - dayIndex) * DAY_MS
  );
  const unknownWordIds = wordIds.slice(-forestWordCount);
  const knownWordIds = wordIds.slice(0, -forestWordCount).reverse();

  saveDiagnosis(store, { id: createId(), level: targetLevel, knownWordIds, unknownWordIds });
  saveSettings(store, { studyPath: "jlpt", hasSeenReminderOffer: studiedDayCount > 0 }, locale);
  store.saveRecords(store.plan, [
    {
      targetLevel,
      examDate: toLocalDate(now + daysToExam * DAY_MS),
      goalType: "score",
      goalScore: 100,
      newPerDay,
      startDate: toLocalDate(now - elapsedDayCount * DAY_MS),
      reviewBufferDays: REVIEW_BUFFER_DAYS,
      updatedAt: now,
    },
  ]);

  const { events, progress } = simulateHistory(sessionTimes, unknownWordIds, newPerDay, sources);
  store.saveRecords(store.outbox, events);
  store.saveRecords(store.progress, progress);

  const claims = sessionTimes.flatMap((at, dayIndex): RewardClaim[] => [
    { kind: "checkIn", localDate: toLocalDate(at), fruit: 5, shards: 0, at },
    {
      kind: "chest",
      localDate: toLocalDate(at),
      at,
      ...(dayIndex % 2 === 0 ? { fruit: 0, shards: 1 } : { fruit: 15, shards: 0 }),
    },
  ]);
  store.saveRecords(store.rewardClaims, claims);

  const mockTests = MOCK_TEST_SCORES.flatMap((score, index): MockTest[] => {
    const at = sessionTimes.at(-1 - 7 * (MOCK_TEST_SCORES.length - 1 - index));
    return at === undefined
      ? []
      : [{ id: createId(), level: targetLevel, score, max: MAX_SCORE, durationSec: 900, at }];
  });
  store.saveRecords(store.mockTests, mockTests);
}
