import type { Word } from "../content";
import { shuffleItems, type Random } from "../random";
import { joinSegmentText, listTargetSegments, parseSentence, type Phrase } from "../text/sentence";
import { shufflePuzzle, type TilePuzzle } from "./tilePuzzle";

const TRAILING_PUNCTUATION_PATTERN = /[。、？！]+$/;

export type ClozeOption = { phrase: Phrase; isCorrect: boolean };

/** A highlighted target would identify the correct option. */
function clearTarget(phrase: Phrase): Phrase {
  return phrase.map((segment) => ({ ...segment, isTarget: false }));
}

export function buildClozeOptions(word: Word, random: Random): ClozeOption[] {
  const target = clearTarget(listTargetSegments(parseSentence(word.exampleJa)));
  const distractors = word.clozeDistractors.map((markup) => parseSentence(markup).flat());
  return shuffleItems([target, ...distractors], random).map((phrase) => ({
    phrase,
    isCorrect: phrase === target,
  }));
}

/** The phrases of `shufflePhraseRange` as tiles, within the rest of the example sentence. */
export function buildSentencePuzzle(word: Word, random: Random): TilePuzzle {
  if (!word.shufflePhraseRange) {
    throw new Error(`Word ${word.id} has no shufflePhraseRange`);
  }
  const { start, end } = word.shufflePhraseRange;
  // Trailing punctuation would identify the last tile, so it becomes a fixed phrase of its own.
  const markup = word.exampleJa
    .split(" ")
    .map((phrase, index) =>
      index === end - 1 ? phrase.replace(TRAILING_PUNCTUATION_PATTERN, " $&") : phrase
    )
    .join(" ");
  const phrases = parseSentence(markup).map(clearTarget);
  const tiles = phrases
    .slice(start - 1, end)
    .map((phrase) => ({ text: joinSegmentText(phrase), phrase }));
  return shufflePuzzle(
    {
      tiles,
      solution: tiles.map((tile) => tile.text),
      alternateSolutions: [],
      context: { before: phrases.slice(0, start - 1), after: phrases.slice(end) },
    },
    random
  );
}
