/** A regular expression class for kanji, with the repetition mark 々. Needs the `u` flag. */
export const KANJI_CLASS = "[\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{2ffff}々〆]";

const KANJI_PATTERN = new RegExp(KANJI_CLASS, "gu");
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Returns the distinct kanji of `text` in order of appearance, without repetition marks. */
export function listKanji(text: string): string[] {
  return [...new Set(text.match(KANJI_PATTERN))].filter((character) => character !== "々");
}

/** Converts katakana to hiragana and leaves everything else, including ー and romaji, as it is. */
export function foldKatakana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET)
  );
}

/**
 * Folds what keyboards and pasted text add and Unicode normalization keeps: zero-width characters,
 * typographic apostrophes and spacing voicing marks. Call it before normalizing.
 */
export function foldTypography(text: string): string {
  return text
    .replace(/[\u00ad\u200b-\u200f\u2060]/g, "")
    .replace(/[’‘ʼ`´]/g, "'")
    .replaceAll("゛", "\u3099")
    .replaceAll("゜", "\u309a");
}
