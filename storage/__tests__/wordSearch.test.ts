import { assert, asyncProperty, string } from "fast-check";

import { createWord } from "../../__tests__/support/fixtures";
import { openSqlJsDatabase } from "../../dev/node/sqlJsDatabase";
import { orderMatches, parseSearchQuery } from "../../domain/search";
import { resetContentCache } from "../content/schema";
import { installStagedWords, stageWords } from "../content/wordInstallation";
import { findWordIdsWithKanji, searchWords } from "../content/wordSearch";

// Partial matches precede exact ones here, so that only ranking can put an exact match first.
const WORDS = [
  ["天気", "てんき", "weather"],
  ["食堂", "しょくどう", "eatery"],
  ["動物", "どうぶつ", "animal"],
  ["小学校", "しょうがっこう", "elementary school"],
  ["学校", "がっこう", "school", "trường học", "학교"],
  ["我慢", "がまん", "endurance"],
  ["食べる", "たべる", "to eat"],
  ["召し上がる", "めしあがる", "to eat (honorific)"],
  ["どう", "どう", "how"],
  ["コーヒー", "コーヒー", "coffee"],
  ["ご飯", "ごはん", "ข้าว"],
  ["白", "しろ", "ขาว"],
  ["りんご", "りんご", "사과"],
  ["新聞", "しんぶん", "newspaper"],
  ["続く", "つづく", "to continue"],
  ["こんにちは", "こんにちは", "hello"],
  ["割", "わり", "10%"],
  ["時", "じ", "o'clock"],
].map(([spelling, kana, ...meanings]) =>
  createWord({ id: spelling!, kanji: spelling === kana ? null : spelling, kana: kana!, meanings })
);

let database;

beforeAll(async () => {
  const pack = { id: "words:N5", locale: "en", version: 1 } as const;
  database = await openSqlJsDatabase();
  await resetContentCache(database);
  await stageWords(database, pack, WORDS);
  await installStagedWords(database, pack, null);
});

async function findSpellings(input) {
  const wordIds = WORDS.map((word) => word.id);
  return orderMatches(wordIds, await searchWords(database, parseSearchQuery(input)!));
}

test.each([
  ["ｺｰﾋｰ", "コーヒー"],
  ["ko-hi-", "コーヒー"],
  ["kōhī", "コーヒー"],
  ["学校", "学校"],
  ["gakkou", "学校"],
  ["SCHOOL ", "学校"],
  ["truong hoc", "学校"],
  ["trường học", "学校"],
  ["shimbun", "新聞"],
  ["tsuzuku", "続く"],
  ["konnichiwa", "こんにちは"],
])("%s finds %s first", async (input, expected) => {
  expect((await findSpellings(input))[0]).toBe(expected);
});

test("an exact match ranks above a prefix, and a prefix above a substring", async () => {
  expect(await findSpellings("どう")).toEqual(["どう", "動物", "食堂"]);
});

test('a meaning matches exactly without its "to" and its note', async () => {
  expect(await findSpellings("eat")).toEqual(["食べる", "召し上がる", "食堂", "天気"]);
});

test("Thai words that differ by a tone mark do not match each other", async () => {
  expect(await findSpellings("ข้าว")).toEqual(["ご飯"]);
  expect(await findSpellings("ขาว")).toEqual(["白"]);
});

test.each([
  ["romaji", "学校", ["g", "ga", "gak", "gakk", "gakko"]],
  ["romaji with a digraph", "新聞", ["s", "sh", "shi", "shin", "shinb", "shinbu"]],
  ["a Japanese IME", "学校", ["ｇ", "が", "がｋ", "がっｋ", "がっこ", "がっこう"]],
  ["a Korean IME", "りんご", ["ㅅ", "사", "삭", "사고", "사과"]],
])("every keystroke of %s finds %s", async (_, expected, inputs) => {
  for (const input of inputs) {
    expect([input, await findSpellings(input)]).toEqual([
      input,
      expect.arrayContaining([expected]),
    ]);
  }
});

test("a partly typed syllable excludes readings that continue with another consonant", async () => {
  expect(await findSpellings("gak")).toEqual(["学校"]);
});

test.each([
  ["%", ["割"]],
  ["'", ["時"]],
  ["_", []],
  ["|", []],
  ['"', []],
  ["*", []],
  ["[が]k", []],
  ["がっこう\nschool", []],
])("%j is matched as plain text", async (input, expected) => {
  expect(await findSpellings(input)).toEqual(expected);
});

test("arbitrary input never makes the query fail", async () => {
  await assert(
    asyncProperty(string({ unit: "binary" }), string(), async (text, asciiText) => {
      expect(await findSpellings(`${asciiText}k${text}`)).toBeInstanceOf(Array);
    }),
    { seed: 1 }
  );
});

test("the words of a kanji are those with it in their spelling", async () => {
  expect(await findWordIdsWithKanji(database, "食")).toEqual(new Set(["食堂", "食べる"]));
});
