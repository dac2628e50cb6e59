import type { ThemedForestId } from "./content";
import type { WordProgress } from "./learner";

const WRONG_COUNT_TO_REPEAT_CARD = 6;
/** The steps between "I know this" and its question: two cards with their questions. */
const KNOWN_CLAIM_DELAY_STEPS = 4;

const ACTIVITY_KINDS = ["lesson", "review", "quiz", "verification"] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/** How kana are asked: in a random form, against the other script or against their look-alikes. */
const KANA_DRILLS = ["mixed", "scriptPair", "lookAlike"] as const;
export type KanaDrill = (typeof KANA_DRILLS)[number];

export type Activity = {
  kind: ActivityKind;
  wordIds: string[];
  drill?: KanaDrill;
  /** The forest whose groups and question form apply. */
  forestId?: ThemedForestId;
};

export const ROUND_SIZES: Record<ActivityKind, number> = {
  lesson: 10,
  review: 20,
  quiz: 20,
  verification: 15,
};

export type SessionStep = { type: "card" | "question"; wordId: string; isClaimedKnown?: boolean };

/** What one answer did. A stage of 0 means that the word is unstarted. */
export type AnswerOutcome = {
  wordId: string;
  isCorrect: boolean;
  previousStage: number;
  stage: number;
};

export function isActivityKind(value: unknown): value is ActivityKind {
  return ACTIVITY_KINDS.some((kind) => kind === value);
}

export function parseKanaDrill(value: unknown): KanaDrill | undefined {
  return KANA_DRILLS.find((drill) => drill === value);
}

export function splitFirstRound(activity: Activity): {
  round: Activity;
  remainder: Activity | undefined;
} {
  const { kind, wordIds } = activity;
  const remainingIds = wordIds.slice(ROUND_SIZES[kind]);
  return {
    round: { ...activity, wordIds: wordIds.slice(0, ROUND_SIZES[kind]) },
    remainder: remainingIds.length > 0 ? { ...activity, wordIds: remainingIds } : undefined,
  };
}

function createCardSteps(wordId: string): SessionStep[] {
  return [
    { type: "card", wordId },
    { type: "question", wordId },
  ];
}

/** A lesson shows each word's card before its question. So does a review of an often failed word. */
export function createSteps(
  { kind, wordIds }: Activity,
  getProgress: (wordId: string) => WordProgress | undefined
): SessionStep[] {
  return wordIds.flatMap((wordId) => {
    const needsCard =
      kind === "lesson" || (getProgress(wordId)?.wrongCount ?? 0) >= WRONG_COUNT_TO_REPEAT_CARD;
    return needsCard ? createCardSteps(wordId) : [{ type: "question", wordId }];
  });
}

/**
 * Returns the steps that remain after "I know this" on the card that starts `steps`. The word's
 * question moves behind other cards, so it tests memory rather than the card just seen. When no
 * card is left, `reserveWordId` supplies one; without it the claim cannot be tested.
 */
export function deferKnownWord(
  steps: SessionStep[],
  reserveWordId: string | undefined
): SessionStep[] | undefined {
  const [, question, ...laterSteps] = steps;
  if (!laterSteps.some((step) => step.type === "card")) {
    if (reserveWordId === undefined) {
      return undefined;
    }
    laterSteps.push(...createCardSteps(reserveWordId));
  }
  // A card and its own question stay adjacent.
  const splitsPair = laterSteps[KNOWN_CLAIM_DELAY_STEPS - 1]?.type === "card";
  const index = KNOWN_CLAIM_DELAY_STEPS + (splitsPair ? 1 : 0);
  return (
    question && [
      ...laterSteps.slice(0, index),
      { ...question, isClaimedKnown: true },
      ...laterSteps.slice(index),
    ]
  );
}
