import type { GameId } from "../../domain/learner";
import type { LearnerStore } from "./LearnerStore";

/** Stores `score` if it is the game's first or exceeds its best. */
export function saveGameScore(store: LearnerStore, gameId: GameId, score: number): void {
  const previous = store.gameScores.get(gameId);
  if (!previous || score > previous.bestScore) {
    store.saveRecords(store.gameScores, [{ gameId, bestScore: score }]);
  }
}
