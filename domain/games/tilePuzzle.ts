import { shuffleItems, type Random } from "../random";
import type { Phrase } from "../text/sentence";

const SMALL_BANK = { tileCount: 8, columnCount: 4, minDistractorCount: 3 };
const LARGE_BANK = { columnCount: 5, minDistractorCount: 2 };

/** A character, or a phrase with its furigana. */
export type PuzzleTile = { text: string; phrase?: Phrase };

export type TilePuzzle = {
  tiles: PuzzleTile[];
  /** Tile texts in the correct order. */
  solution: string[];
  /** Other valid answers that `tiles` can form. Their lengths can differ from the solution's. */
  alternateSolutions: string[][];
  /** The fixed parts of a sentence on either side of the tiles. */
  context?: { before: Phrase[]; after: Phrase[] };
};

export function getColumnCount({ tiles }: TilePuzzle): number {
  return (tiles.length <= SMALL_BANK.tileCount ? SMALL_BANK : LARGE_BANK).columnCount;
}

/** Returns the number of distractors that fills the last row of the bank. */
function getDistractorCount(solutionLength: number): number {
  if (solutionLength + SMALL_BANK.minDistractorCount <= SMALL_BANK.tileCount) {
    return SMALL_BANK.tileCount - solutionLength;
  }
  const { columnCount, minDistractorCount } = LARGE_BANK;
  const rowCount = Math.ceil((solutionLength + minDistractorCount) / columnCount);
  return rowCount * columnCount - solutionLength;
}

export function getAnswerLengthRange({ solution, alternateSolutions }: TilePuzzle): {
  minLength: number;
  maxLength: number;
} {
  const lengths = [solution, ...alternateSolutions].map((texts) => texts.length);
  return { minLength: Math.min(...lengths), maxLength: Math.max(...lengths) };
}

/** Compares text, so tiles with equal text are interchangeable. */
export function isCorrectArrangement(
  puzzle: TilePuzzle,
  placedTiles: readonly PuzzleTile[]
): boolean {
  const answer = placedTiles.map((tile) => tile.text).join("");
  return [puzzle.solution, ...puzzle.alternateSolutions].some((texts) => texts.join("") === answer);
}

/** Shuffles the tiles, and rotates them by one if they then start with a correct answer. */
export function shufflePuzzle(puzzle: TilePuzzle, random: Random): TilePuzzle {
  const tiles = shuffleItems(puzzle.tiles, random);
  const revealsAnswer = isCorrectArrangement(puzzle, tiles.slice(0, puzzle.solution.length));
  return { ...puzzle, tiles: revealsAnswer ? [...tiles.slice(1), ...tiles.slice(0, 1)] : tiles };
}

type CharacterPuzzleRequest = {
  answer: string;
  validAnswers: string[];
  /** Characters in order of preference. Duplicates and characters of `answer` are skipped. */
  distractors: string[];
  random: Random;
};

export function buildCharacterPuzzle({
  answer,
  validAnswers,
  distractors,
  random,
}: CharacterPuzzleRequest): TilePuzzle {
  const solution = Array.from(answer);
  const texts = [...new Set(distractors)]
    .filter((character) => !solution.includes(character))
    .slice(0, getDistractorCount(solution.length))
    .concat(solution);
  const alternateSolutions = validAnswers
    .filter((validAnswer) => validAnswer !== answer)
    .map((validAnswer) => Array.from(validAnswer))
    .filter((characters) => characters.every((character) => texts.includes(character)));
  return shufflePuzzle(
    { tiles: texts.map((text) => ({ text })), solution, alternateSolutions },
    random
  );
}
