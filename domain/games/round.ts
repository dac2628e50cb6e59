import { GAME_IDS, type GameId, type ProgressByWordId, type WordProgress } from "../learner";
import { sampleItems, shuffleItems, type Random } from "../random";
import { createDuePredicate } from "../scheduling";

export const GAME_ROUND_SIZE = 10;

/** What a word must have to appear in a game. */
export type WordRequirement = "none" | "kanji" | "phraseRange";

export const WORD_REQUIREMENTS: Record<GameId, WordRequirement> = {
  spelling: "none",
  rockPaperScissors: "none",
  cloze: "none",
  dictation: "none",
  sentenceBuilding: "phraseRange",
  kanji: "kanji",
};

export function isGameId(value: unknown): value is GameId {
  return GAME_IDS.some((gameId) => gameId === value);
}

/** Ordering phrases does not test recall of the word, so it never changes a stage. */
export function canChangeProgress(gameId: GameId): boolean {
  return gameId !== "sentenceBuilding";
}

/** Returns how many more eligible words must be learned to fill a round. */
export function countMissingWords(
  progress: ProgressByWordId,
  isEligible: (wordId: string) => boolean
): number {
  let missingCount = GAME_ROUND_SIZE;
  for (const wordId of progress.keys()) {
    missingCount -= Number(isEligible(wordId));
    if (missingCount === 0) {
      break;
    }
  }
  return missingCount;
}

type RoundRequest = {
  /** The progress of every learned word that the game can use. */
  records: readonly WordProgress[];
  previousWordIds: readonly string[];
  now: number;
  random: Random;
};

/** Selects up to GAME_ROUND_SIZE words at random: due words first, `previousWordIds` last. */
export function selectRoundWordIds({
  records,
  previousWordIds,
  now,
  random,
}: RoundRequest): string[] {
  const isDue = createDuePredicate(now);
  const isPrevious = ({ wordId }: WordProgress): boolean => previousWordIds.includes(wordId);
  const otherRecords = records.filter((record) => !isPrevious(record));
  const wordIds = [
    otherRecords.filter(isDue),
    otherRecords.filter((record) => !isDue(record)),
    records.filter(isPrevious),
  ]
    .flatMap((candidates) => sampleItems(candidates, GAME_ROUND_SIZE, random))
    .slice(0, GAME_ROUND_SIZE)
    .map(({ wordId }) => wordId);
  return shuffleItems(wordIds, random);
}

export function rateScore(
  score: number,
  previousBestScore: number
): "perfect" | "newBest" | "good" | "low" {
  if (score === GAME_ROUND_SIZE) {
    return "perfect";
  }
  if (score > previousBestScore) {
    return "newBest";
  }
  return score > GAME_ROUND_SIZE / 2 ? "good" : "low";
}
