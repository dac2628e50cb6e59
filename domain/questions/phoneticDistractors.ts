import { listReadings, type Word } from "../content";
import { shuffleItems, type Random } from "../random";
import { foldKatakana } from "../text/japaneseText";
import { DISTRACTOR_COUNT } from "./question";
import {
  listPhoneticEdits,
  listSubstitutionEdits,
  type KanjiByCharacter,
  type ReadingEdit,
} from "./readingEdits";

/** Sequences that no kanji reading has, and that would expose an option as invented. */
const IMPOSSIBLE_READING_PATTERN =
  /^[んっぱぴぷぺぽ]|[^っん][ぱぴぷぺぽ]|っ(?![かきくけこさしすせそたちつてとぱぴぷぺぽ])|[^きぎしじちにひびぴみり][ゃゅょ]|.[うい][んっ]|ん[んっ]|うう/g;

/** Applies non-overlapping `edits`, from the end so that earlier offsets stay valid. */
function applyEdits(reading: string, edits: ReadingEdit[]): string {
  return [...edits]
    .sort((first, second) => second.start - first.start)
    .reduce(
      (text, { start, end, replacement }) => text.slice(0, start) + replacement + text.slice(end),
      reading
    );
}

function countImpossibleSequences(reading: string): number {
  return reading.match(IMPOSSIBLE_READING_PATTERN)?.length ?? 0;
}

/** For edits A and B, yields A, B and AB. With the true reading they form a 2 × 2 grid. */
function* generateGrids(
  reading: string,
  firstEdits: ReadingEdit[],
  secondEdits: ReadingEdit[]
): Generator<string[]> {
  for (const first of firstEdits) {
    for (const second of secondEdits) {
      if (first.end <= second.start || second.end <= first.start) {
        yield [[first], [second], [first, second]].map((edits) => applyEdits(reading, edits));
      }
    }
  }
}

/**
 * Returns three wrong readings of `word`, or undefined when its spelling has no kanji to misread.
 * Either two independent edits form a grid or all options differ in the same mora, so the true
 * reading is no closer to the others than any distractor is.
 */
export function createPhoneticDistractors(
  word: Word,
  kanjiByCharacter: KanjiByCharacter,
  random: Random
): string[] | undefined {
  const validReadings = [...listReadings(word), ...word.homographReadings].map(foldKatakana);
  const isUsable = (reading: string): boolean =>
    !validReadings.includes(foldKatakana(reading)) &&
    countImpossibleSequences(reading) <= countImpossibleSequences(word.kana);

  function* generateCandidateSets(): Generator<string[]> {
    const phoneticEdits = shuffleItems(listPhoneticEdits(word, kanjiByCharacter), random);
    yield* generateGrids(word.kana, phoneticEdits, phoneticEdits);
    const substitutionsByMora = listSubstitutionEdits(word);
    yield* generateGrids(
      word.kana,
      phoneticEdits,
      shuffleItems(substitutionsByMora.flat(), random)
    );
    for (const substitutions of shuffleItems(substitutionsByMora, random)) {
      const sameMoraEdits = phoneticEdits.filter((edit) => edit.start === substitutions[0]?.start);
      const readings = [...sameMoraEdits, ...substitutions].map((edit) =>
        applyEdits(word.kana, [edit])
      );
      yield shuffleItems([...new Set(readings)].filter(isUsable), random).slice(
        0,
        DISTRACTOR_COUNT
      );
    }
  }

  for (const readings of generateCandidateSets()) {
    if (new Set(readings).size === DISTRACTOR_COUNT && readings.every(isUsable)) {
      return readings;
    }
  }
  return undefined;
}
