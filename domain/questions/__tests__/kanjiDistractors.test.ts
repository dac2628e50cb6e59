import { createWord } from "../../../__tests__/support/fixtures";
import { readSnapshotKanji } from "../../../dev/node/contentSnapshot";
import { createKanjiReadingIndex, listSameReadingKanji } from "../kanjiDistractors";

const readingIndex = createKanjiReadingIndex([...readSnapshotKanji().values()]);

function listCandidates(character, kanji, kana, alternateSpellings: string[] = []) {
  const word = createWord({ id: "w00001", kanji, kana, alternateSpellings, meanings: ["meaning"] });
  return listSameReadingKanji(character, word, readingIndex);
}

test.each([
  ["an on reading", "校", "学校", "がっこう", "高"],
  ["a geminated reading", "学", "学校", "がっこう", "楽"],
  ["a voiced reading", "紙", "手紙", "てがみ", "神"],
  ["a reading before okurigana", "暑", "暑い", "あつい", "熱"],
])("finds kanji that share %s", (_, character, kanji, kana, expected) => {
  expect(listCandidates(character, kanji, kana)).toContain(expected);
});

test("ignores a reading that the kanji does not have in the word", () => {
  expect(listCandidates("山", "山", "やま")).not.toContain("三");
});

test("omits the kanji of every valid spelling", () => {
  const candidates = listCandidates("会", "会う", "あう", ["遭う"]);

  expect(candidates).toContain("合");
  expect(candidates).not.toContain("会");
  expect(candidates).not.toContain("遭");
});
