import { JLPT_LEVELS, type JlptLevel } from "../content";
import { pickRandom, type Random } from "../random";

export const DIAGNOSIS_ITEM_COUNT = 60;

const LOWER_LEVEL_ITEM_COUNT = 20;
const MISSES_TO_STOP_LEVEL = 3;
// Alternating common and rare words keeps a run of hard items from stopping a level too early.
const QUINTILE_ORDER = [0, 3, 1, 4, 2];

/** The word ids of a level, commonest first. */
export type LevelWordIds = { level: JlptLevel; wordIds: string[] };
export type DiagnosisAnswer = { wordId: string; level: JlptLevel; isCorrect: boolean };

/** Returns the level below `targetLevel`, if there is one, then `targetLevel`. */
export function listDiagnosisLevels(targetLevel: JlptLevel): JlptLevel[] {
  const targetIndex = JLPT_LEVELS.indexOf(targetLevel);
  return JLPT_LEVELS.slice(Math.max(0, targetIndex - 1), targetIndex + 1);
}

function countTrailingMisses(answers: DiagnosisAnswer[]): number {
  return answers.length - 1 - answers.map((answer) => answer.isCorrect).lastIndexOf(true);
}

/** Returns the range of rank percentiles from which a level's next item is drawn. */
function getPercentileRange(levelAnswers: DiagnosisAnswer[]): [start: number, end: number] {
  const missCount = countTrailingMisses(levelAnswers);
  if (missCount > 0) {
    return [0, missCount === 1 ? 0.2 : 0.05];
  }
  // Each correct answer is followed by exactly one draw from the cycle.
  const cycleIndex = levelAnswers.filter((answer) => answer.isCorrect).length;
  const quintile = QUINTILE_ORDER[cycleIndex % QUINTILE_ORDER.length] ?? 0;
  return [quintile / 5, (quintile + 1) / 5];
}

function drawWordId(
  { level, wordIds }: LevelWordIds,
  answers: DiagnosisAnswer[],
  random: Random
): string | undefined {
  const levelAnswers = answers.filter((answer) => answer.level === level);
  if (countTrailingMisses(levelAnswers) >= MISSES_TO_STOP_LEVEL) {
    return undefined;
  }
  const askedIds = new Set(levelAnswers.map((answer) => answer.wordId));
  const isUnasked = (wordId: string): boolean => !askedIds.has(wordId);
  const [start, end] = getPercentileRange(levelAnswers);
  const idsInRange = wordIds.slice(
    Math.ceil(start * wordIds.length),
    Math.ceil(end * wordIds.length)
  );
  return pickRandom(idsInRange.filter(isUnasked), random) ?? wordIds.find(isUnasked);
}

/**
 * Returns the id of the next word to ask, or undefined when the diagnosis is complete.
 * `levels` is in the order of `listDiagnosisLevels`.
 */
export function selectDiagnosisWordId(
  levels: LevelWordIds[],
  answers: DiagnosisAnswer[],
  random: Random
): string | undefined {
  if (answers.length >= DIAGNOSIS_ITEM_COUNT) {
    return undefined;
  }
  const levelsByPriority = answers.length < LOWER_LEVEL_ITEM_COUNT ? levels : [...levels].reverse();
  for (const level of levelsByPriority) {
    const wordId = drawWordId(level, answers, random);
    if (wordId !== undefined) {
      return wordId;
    }
  }
  return undefined;
}
