import type { Word } from "../content";
import { DISTRACTOR_COUNT, type Question } from "../questions/question";
import { listDistinctHomophones, selectDistractors } from "../questions/wordDistractors";
import { createWordOptions, getSpellingText, type QuestionSource } from "../questions/wordQuestion";
import { shuffleItems } from "../random";
import {
  joinSegmentReadings,
  listTargetSegments,
  parseSentence,
  replaceTarget,
} from "../text/sentence";

/**
 * Asks for the spelling of `word`, which its sentence gives in kana. The translation is part of the
 * prompt, because some sentences fit two homophones (犬を飼う, 犬を買う). Words with other readings fill
 * the options that homophones leave.
 */
export function buildHomophoneQuestion(word: Word, { pool, random }: QuestionSource): Question {
  const kanjiWords = pool.filter(({ kanji }) => kanji !== null);
  const distractors = [
    ...shuffleItems(listDistinctHomophones(word, kanjiWords), random),
    ...selectDistractors({ target: word, pool: kanjiWords, count: DISTRACTOR_COUNT, random }),
  ].slice(0, DISTRACTOR_COUNT);
  const phrases = parseSentence(word.exampleJa);
  const targetReading = joinSegmentReadings(listTargetSegments(phrases));
  return {
    wordId: word.id,
    type: "homophone",
    mode: "meaning",
    prompt: { text: word.exampleTranslation, isJapanese: false },
    sentence: replaceTarget(phrases, targetReading),
    options: createWordOptions(word, distractors, getSpellingText, random),
  };
}
