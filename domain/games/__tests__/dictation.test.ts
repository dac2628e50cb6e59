import { createWord } from "../../../__tests__/support/fixtures";
import { listAllWords } from "../../../dev/node/answerKey";
import { gradeTypedAnswer } from "../../typedAnswer";
import { getDictationHint, listDictationForms, selectSpokenAnswer } from "../dictation";

const friend = createWord({
  id: "w00001",
  kanji: "友達",
  kana: "ともだち",
  alternateSpellings: ["友だち"],
  meanings: ["friend"],
});
const acceptedForms = listDictationForms(friend, []);

test.each(["友達", "友だち", "ともだち", "トモダチ", "友 達。"])(
  "the transcript %s is correct",
  (transcript) => {
    expect(selectSpokenAnswer([transcript], acceptedForms)?.isCorrect).toBe(true);
  }
);

test("a correct alternative takes precedence over the first transcript", () => {
  expect(selectSpokenAnswer(["共立", "友達"], acceptedForms)).toEqual({
    text: "友達",
    isCorrect: true,
  });
});

test("another word is incorrect", () => {
  expect(selectSpokenAnswer(["学校", "格好"], acceptedForms)).toEqual({
    text: "学校",
    isCorrect: false,
  });
});

test.each([[[]], [[""]], [["???", "xyz"]]])("the transcripts %j are not graded", (transcripts) => {
  expect(selectSpokenAnswer(transcripts, acceptedForms)).toBeUndefined();
});

test("a homophone's spelling is accepted", () => {
  const hot = createWord({ id: "w00002", kanji: "暑い", kana: "あつい", meanings: ["hot"] });
  const thick = createWord({ id: "w00003", kanji: "厚い", kana: "あつい", meanings: ["thick"] });

  expect(listDictationForms(hot, [thick, friend])).toEqual(["暑い", "あつい", "厚い"]);
});

test.each([
  ["3つ", "三つ"],
  ["３つ", "三つ"],
  ["20歳", "二十歳"],
])("the transcript %s matches the spelling %s", (transcript, spelling) => {
  expect(selectSpokenAnswer([transcript], [spelling])?.isCorrect).toBe(true);
});

test.each([
  ["toki wa kane nari", "時は金なり", "correct"],
  ["rui wa tomo o yobu", "類は友を呼ぶ", "correct"],
  ["se ni hara wa kaerarenai", "背に腹は代えられない", "correct"],
  ["se ni wara wa kaerarenai", "背に腹は代えられない", "incorrect"],
  ["atewameru", "当てはめる", "incorrect"],
])("only a particle は is read as wa: %s for %s is %s", (input, spelling, expected) => {
  const word = listAllWords().find(({ kanji }) => kanji === spelling)!;
  expect(gradeTypedAnswer(input, listDictationForms(word, []))).toBe(expected);
});

test.each([
  ["友達", "ともだち", "友達"],
  [null, "けれど", "け○○"],
  [null, "あ", "○"],
])("the hint for the spelling %s with the reading %s is %s", (kanji, kana, expected) => {
  expect(getDictationHint({ ...friend, kanji, kana })).toBe(expected);
});
