import type { Kanji } from "../../content";
import { findNativeReadings, formatKunReadings } from "../kanjiReadings";

const KANJI: Kanji = {
  character: "学",
  level: "N5",
  meaning: "study",
  onReadings: ["ガク"],
  kunReadings: ["まな.ぶ"],
  koreanReadings: ["학"],
  vietnameseReadings: ["Học"],
  pinyinReadings: ["xué"],
  strokeCount: 8,
};

test.each([
  ["ko", ["학"]],
  ["vi", ["Học"]],
  ["zh-Hans", ["xué"]],
  ["zh-Hant", ["xué"]],
  ["th", undefined],
] as const)("the native readings for %s are %j", (locale, expected) => {
  expect(findNativeReadings(KANJI, locale)?.readings).toEqual(expected);
});

test("a kanji without a reading in the interface language has no native readings", () => {
  expect(findNativeReadings({ ...KANJI, koreanReadings: [] }, "ko")).toBeUndefined();
});

test("kun readings show okurigana in parentheses and list an affix form once", () => {
  expect(formatKunReadings(["い.きる", "なま", "なま-"])).toEqual(["い(きる)", "なま"]);
});
