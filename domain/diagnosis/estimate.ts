import type { JlptLevel } from "../content";
import type { Diagnosis } from "../learner";
import { sumBy } from "../math";
import type { DiagnosisAnswer, LevelWordIds } from "./sampling";

/** From −6 to 6 in steps of 0.25. */
const ABILITY_GRID = Array.from({ length: 49 }, (_, index) => -6 + index * 0.25);
const PRIOR_STANDARD_DEVIATION = 2.5;
const RARITY_SLOPE = 3;
const GUESS_PROBABILITY = 0.1;
const SLIP_PROBABILITY = 0.05;

export type WordClassification = Pick<Diagnosis, "knownWordIds" | "unknownWordIds">;
type Observation = { percentile: number; isCorrect: boolean };

function getKnownProbability(ability: number, percentile: number): number {
  return 1 / (1 + Math.exp(RARITY_SLOPE * (percentile - 0.5) - ability));
}

function getPosteriorWeight(ability: number, observations: Observation[]): number {
  let weight = Math.exp(-0.5 * (ability / PRIOR_STANDARD_DEVIATION) ** 2);
  for (const { percentile, isCorrect } of observations) {
    const correctProbability =
      GUESS_PROBABILITY +
      (1 - GUESS_PROBABILITY - SLIP_PROBABILITY) * getKnownProbability(ability, percentile);
    weight *= isCorrect ? correctProbability : 1 - correctProbability;
  }
  return weight;
}

/** Returns the posterior mean of the number of unknown words among `wordIds`. */
function estimateUnknownCount(wordIds: string[], answers: DiagnosisAnswer[]): number {
  if (!answers.some((answer) => answer.isCorrect)) {
    return wordIds.length;
  }
  const observations = answers.map(({ wordId, isCorrect }) => ({
    percentile: wordIds.indexOf(wordId) / wordIds.length,
    isCorrect,
  }));
  const hypotheses = ABILITY_GRID.map((ability) => ({
    weight: getPosteriorWeight(ability, observations),
    unknownCount: sumBy(
      wordIds.keys(),
      (index) => 1 - getKnownProbability(ability, index / wordIds.length)
    ),
  }));
  const weightedSum = sumBy(hypotheses, ({ weight, unknownCount }) => weight * unknownCount);
  return Math.round(weightedSum / sumBy(hypotheses, ({ weight }) => weight));
}

/**
 * Marks the estimated number of each level's rarest words unknown. A word's own answer overrides
 * the estimate.
 */
export function classifyWords(
  levels: LevelWordIds[],
  answers: DiagnosisAnswer[]
): WordClassification {
  const isCorrectByWordId = new Map(answers.map((answer) => [answer.wordId, answer.isCorrect]));
  const words = levels.flatMap(({ level, wordIds }) => {
    const unknownCount = estimateUnknownCount(
      wordIds,
      answers.filter((answer) => answer.level === level)
    );
    const knownCount = wordIds.length - unknownCount;
    // The log-odds of knowing a word of this level, which puts both levels on one scale.
    const ability = Math.log((knownCount + 1) / (unknownCount + 1));
    return wordIds.map((wordId, index) => ({
      wordId,
      isKnown: isCorrectByWordId.get(wordId) ?? index < knownCount,
      knownProbability: isCorrectByWordId.get(wordId)
        ? 1
        : getKnownProbability(ability, index / wordIds.length),
    }));
  });
  return {
    knownWordIds: words
      .filter((word) => word.isKnown)
      .sort((first, second) => first.knownProbability - second.knownProbability)
      .map((word) => word.wordId),
    unknownWordIds: words.filter((word) => !word.isKnown).map((word) => word.wordId),
  };
}

/** The result of a skipped diagnosis: every word of `targetLevel` is unknown. */
export function classifyLevelAsUnknown(
  levels: LevelWordIds[],
  targetLevel: JlptLevel
): WordClassification {
  return {
    knownWordIds: [],
    unknownWordIds: levels.find(({ level }) => level === targetLevel)?.wordIds ?? [],
  };
}

export function shouldSuggestBeginnerPath(
  targetLevel: JlptLevel,
  answers: DiagnosisAnswer[]
): boolean {
  return targetLevel === "N5" && !answers.some((answer) => answer.isCorrect);
}
