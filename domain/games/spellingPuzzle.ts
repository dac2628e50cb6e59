import { toKatakana } from "wanakana";

import { LOOK_ALIKE_SETS } from "../beginner/kana";
import { listForms, type Word } from "../content";
import {
  CONSONANT_ROWS,
  listOtherMembers,
  listPhoneticEdits,
  VOICING_GROUPS,
  VOWEL_COLUMNS,
} from "../questions/readingEdits";
import type { QuestionSource } from "../questions/wordQuestion";
import { shuffleItems } from "../random";
import { foldKatakana } from "../text/japaneseText";
import { buildCharacterPuzzle, type TilePuzzle } from "./tilePuzzle";

const SIZE_GROUPS = ["やゃ", "ゆゅ", "よょ", "つっ"];
const LOOK_ALIKE_GROUPS = LOOK_ALIKE_SETS.map(({ characters }) => characters);

/** Returns the kana that share one of the hiragana `groups` with a kana of `reading`, in its script. */
function listRelatedKana(reading: string, groups: string[]): string[] {
  return reading.split("").flatMap((kana) => {
    const hiragana = foldKatakana(kana);
    const members = listOtherMembers(groups, hiragana);
    return hiragana === kana ? members : members.map((member) => toKatakana(member));
  });
}

/** The kana of the word's reading, among kana that sound or look similar. */
export function buildSpellingPuzzle(
  word: Word,
  { kanjiByCharacter, random }: QuestionSource
): TilePuzzle {
  const preferredDistractors = [
    ...listPhoneticEdits(word, kanjiByCharacter).flatMap((edit) => edit.replacement.split("")),
    ...listRelatedKana(word.kana, VOICING_GROUPS),
    ...listRelatedKana(word.kana, SIZE_GROUPS),
    ...word.kana.split("").flatMap((kana) => listOtherMembers(LOOK_ALIKE_GROUPS, kana)),
  ];
  const fallbackDistractors = [
    ...listRelatedKana(word.kana, CONSONANT_ROWS),
    ...listRelatedKana(word.kana, VOWEL_COLUMNS),
  ];
  return buildCharacterPuzzle({
    answer: word.kana,
    validAnswers: [...listForms(word), ...word.homographReadings],
    distractors: [
      ...shuffleItems(preferredDistractors, random),
      ...shuffleItems(fallbackDistractors, random),
    ],
    random,
  });
}
