import { foldKatakana } from "./japaneseText";

// Only this block is removed: the marks of kana (が) and of Thai (ข้าว) distinguish words.
const LATIN_COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Folds case, width, katakana, Latin diacritics and white space, for queries and indexed text. */
export function normalizeSearchText(text: string): string {
  const withoutDiacritics = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(LATIN_COMBINING_MARKS, "")
    .normalize("NFC");
  return foldKatakana(withoutDiacritics)
    .replaceAll("đ", "d")
    // NFKD splits the Thai vowel sara am, and NFC does not compose it again.
    .replaceAll("\u0e4d\u0e32", "\u0e33")
    .replace(/\s+/g, " ")
    .trim();
}
