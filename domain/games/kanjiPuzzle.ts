import { getSpelling, listSpellings, type Word } from "../content";
import { listSameReadingKanji, type KanjiReadingIndex } from "../questions/kanjiDistractors";
import type { QuestionSource } from "../questions/wordQuestion";
import { shuffleItems } from "../random";
import { listKanji } from "../text/japaneseText";
import { listFullKunReadings } from "../text/kanjiReadings";
import { buildCharacterPuzzle, type TilePuzzle } from "./tilePuzzle";

/**
 * Returns a check for kanji that may form an unlisted spelling of `word`, as 河 does for 川. A kanji
 * with the word's whole kun reading is safe only in a homophone that has another meaning.
 */
function createVariantPredicate(
  word: Word,
  { pool, kanjiByCharacter }: QuestionSource
): (character: string) => boolean {
  const homophones = pool.filter((other) => other.kana === word.kana);
  return (character) => {
    if ([...word.alternateSpellings, ...word.synonyms].some((form) => form.includes(character))) {
      return true;
    }
    const homophone = homophones.find((other) => getSpelling(other).includes(character));
    if (homophone) {
      return (
        homophone.synonyms.includes(getSpelling(word)) ||
        homophone.meanings.some((meaning) => word.meanings.includes(meaning))
      );
    }
    return listFullKunReadings(kanjiByCharacter.get(character)).includes(word.kana);
  };
}

/**
 * The characters of the word's spelling, among kanji with the same readings. Kanji from the pool
 * fill the bank when those are too few.
 */
export function buildKanjiPuzzle(
  word: Word,
  source: QuestionSource,
  readingIndex: KanjiReadingIndex
): TilePuzzle {
  const { pool, random } = source;
  const answer = getSpelling(word);
  // Sorting by rank interleaves the lists, so every kanji of the word gets distractors.
  const sameReadingKanji = listKanji(answer)
    .flatMap((character) =>
      listSameReadingKanji(character, word, readingIndex).map((candidate, rank) => ({
        candidate,
        rank,
      }))
    )
    .sort((first, second) => first.rank - second.rank)
    .map(({ candidate }) => candidate);
  const poolKanji = shuffleItems(listKanji(pool.map(getSpelling).join("")), random);
  const isPossibleVariant = createVariantPredicate(word, source);
  return buildCharacterPuzzle({
    answer,
    validAnswers: listSpellings(word),
    distractors: [...sameReadingKanji, ...poolKanji].filter(
      (character) => !isPossibleVariant(character)
    ),
    random,
  });
}
