import { formatMeanings, getSpelling, listReadings, type Word } from "../content";
import type { WordProgress } from "../learner";
import { shuffleItems, type Random } from "../random";
import { createPhoneticDistractors } from "./phoneticDistractors";
import {
  DISTRACTOR_COUNT,
  type Question,
  type QuestionOption,
  type QuestionText,
} from "./question";
import { listParticleReadings, type KanjiByCharacter } from "./readingEdits";
import { countAttempts, getRotationIndex } from "./rotation";
import { selectDistractors } from "./wordDistractors";

export const QUESTION_MODES = ["meaning", "reading", "listening"] as const;
export type QuestionMode = (typeof QUESTION_MODES)[number];

const MIN_TYPED_READING_STAGE = 4;

export type QuestionSource = {
  /** The words from which distractors are drawn. */
  pool: readonly Word[];
  kanjiByCharacter: KanjiByCharacter;
  random: Random;
};

export function getSpellingText(word: Word): QuestionText {
  return { text: getSpelling(word), isJapanese: true };
}

function getMeaningText(word: Word): QuestionText {
  return { text: formatMeanings(word), isJapanese: false };
}

export function createWordOptions(
  target: Word,
  distractors: Word[],
  getText: (word: Word) => QuestionText,
  random: Random
): QuestionOption[] {
  return shuffleItems([target, ...distractors], random).map((option) => ({
    ...getText(option),
    isCorrect: option === target,
    source: { spelling: getSpelling(option), meaning: formatMeanings(option) },
  }));
}

/** Builds a four-option question. A word without kanji gets meaning-to-word in reading mode. */
export function buildWordQuestion(
  word: Word,
  mode: QuestionMode,
  source: QuestionSource,
  attemptIndex = 0
): Question {
  const { pool, kanjiByCharacter, random } = source;
  const wordId = word.id;

  function buildWordOptions(getText: (word: Word) => QuestionText): QuestionOption[] {
    const distractors = selectDistractors({
      target: word,
      pool,
      count: DISTRACTOR_COUNT,
      attemptIndex,
      random,
    });
    return createWordOptions(word, distractors, getText, random);
  }

  if (mode === "meaning") {
    return {
      wordId,
      type: "meaning",
      mode,
      prompt: getSpellingText(word),
      options: buildWordOptions(getMeaningText),
    };
  }
  if (mode === "listening") {
    return {
      wordId,
      type: "listening",
      mode,
      prompt: { text: word.kana, isJapanese: true },
      pronunciation: { kana: word.kana, audioUrl: word.audioUrl },
      options: buildWordOptions(getMeaningText),
    };
  }
  const wrongReadings = createPhoneticDistractors(word, kanjiByCharacter, random);
  if (!wrongReadings) {
    return {
      wordId,
      type: "meaningToWord",
      mode: "meaning",
      prompt: getMeaningText(word),
      options: buildWordOptions(getSpellingText),
    };
  }
  const options = shuffleItems([word.kana, ...wrongReadings], random).map((text) => ({
    text,
    isJapanese: true,
    isCorrect: text === word.kana,
  }));
  return { wordId, type: "reading", mode, prompt: getSpellingText(word), options };
}

export function selectQuestionMode(wordId: string, attemptCount: number): QuestionMode {
  return (
    QUESTION_MODES[getRotationIndex(wordId, attemptCount) % QUESTION_MODES.length] ?? "meaning"
  );
}

/** Builds the word's next question. The mode rotates with every answer that is counted. */
export function buildScheduledQuestion(
  word: Word,
  progress: WordProgress | undefined,
  source: QuestionSource,
  typedReadingsOn: boolean
): Question {
  const attemptIndex = countAttempts(progress);
  const mode = selectQuestionMode(word.id, attemptIndex);
  const question = buildWordQuestion(word, mode, source, attemptIndex);
  if (
    question.type === "reading" &&
    typedReadingsOn &&
    (progress?.stage ?? 0) >= MIN_TYPED_READING_STAGE
  ) {
    // The prompt is the spelling alone, so a homograph's reading is a correct answer too.
    const acceptedForms = [
      ...listReadings(word),
      ...listParticleReadings(word),
      ...word.homographReadings,
    ];
    return { ...question, type: "typedReading", options: [], acceptedForms };
  }
  return question;
}
