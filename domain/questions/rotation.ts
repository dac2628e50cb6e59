import type { WordProgress } from "../learner";

export function countAttempts(progress: WordProgress | undefined): number {
  return progress ? progress.correctCount + progress.wrongCount : 0;
}

/**
 * Returns an item's index in the cycle of question types: 0 in its lesson, then one more with each
 * attempt. `itemId` offsets the cycle, so that items planted together get mixed types in a review.
 */
export function getRotationIndex(itemId: string, attemptCount: number): number {
  if (attemptCount === 0) {
    return 0;
  }
  const offset = Array.from(itemId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return offset + attemptCount;
}
