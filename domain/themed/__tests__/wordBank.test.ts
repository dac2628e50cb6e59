import { createWord } from "../../../__tests__/support/fixtures";
import { listAllWords } from "../../../dev/node/answerKey";
import { readSnapshotForest } from "../../../dev/node/contentSnapshot";
import { createSeededRandom } from "../../../dev/seededRandom";
import { listSpellings, type ThemedForestId } from "../../content";
import { listKanji } from "../../text/japaneseText";
import { joinSegmentText, listTargetSegments } from "../../text/sentence";
import { listGroupWordIds, selectRoundGroups } from "../groups";
import { buildHomophoneQuestion } from "../homophoneQuestion";

const SOURCE = { kanjiByCharacter: new Map(), random: createSeededRandom(1) };

function listForestWords(forestId: ThemedForestId) {
  const wordIds = new Set(listGroupWordIds(readSnapshotForest(forestId).groups));
  return listAllWords().filter(({ id }) => wordIds.has(id));
}

test("every kanji is introduced before some word, even when its own group is empty", () => {
  const { groups } = readSnapshotForest("kanji");
  const introducedGroups = selectRoundGroups(groups, listForestWords("kanji"));
  expect(introducedGroups.map(({ label }) => label)).toEqual(groups.map(({ label }) => label));
});

test("every homophone question has its target in kana and one valid option among four", () => {
  const pool = listForestWords("homophones");
  for (const word of pool) {
    const { options, sentence = [] } = buildHomophoneQuestion(word, { ...SOURCE, pool });
    const validForms = [...listSpellings(word), ...word.synonyms];
    expect(listKanji(joinSegmentText(listTargetSegments(sentence)))).toEqual([]);
    expect(new Set(options.map(({ text }) => text)).size).toBe(4);
    expect(options.filter(({ text }) => validForms.includes(text))).toMatchObject([
      { text: word.kanji, isCorrect: true },
    ]);
  }
});

test("homophones are options unless they share a meaning or a synonym link with the target", () => {
  const target = createWord({
    id: "w1",
    kanji: "暑い",
    kana: "あつい",
    meanings: ["hot (weather)"],
  });
  const pool = [
    target,
    createWord({ id: "w2", kanji: "熱い", kana: "あつい", meanings: ["hot (to the touch)"] }),
    createWord({ id: "w3", kanji: "厚い", kana: "あつい", meanings: ["thick"] }),
    createWord({
      id: "w4",
      kanji: "篤い",
      kana: "あつい",
      meanings: ["fervent"],
      synonyms: ["暑い"],
    }),
  ];
  const { options } = buildHomophoneQuestion(target, { ...SOURCE, pool });
  expect(new Set(options.map(({ text }) => text))).toEqual(new Set(["暑い", "厚い"]));
});
