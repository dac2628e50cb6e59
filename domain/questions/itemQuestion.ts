import { listKanaInText } from "../beginner/kana";
import { buildKanaQuestion, type KanaQuestionSource } from "../beginner/kanaQuestion";
import type { KanaItem, Word } from "../content";
import type { WordProgress } from "../learner";
import { isKanaItem, type StudyItem } from "../studyItem";
import { buildHomophoneQuestion } from "../themed/homophoneQuestion";
import { OPTION_COUNT, type Question } from "./question";
import { countAttempts, getRotationIndex } from "./rotation";
import { buildScheduledQuestion, type QuestionSource } from "./wordQuestion";

/** Leaves room for synonyms of the target, which cannot be distractors. */
const MIN_READABLE_POOL_SIZE = OPTION_COUNT + 2;

export type ItemQuestionSource = QuestionSource & KanaQuestionSource & { asksHomophones?: boolean };

function listUnstartedKana(text: string, { kanaItems, isStarted }: KanaQuestionSource): KanaItem[] {
  return listKanaInText(text, kanaItems).filter(({ id }) => !isStarted(id));
}

/** Returns starter words only, and among them the readable ones if those are enough. */
function selectStarterPool(target: Word, source: ItemQuestionSource): Word[] {
  const starterWords = source.pool.filter((word) => word.level === "KANA");
  const readableWords = starterWords.filter(
    (word) =>
      word.partsOfSpeech[0] === target.partsOfSpeech[0] &&
      listUnstartedKana(word.kana, source).length === 0
  );
  return readableWords.length >= MIN_READABLE_POOL_SIZE ? readableWords : starterWords;
}

function addKanaHints(question: Question, source: KanaQuestionSource): Question {
  const text = [question.prompt, ...question.options]
    .filter((part) => part.isJapanese)
    .map((part) => part.text)
    .join(" ");
  const kanaHints = listUnstartedKana(text, source).filter(({ id }) => id !== question.wordId);
  return { ...question, kanaHints };
}

/** Builds the next question for a kana item, a starter word or any other word. */
export function buildItemQuestion(
  item: StudyItem,
  progress: WordProgress | undefined,
  source: ItemQuestionSource,
  typedReadingsOn: boolean
): Question {
  if (isKanaItem(item)) {
    const rotationIndex = getRotationIndex(item.id, countAttempts(progress));
    const question = buildKanaQuestion(item, rotationIndex, source);
    // Hints on the distractors of a script pair would identify the answer by elimination.
    return source.drill === "scriptPair" ? question : addKanaHints(question, source);
  }
  if (item.level === "KANA") {
    const starterSource = { ...source, pool: selectStarterPool(item, source) };
    return addKanaHints(buildScheduledQuestion(item, progress, starterSource, false), source);
  }
  return source.asksHomophones
    ? buildHomophoneQuestion(item, source)
    : buildScheduledQuestion(item, progress, source, typedReadingsOn);
}
