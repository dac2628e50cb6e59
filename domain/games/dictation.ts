import { listForms, listReadings, listSpellings, type Word } from "../content";
import { listParticleReadings } from "../questions/readingEdits";
import { gradeTypedAnswer } from "../typedAnswer";

/** Speech recognizers write numbers in digits: 3つ for 三つ. */
const KANJI_NUMERALS = new Map([
  ..."一二三四五六七八九十".split("").map((numeral, index) => [index + 1, numeral] as const),
  [20, "二十"],
  [100, "百"],
  [1000, "千"],
  [10_000, "万"],
]);

export type DictationAnswer = { text: string; isCorrect: boolean };

/** Returns the kanji, or else the first kana with the rest masked, which tells けれど from しかし. */
export function getDictationHint({ kanji, kana }: Word): string {
  return kanji ?? (kana.length > 1 ? kana.charAt(0) : "").padEnd(kana.length, "○");
}

/** Includes the spellings of the homophones in `pool`, which sound alone cannot distinguish. */
export function listDictationForms(word: Word, pool: readonly Word[]): string[] {
  const homophones = pool.filter((other) => listReadings(other).includes(word.kana));
  return [...listForms(word), ...listParticleReadings(word), ...homophones.flatMap(listSpellings)];
}

/**
 * Returns the first correct transcript, or else the first that is a valid answer. Returns undefined
 * when no transcript can be graded.
 */
export function selectSpokenAnswer(
  transcripts: string[],
  acceptedForms: string[]
): DictationAnswer | undefined {
  const answers = transcripts.flatMap((transcript) => {
    const text = transcript
      .normalize("NFKC")
      .replace(/\s/g, "")
      .replace(/\d+/g, (digits) => KANJI_NUMERALS.get(Number(digits)) ?? digits);
    const grade = gradeTypedAnswer(text, acceptedForms);
    return grade === "invalid" ? [] : [{ text, isCorrect: grade === "correct" }];
  });
  return answers.find((answer) => answer.isCorrect) ?? answers[0];
}
