import { romanizeKana, romanizeSentence } from "../romanization";
import { CONTENT } from "./content";

test.each([
  ["こんにちは", "konnichiwa"],
  ["ほんをよむ", "hon o yomu"],
  ["フォーク", "fōku"],
  ["フィギュア", "figyua"],
  ["ぎゅうにゅう", "gyūnyū"],
])("%s is romanized as %s", (kana, expected) => {
  expect(romanizeKana(kana)).toBe(expected);
});

test.each([
  ["ははは がっこうの {せんせい}です。", "haha wa gakkō no sensei desu."],
  ["あるいて えきへ {いきます}。", "aruite eki e ikimasu."],
  ["あの {ひと}は せんせいです。", "ano hito wa sensei desu."],
  ["はしで {すし}を たべます。", "hashi de sushi o tabemasu."],
])("the particles of %s are romanized as pronounced", (markup, expected) => {
  expect(romanizeSentence(markup)).toBe(expected);
});

test("romanization agrees with the romaji of every combo", () => {
  const combos = CONTENT.kanaItems.filter((item) => item.kind === "combo");
  expect(combos.map((item) => romanizeKana(item.char))).toEqual(combos.map((item) => item.romaji));
});

test("no kana remains in the romaji of any example", () => {
  const texts = [
    ...CONTENT.kanaItems.map((item) => romanizeKana(item.example?.kana ?? "")),
    ...CONTENT.words.map((word) => romanizeSentence(word.exampleJa)),
  ];
  expect(texts.filter((text) => /[\u3000-\u9fff-]/.test(text))).toEqual([]);
});
