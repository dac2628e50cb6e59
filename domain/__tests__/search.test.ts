import { completeLastSyllable } from "../romaji";
import { MAX_QUERY_LENGTH, normalizeSearchText, parseSearchQuery } from "../search";

test.each([
  ["folds half-width katakana", "ｺｰﾋｰ", "こーひー"],
  ["joins a half-width voicing mark to its kana", "ｶﾞｯｺｳ", "がっこう"],
  ["keeps the voicing marks of kana", "がっこう ぱん", "がっこう ぱん"],
  ["folds case, width and white space", "　Ｔｏ \n EAT ", "to eat"],
  ["removes Vietnamese diacritics", "Trường Đại học", "truong dai hoc"],
  ["keeps Thai tone marks and sara am", "ข้าว น้ำ", "ข้าว น้ำ"],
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
