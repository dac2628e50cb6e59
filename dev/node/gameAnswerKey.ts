// Solves game items from what the screen shows, by looking the prompt up in the word bank.
import { formatMeanings, type Word } from "../../domain/content";
import { getDictationHint } from "../../domain/games/dictation";
import type { GameId } from "../../domain/learner";
import type { Locale } from "../../domain/locale";
import {
  GAP_TEXT,
  joinSegmentText,
  listTargetSegments,
  parseSentence,
  replaceTarget,
} from "../../domain/text/sentence";
import { listAllWords } from "./answerKey";

type GamePrompt = { translation: string | undefined; japanese: string | undefined };

export function listPromptWords({ translation, japanese }: GamePrompt, locale: Locale): Word[] {
  return listAllWords(locale).filter(
    (word) =>
      word.exampleTranslation === translation ||
      (formatMeanings(word) === translation &&
        [word.kanji, word.kana, getDictationHint(word)].includes(japanese ?? null))
  );
}

function listTileTexts(gameId: GameId, word: Word): string[] {
  if (gameId !== "sentenceBuilding") {
    return Array.from(gameId === "kanji" ? (word.kanji ?? "") : word.kana);
  }
  const { start, end } = word.shufflePhraseRange ?? { start: 1, end: 0 };
  return parseSentence(word.exampleJa)
    .map(joinSegmentText)
    .map((text, index) => (index === end - 1 ? text.replace(/[。、？！]+$/, "") : text))
    .slice(start - 1, end);
}

export function findTileSolution(
  gameId: GameId,
  prompt: GamePrompt,
  bankTexts: string[],
  locale: Locale
): string[] {
  const solution = listPromptWords(prompt, locale)
    .map((word) => listTileTexts(gameId, word))
    .find((texts) => texts.length > 0 && texts.every((text) => bankTexts.includes(text)));
  if (!solution) {
    throw new Error(`The tiles [${bankTexts.join(", ")}] cannot answer ${JSON.stringify(prompt)}`);
  }
  return solution;
}

export function findClozeOptionIndex(sentence: string, options: string[]): number {
  const answers = listAllWords()
    .map((word) => parseSentence(word.exampleJa))
    .filter((phrases) => joinSegmentText(replaceTarget(phrases, GAP_TEXT).flat()) === sentence)
    .map((phrases) => joinSegmentText(listTargetSegments(phrases)));
  const index = options.findIndex((option) => answers.includes(option));
  if (index === -1) {
    throw new Error(`No option of [${options.join(", ")}] completes ${sentence}`);
  }
  return index;
}
