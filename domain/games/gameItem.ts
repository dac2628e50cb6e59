import type { Word } from "../content";
import type { GameId } from "../learner";
import { createKanjiReadingIndex } from "../questions/kanjiDistractors";
import type { Question } from "../questions/question";
import type { QuestionSource } from "../questions/wordQuestion";
import { joinSegmentText } from "../text/sentence";
import { listDictationForms } from "./dictation";
import { buildKanjiPuzzle } from "./kanjiPuzzle";
import { buildThrowQuestion } from "./rockPaperScissors";
import { buildClozeOptions, buildSentencePuzzle, type ClozeOption } from "./sentenceItems";
import { buildSpellingPuzzle } from "./spellingPuzzle";
import type { TilePuzzle } from "./tilePuzzle";

type ItemContent =
  | { type: "tiles"; puzzle: TilePuzzle }
  | { type: "throw"; question: Question }
  | { type: "cloze"; options: ClozeOption[] }
  | { type: "dictation"; acceptedForms: string[] };

export type GameItem = ItemContent & { word: Word };

/**
 * Builds one item for each of `words`, which must meet the game's WORD_REQUIREMENTS entry. The kanji
 * game draws its distractors from `source.kanjiByCharacter`.
 */
export function buildGameItems(gameId: GameId, words: Word[], source: QuestionSource): GameItem[] {
  const { pool, kanjiByCharacter, random } = source;
  const readingIndex = createKanjiReadingIndex([...kanjiByCharacter.values()]);
  const builders: Record<GameId, (word: Word) => ItemContent> = {
    spelling: (word) => ({ type: "tiles", puzzle: buildSpellingPuzzle(word, source) }),
    rockPaperScissors: (word) => ({ type: "throw", question: buildThrowQuestion(word, source) }),
    cloze: (word) => ({ type: "cloze", options: buildClozeOptions(word, random) }),
    dictation: (word) => ({ type: "dictation", acceptedForms: listDictationForms(word, pool) }),
    sentenceBuilding: (word) => ({ type: "tiles", puzzle: buildSentencePuzzle(word, random) }),
    kanji: (word) => ({ type: "tiles", puzzle: buildKanjiPuzzle(word, source, readingIndex) }),
  };
  return words.map((word) => ({ ...builders[gameId](word), word }));
}

export function formatSolution(item: GameItem): string {
  switch (item.type) {
    case "tiles":
      return item.puzzle.solution.join("");
    case "throw":
      return item.question.options.find((option) => option.isCorrect)?.text ?? "";
    case "cloze":
      return joinSegmentText(item.options.find((option) => option.isCorrect)?.phrase ?? []);
    case "dictation":
      return item.word.kana;
  }
}
