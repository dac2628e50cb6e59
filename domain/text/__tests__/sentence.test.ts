import { joinSegmentText, parseSentence, replaceTarget } from "../sentence";

test("markup becomes phrases of segments with furigana and the target", () => {
  expect(parseSentence("友[とも]だちと {約束[やくそく]}を")).toEqual([
    [
      { text: "友", furigana: "とも", isTarget: false },
      { text: "だちと", furigana: null, isTarget: false },
    ],
    [
      { text: "約束", furigana: "やくそく", isTarget: true },
      { text: "を", furigana: null, isTarget: false },
    ],
  ]);
});

test("furigana covers only the kanji before it", () => {
  expect(parseSentence("お茶[ちゃ]").flat()).toMatchObject([
    { text: "お", furigana: null },
    { text: "茶", furigana: "ちゃ" },
  ]);
});

test("a target of several segments is replaced as a whole", () => {
  expect(
    joinSegmentText(replaceTarget(parseSentence("水[みず]を {飲[の]みました}。"), "＿").flat())
  ).toBe("水を＿。");
});
