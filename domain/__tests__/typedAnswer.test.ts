import { toRomaji } from "wanakana";

import { listAllWords } from "../../dev/node/answerKey";
import { foldKatakana } from "../japaneseText";
import { gradeTypedAnswer } from "../typedAnswer";

test.each([
  ["onna", "おんな"],
  ["onnna", "おんな"],
  ["hon", "ほん"],
  ["honn", "ほん"],
  ["shimbun", "しんぶん"],
  ["sinnbunn", "しんぶん"],
  ["matcha", "まっちゃ"],
  ["mattya", "まっちゃ"],
  ["tsuzuku", "つづく"],
  ["tuduku", "つづく"],
  ["hanaji", "はなぢ"],
  ["hanadi", "はなぢ"],
  ["kin'en", "きんえん"],
  ["kinnenn", "きんえん"],
  ["kin’youbi", "きんようび"],
  ["kinnyoubi", "きんようび"],
  ["konnichiwa", "こんにちは"],
  ["konnnitiha", "こんにちは"],
  ["ko-hi-", "コーヒー"],
  ["こーひー", "コーヒー"],
  ["koohii", "コーヒー"],
  ["ｺｰﾋｰ", "コーヒー"],
  ["pa-ti-", "パーティー"],
  ["pa-thi-", "パーティー"],
  ["nyu-su", "ニュース"],
  ["byōin", "びょういん"],
  ["  GAKKOU ", "がっこう"],
  ["ｇａｋｋｏｕ", "がっこう"],
  ["ほｎ", "ほん"],
  ["ガッコウ", "がっこう"],
  ["か\u3099っこう", "がっこう"],
])("%s is a correct answer for %s", (input, form) => {
  expect(gradeTypedAnswer(input, [form])).toBe("correct");
});

test.each([
  ["kohi", "コーヒー"],
  ["biyouin", "びょういん"],
  ["kinen", "きんえん"],
  ["ona", "おんな"],
  ["kite", "きって"],
  ["つずく", "つづく"],
  ["hawa", "はは"],
  ["学生", "がっこう"],
])("%s is an incorrect answer for %s", (input, form) => {
  expect(gradeTypedAnswer(input, [form])).toBe("incorrect");
});

test.each(["", "  ", "。", "-", "xyz", "gakk", "がｋ", "123", "학교", "a".repeat(101)])(
  "%j is invalid",
  (input) => {
    expect(gradeTypedAnswer(input, ["がっこう"])).toBe("invalid");
  }
);

test.each(["友達", "友だち", "ともだち", "友達。"])(
  "the recognized speech %s is correct",
  (input) => {
    expect(gradeTypedAnswer(input, ["ともだち", "友達", "友だち"])).toBe("correct");
  }
);

test("every hiragana reading of the bank is accepted in Hepburn romaji", () => {
  const readings = listAllWords()
    .map((word) => word.kana)
    .filter((kana) => kana === foldKatakana(kana));
  expect(readings.filter((kana) => gradeTypedAnswer(toRomaji(kana), [kana]) !== "correct")).toEqual(
    []
  );
});
