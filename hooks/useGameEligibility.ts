import type { UseQueryResult } from "@tanstack/react-query";

import { WORD_REQUIREMENTS } from "../domain/games/round";
import type { GameId } from "../domain/learner";
import { readWordIdsByRequirement } from "../storage/content/gameWords";
import { useContentIndex, useContentQuery } from "./useContentQuery";
import { useWordAvailability } from "./useWordAvailability";

type GameEligibility = {
  /** A query that has no data yet. Until it has, `isEligible` returns false. */
  pendingQuery: UseQueryResult | undefined;
  /** Whether the word is available and meets the game's requirement, learned or not. */
  isEligible: (gameId: GameId, wordId: string) => boolean;
};

export function useGameEligibility(): GameEligibility {
  const index = useContentIndex();
  const wordIds = useContentQuery(["wordIdsByRequirement"], readWordIdsByRequirement);
  const isAvailable = useWordAvailability();
  return {
    pendingQuery: [index, wordIds].find((query) => !query.data),
    isEligible: (gameId, wordId) =>
      (wordIds.data?.[WORD_REQUIREMENTS[gameId]].has(wordId) ?? false) && isAvailable(wordId),
  };
}
