import type { JlptLevel } from "../content";
import type { MockTest, Plan } from "../learner";
import { sumBy } from "../math";
import { PASS_SCORES } from "../plan";
import { SECOND_MS } from "../time/duration";
import {
  getRemainingMs,
  TEST_DURATION_MS,
  type Attempt,
  type AttemptItem,
  type AttemptTimer,
} from "./attempt";
import { ITEM_TYPES, type ItemType } from "./testItem";

type TypeResult = { type: ItemType; correctCount: number; totalCount: number };

export function isAnsweredCorrectly({ chosenIndex, answerIndex }: AttemptItem): boolean {
  return chosenIndex === answerIndex;
}

export function scoreAttempt({ id, level, items }: Attempt, timer: AttemptTimer): MockTest {
  return {
    id,
    level,
    score: sumBy(items.filter(isAnsweredCorrectly), (item) => item.points),
    max: sumBy(items, (item) => item.points),
    durationSec: Math.round((TEST_DURATION_MS - getRemainingMs(timer)) / SECOND_MS),
    at: Math.min(timer.lastSeenAt, timer.deadline),
  };
}

export function summarizeByType(items: AttemptItem[]): TypeResult[] {
  return ITEM_TYPES.map((type) => {
    const typeItems = items.filter((item) => item.type === type);
    const correctCount = typeItems.filter(isAnsweredCorrectly).length;
    return { type, correctCount, totalCount: typeItems.length };
  }).filter(({ totalCount }) => totalCount > 0);
}

export function listMissedWordIds(items: AttemptItem[]): string[] {
  return items.filter((item) => !isAnsweredCorrectly(item)).flatMap((item) => item.wordId ?? []);
}

/** Returns the plan's target score at its own level, and the level's pass mark otherwise. */
export function getGoalScore(level: JlptLevel, plan: Plan | undefined): number {
  const hasTargetScore = plan?.targetLevel === level && plan.goalType === "score";
  return (hasTargetScore ? plan.goalScore : null) ?? PASS_SCORES[level];
}

export function hasReachedGoal({ level, score }: MockTest, plan: Plan | undefined): boolean {
  return score >= getGoalScore(level, plan);
}
