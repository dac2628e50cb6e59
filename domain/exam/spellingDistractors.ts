import { getSpelling, listSpellings, type Kanji, type Word } from "../content";
import { listSameReadingKanji, type KanjiReadingIndex } from "../questions/kanjiDistractors";
import { DISTRACTOR_COUNT } from "../questions/question";
import type { QuestionSource } from "../questions/wordQuestion";
import { pickRandom, shuffleItems } from "../random";
import { foldKatakana, listKanji } from "../text/japaneseText";
import { listFullKunReadings } from "../text/kanjiReadings";

/** A compound's replacement kanji is one of this many best matches. */
const SHORTLIST_LENGTH = 3;

export type SpellingSource = QuestionSource & {
  readingIndex: KanjiReadingIndex;
  /** The spellings and readings of every cached word, at any level. */
  wordForms: ReadonlySet<string>;
};

function listKunPrefixes(kanji: Kanji | undefined): string[] {
  return listFullKunReadings(kanji).map((reading) => reading.slice(0, 2));
}

/**
 * Removes the `candidates` that may spell `word` in place of `character`. Kanji whose kun readings
 * start alike, such as 川 and 河 or 替 and 換, are often interchangeable.
 */
function removeVariants(
  candidates: string[],
  character: string,
  word: Word,
  { kanjiByCharacter }: SpellingSource
): string[] {
  const relatedForms = [...listSpellings(word), ...word.synonyms].join("");
  const kunPrefixes = listKunPrefixes(kanjiByCharacter.get(character));
  return candidates.filter(
    (candidate) =>
      !relatedForms.includes(candidate) &&
      !listKunPrefixes(kanjiByCharacter.get(candidate)).some((prefix) =>
        kunPrefixes.includes(prefix)
      )
  );
}

/** A kanji that matches only by a rare reading or a verb stem is an implausible misspelling. */
function containsMainOnReading(kana: string, kanji: Kanji | undefined): boolean {
  const reading = kanji?.onReadings[0];
  return reading !== undefined && kana.includes(foldKatakana(reading));
}

/** Replaces either or both kanji with one of the same reading, which gives a 2 × 2 grid. */
function listCompoundMisspellings(word: Word, source: SpellingSource): string[] {
  const spelling = getSpelling(word);
  const [first, second] = listKanji(spelling).map((character) => {
    const candidates = listSameReadingKanji(character, word, source.readingIndex).filter(
      (candidate) => containsMainOnReading(word.kana, source.kanjiByCharacter.get(candidate))
    );
    const shortlist = removeVariants(candidates, character, word, source).slice(
      0,
      SHORTLIST_LENGTH
    );
    return pickRandom(shortlist, source.random);
  });
  if (!first || !second) {
    return [];
  }
  // A real homophone might fit the sentence too.
  return [first + spelling.charAt(1), spelling.charAt(0) + second, first + second].filter(
    (misspelling) => !source.wordForms.has(misspelling)
  );
}

/**
 * Replaces the word's only kanji with those of other words of its part of speech. They have another
 * reading and the most similar stroke counts.
 */
function listSingleKanjiMisspellings(
  word: Word,
  character: string,
  source: SpellingSource
): string[] {
  const { pool, kanjiByCharacter, readingIndex, random } = source;
  const sameReadingKanji = listSameReadingKanji(character, word, readingIndex);
  const candidates = pool
    .filter((other) => other.partsOfSpeech[0] === word.partsOfSpeech[0] && other.kana !== word.kana)
    .map((other) => listKanji(getSpelling(other)))
    .flatMap((characters) => (characters.length === 1 ? characters : []))
    .filter((candidate) => !sameReadingKanji.includes(candidate));
  const countStrokes = (kanji: string): number => kanjiByCharacter.get(kanji)?.strokeCount ?? 0;
  const getDistance = (kanji: string): number =>
    Math.abs(countStrokes(kanji) - countStrokes(character));
  return shuffleItems(removeVariants([...new Set(candidates)], character, word, source), random)
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, DISTRACTOR_COUNT)
    .map((replacement) => getSpelling(word).replaceAll(character, replacement));
}

/**
 * Returns three wrong spellings of a word with one kanji or of a two-kanji compound. Returns
 * undefined for any other word, and when fewer than three spellings are safe.
 */
export function createSpellingDistractors(
  word: Word,
  source: SpellingSource
): string[] | undefined {
  const spelling = getSpelling(word);
  const [firstKanji, secondKanji] = listKanji(spelling);
  if (!firstKanji || (secondKanji && spelling.length > 2)) {
    return undefined;
  }
  const misspellings = secondKanji
    ? listCompoundMisspellings(word, source)
    : listSingleKanjiMisspellings(word, firstKanji, source);
  return misspellings.length === DISTRACTOR_COUNT ? misspellings : undefined;
}
