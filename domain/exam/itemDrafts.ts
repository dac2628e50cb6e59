import type { ExamItem, Word } from "../content";
import { createPhoneticDistractors } from "../questions/phoneticDistractors";
import type { QuestionSource } from "../questions/wordQuestion";
import { listKanji } from "../text/japaneseText";
import {
  GAP_TEXT,
  joinSegmentReadings,
  joinSegmentText,
  listTargetSegments,
  parseSentence,
} from "../text/sentence";
import { createSpellingDistractors, type SpellingSource } from "./spellingDistractors";
import { isElementaryLevel, type ItemDraft } from "./testItem";

const TARGET_PATTERN = /\{(.*)\}/;
const OKURIGANA_PATTERN = /[ぁ-ゖ]*$/;

/** A word as its example sentence inflects it. */
type InflectedTarget = {
  spelling: string;
  reading: string;
  /** Gives a dictionary-form spelling or reading the ending that the sentence uses. */
  inflectForm: (form: string) => string;
};

function setTargetText(markup: string, text: string): string {
  return markup.replace(TARGET_PATTERN, `{${text}}`);
}

/**
 * Returns undefined when the target has no kanji, when its stem changes (来る), or when the rest of
 * the sentence shows one of its kanji, whose furigana would reveal the answer.
 */
function findKanjiTarget({ kanji, kana, exampleJa }: Word): InflectedTarget | undefined {
  const context = exampleJa.replace(TARGET_PATTERN, "");
  if (!kanji || listKanji(kanji).some((character) => context.includes(character))) {
    return undefined;
  }
  const segments = listTargetSegments(parseSentence(exampleJa));
  const spelling = joinSegmentText(segments);
  const reading = joinSegmentReadings(segments);
  const stemLength = kanji.replace(OKURIGANA_PATTERN, "").length;
  const okuriganaLength = kanji.length - stemLength;
  const inflectForm = (form: string): string =>
    form.slice(0, form.length - okuriganaLength) + spelling.slice(stemLength);
  return inflectForm(kanji) === spelling && inflectForm(kana) === reading
    ? { spelling, reading, inflectForm }
    : undefined;
}

export function draftReadingItem(
  word: Word,
  { kanjiByCharacter, random }: QuestionSource
): ItemDraft | undefined {
  const target = findKanjiTarget(word);
  const readings = target && createPhoneticDistractors(word, kanjiByCharacter, random);
  if (!target || !readings) {
    return undefined;
  }
  return {
    type: "kanji_reading",
    wordId: word.id,
    prompt: setTargetText(word.exampleJa, target.spelling),
    answer: target.reading,
    distractors: readings.map(target.inflectForm),
  };
}

export function draftOrthographyItem(word: Word, source: SpellingSource): ItemDraft | undefined {
  const target = findKanjiTarget(word);
  const spellings = target && createSpellingDistractors(word, source);
  if (!target || !spellings) {
    return undefined;
  }
  return {
    type: "orthography",
    wordId: word.id,
    prompt: setTargetText(word.exampleJa, target.reading),
    answer: target.spelling,
    distractors: spellings.map(target.inflectForm),
  };
}

export function draftContextItem({ id, exampleJa, clozeDistractors }: Word): ItemDraft | undefined {
  const answer = TARGET_PATTERN.exec(exampleJa)?.[1];
  const prompt = setTargetText(exampleJa, GAP_TEXT);
  return answer && !prompt.includes(answer)
    ? { type: "context", wordId: id, prompt, answer, distractors: clozeDistractors }
    : undefined;
}

/** Puts a paraphrase, usage or word formation item in the form that its level's paper uses. */
export function draftExamItem({
  level,
  type,
  wordId,
  prompt,
  answer,
  distractors,
}: ExamItem): ItemDraft {
  if (type === "paraphrase" && isElementaryLevel(level)) {
    const buildSentence = (option: string): string => prompt.replace(TARGET_PATTERN, option);
    return {
      type,
      wordId,
      prompt: `{${prompt.replace(/[{}]/g, "")}}`,
      answer: buildSentence(answer),
      distractors: distractors.map(buildSentence),
    };
  }
  return {
    type,
    wordId,
    prompt: type === "word_formation" ? setTargetText(prompt, GAP_TEXT) : prompt,
    answer,
    distractors,
  };
}
