import { toKatakana, toRomaji } from "wanakana";

import { listAllWords } from "../../dev/node/answerKey";
import { romanizeKana } from "../beginner/romanization";
import { listReadings } from "../content";
import { foldKatakana } from "../text/japaneseText";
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
  ["towaie", "とはいえ"],
  ["hiitewa", "ひいては"],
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
  ["か゛っこう", "がっこう"],
  ["gakkou\u200b", "がっこう"],
  ["“gakkou”", "がっこう"],
  ["kin-en", "きんえん"],
  ["kin´en", "きんえん"],
  ["sen en", "せんえん"],
  ["oxnna", "おんな"],
  ["maxtutya", "まっちゃ"],
  ["zyugyô", "じゅぎょう"],
  ["ōsōji", "おおそうじ"],
  ["annaininn", "あんないにん"],
  ["ki o tsukeru", "きをつける"],
  ["kiwotukeru", "きをつける"],
  ["purodyūsu", "プロデュース"],
  ["tatū", "タトゥー"],
  ["wōkingu", "ウォーキング"],
  ["コ―ヒ―", "コーヒー"],
  ["vaiorin", "バイオリン"],
  ["baiorin", "ヴァイオリン"],
  ["ヴァイオリン", "バイオリン"],
  ["T シャツ", "Tシャツ"],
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
  ["honya", "ほんや"],
  ["fuan", "ファン"],
  ["pa-chi-", "パーティー"],
  ["midu", "みず"],
  ["wonna", "おんな"],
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

test("an answer with 100 ambiguous spellings is graded", () => {
  expect(gradeTypedAnswer("ō".repeat(100), ["がっこう"])).toBe("incorrect");
});

describe("every reading of the bank", () => {
  const readings = listAllWords().flatMap(listReadings);

  test.each([
    ["its own kana", (kana: string) => kana],
    ["hiragana", foldKatakana],
    ["katakana", (kana: string) => toKatakana(kana)],
    ["Hepburn romaji with macrons", romanizeKana],
  ])("is accepted in %s", (_, convertKana) => {
    expect(
      readings.filter((kana) => gradeTypedAnswer(convertKana(kana), [kana]) !== "correct")
    ).toEqual([]);
  });

  // wanakana romanizes ファン as "fuan", which is another word.
  test("without a foreign sound is accepted in wanakana's romaji", () => {
    const rejectedReadings = readings
      .filter((kana) => !/[ァィゥェォ]|デュ/.test(kana))
      .filter((kana) => gradeTypedAnswer(toRomaji(kana), [kana]) !== "correct");
    expect(rejectedReadings).toEqual([]);
  });
});
