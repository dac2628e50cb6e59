import { createWord } from "../../../__tests__/support/fixtures";
import { listNoteIds } from "../notes";
import { CONTENT, findKana } from "./content";

const isAlwaysStarted = () => true;

test.each([
  ["あ", "hiragana"],
  ["は", "particleWa"],
  ["が", "dakuten"],
  ["パ", "handakuten"],
  ["ぢ", "homophones"],
  ["きゃ", "yoon"],
  ["きって", "smallTsu"],
  ["きいて", "longVowel"],
  ["カート", "longVowelMark"],
])("%s is the first card with the note %s", (char, noteId) => {
  expect(listNoteIds(findKana(char), CONTENT, isAlwaysStarted)).toEqual([noteId]);
});

test("a note is not repeated after the card that showed it", () => {
  expect(listNoteIds(findKana("ざ"), CONTENT, isAlwaysStarted)).toEqual([]);
});

test("a learner who skipped the first card gets its note on a later one", () => {
  expect(listNoteIds(findKana("ざ"), CONTENT, () => false)).toEqual(["dakuten"]);
});

test("a JLPT word has no notes", () => {
  const word = createWord({ id: "w00001", kana: "きって", meanings: ["stamp"] });
  expect(listNoteIds(word, CONTENT, () => false)).toEqual([]);
});
