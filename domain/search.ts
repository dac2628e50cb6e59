import { listForms, removeMeaningNotes, type Word } from "./content";
import type { Locale } from "./locale";
import { listParticleReadings } from "./questions/readingEdits";
import { decomposeHangul } from "./text/hangul";
import { foldKatakana, foldTypography } from "./text/japaneseText";
import {
  completeLastSyllable,
  expandLongVowels,
  foldRomajiHomographs,
  isKanaReading,
  listKanaCandidates,
  type SyllableCompletion,
} from "./text/romaji";

/** Encloses each term of a search text. Normalization removes it from every term and query. */
export const TERM_SEPARATOR = "\n";
export const MAX_QUERY_LENGTH = 60;

/** Results are listed in this order. */
export const MatchRank = { exact: 0, prefix: 1, completion: 2, substring: 3 } as const;

export type SearchQuery = {
  /** The normalized input, then its readings as romaji. */
  terms: string[];
  /** Set when the input ends inside a romaji syllable. */
  completion: SyllableCompletion | null;
};

// Only this block is removed: the marks of kana (が) and of Thai (ข้าว) distinguish words.
const LATIN_COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Composes sara am, which NFKD splits, with its tone mark typed in any order, and two เ as แ. */
function foldThaiKeystrokes(text: string): string {
  return text
    .replace(/\u0e4d([\u0e48-\u0e4b]?)\u0e32([\u0e48-\u0e4b]?)/g, "$1$2\u0e33")
    .replaceAll("\u0e40\u0e40", "\u0e41");
}

/** Folds case, width, katakana, Latin diacritics and white space, for queries and indexed text. */
export function normalizeSearchText(text: string): string {
  const withoutDiacritics = foldTypography(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(LATIN_COMBINING_MARKS, "")
    .replace(/[đð]/g, "d")
    .normalize("NFC");
  return foldThaiKeystrokes(foldKatakana(withoutDiacritics)).replace(/\s+/g, " ").trim();
}

function createSearchTerm(text: string): string {
  return decomposeHangul(normalizeSearchText(text));
}

/** Reduces "to eat (honorific)" to "eat", so that the bare word is an exact match. */
function getCoreMeaning(meaning: string, locale: Locale): string {
  const withoutNotes = removeMeaningNotes(meaning);
  return locale === "en" ? withoutNotes.replace(/^to /, "") : withoutNotes;
}

/** Returns the text in which a query looks for `word`, whose meanings are in `locale`. */
export function createSearchText(word: Word, locale: Locale): string {
  const terms = [
    ...listForms(word),
    // The form that Hepburn romaji gives: "koohii", "tsuzuku", "konnichiwa".
    foldRomajiHomographs(expandLongVowels(foldKatakana(word.kana))),
    ...listParticleReadings(word).map(foldRomajiHomographs),
    ...word.meanings,
    ...word.meanings.map((meaning) => getCoreMeaning(meaning, locale)),
  ];
  const searchTerms = new Set(Array.from(new Set(terms), createSearchTerm));
  return ["", ...searchTerms, ""].join(TERM_SEPARATOR);
}

/** Returns null for blank `input`. */
export function parseSearchQuery(input: string): SearchQuery | null {
  const text = input.slice(0, MAX_QUERY_LENGTH);
  const term = createSearchTerm(text);
  if (term === "") {
    return null;
  }
  return {
    terms: [...new Set([term, ...listKanaCandidates(text).filter(isKanaReading)])],
    completion: completeLastSyllable(text),
  };
}

/** Returns the matching ids among `wordIds` by MatchRank, and in their given order within a rank. */
export function orderMatches(
  wordIds: readonly string[],
  rankByWordId: ReadonlyMap<string, number>
): string[] {
  const wordIdsByRank = Object.values(MatchRank).map((): string[] => []);
  for (const wordId of wordIds) {
    const rank = rankByWordId.get(wordId);
    if (rank !== undefined) {
      wordIdsByRank[rank]?.push(wordId);
    }
  }
  return wordIdsByRank.flat();
}
