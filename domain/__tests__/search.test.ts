import { listAllWords } from "../../dev/node/answerKey";
import { romanizeKana } from "../beginner/romanization";
import { listForms, type Word } from "../content";
import { LOCALES, type Locale } from "../locale";
import {
  createSearchText,
  MAX_QUERY_LENGTH,
  normalizeSearchText,
  parseSearchQuery,
} from "../search";
import { completeLastSyllable } from "../text/romaji";

function listUnmatchedInputs(locale: Locale, listInputs: (word: Word) => string[]) {
  return listAllWords(locale).flatMap((word) => {
    const searchText = createSearchText(word, locale);
    return listInputs(word).filter(
      (input) => !parseSearchQuery(input)!.terms.some((term) => searchText.includes(term))
    );
  });
}

test.each([
  ["folds half-width katakana", "ｺｰﾋｰ", "こーひー"],
  ["joins a half-width voicing mark to its kana", "ｶﾞｯｺｳ", "がっこう"],
  ["keeps the voicing marks of kana", "がっこう ぱん", "がっこう ぱん"],
  ["folds case, width and white space", "　Ｔｏ \n EAT ", "to eat"],
  ["removes Vietnamese diacritics", "Trường Đại học", "truong dai hoc"],
  ["keeps Thai tone marks and sara am", "ข้าว น้ำ", "ข้าว น้ำ"],
  ["joins a spacing voicing mark to its kana", "か゛っこう", "がっこう"],
  ["folds a typographic apostrophe", "o’clock", "o'clock"],
  ["removes a zero-width space", "โรง\u200bเรียน", "โรงเรียน"],
  ["composes sara am around a tone mark", "น\u0e4d\u0e49\u0e32", "น้ำ"],
  ["moves a tone mark before sara am", "น\u0e33\u0e49", "น้ำ"],
  ["reads a doubled sara e as sara ae", "\u0e40\u0e40มว", "แมว"],
  ["keeps Hangul syllables", "학교", "학교"],
])("normalization %s", (_, text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test("blank input is no query", () => {
  expect(parseSearchQuery(" 　\n")).toBeNull();
});

test("input past the length limit is truncated", () => {
  expect(parseSearchQuery("学".repeat(1_000_000))!.terms).toEqual(["学".repeat(MAX_QUERY_LENGTH)]);
});

test.each([
  ["gak", "が", "かきくけこっ"],
  ["がｋ", "が", "かきくけこっ"],
  ["gakk", "がっ", "かきくけこ"],
  ["hon", "ほ", "なにぬねのん"],
  ["matc", "まっ", "ち"],
])("%s continues from %s with one of %s", (text, stem, nextKana) => {
  expect(completeLastSyllable(text)).toEqual({ stem, nextKana: nextKana.split("") });
});

test.each(["gakkou", "school", "学k", "*k"])("%s has no syllable to complete", (text) => {
  expect(completeLastSyllable(text)).toBeNull();
});

test.each(LOCALES)("every word matches its %s meanings, decomposed and in capitals", (locale) => {
  const listInputs = (word: Word) =>
    word.meanings.map((text) => text.normalize("NFD").toUpperCase());
  expect(listUnmatchedInputs(locale, listInputs)).toEqual([]);
});

test("every word matches its spellings, its readings and its Hepburn romaji", () => {
  expect(
    listUnmatchedInputs("en", (word) => [...listForms(word), romanizeKana(word.kana)])
  ).toEqual([]);
});
