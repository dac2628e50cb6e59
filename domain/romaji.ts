import { toKana, toRomaji } from "wanakana";

import { foldKatakana } from "./japaneseText";

/** Spellings with one meaning, rewritten to the form that wanakana reads. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  [/[’‘`]/g, "'"],
  [/[‐–—−]/g, "-"],
  [/n\s+/g, "n'"],
  [/\s+/g, ""],
  [/m(?=[bpm])/g, "n'"],
  [/tch/g, "cch"],
  [/dzu/g, "du"],
  [/nn'|nn(?![aiueoyāīūēōâîûêô])/g, "n'"],
  [/[āâ]/g, "aa"],
  [/[īî]/g, "ii"],
  [/[ūû]/g, "uu"],
];

/** Spellings with two meanings: "nna" is んな in Hepburn and んあ on an IME. */
const AMBIGUITIES: [pattern: RegExp, replacements: string[]][] = [
  [/nn/g, ["n'n", "n'"]],
  [/[ōô]/g, ["ou", "oo"]],
  [/[ēê]/g, ["ei", "ee"]],
];

/** Words that end in the particle は, which is pronounced and romanized as "wa". */
const FINAL_PARTICLE_PATTERN = /(こんにち|こんばん|で|じつ|また|あるい|もしく)は$/;

/** Letters that can finish a syllable after its consonants. "hi" turns "c" into "chi". */
const SYLLABLE_ENDINGS = ["a", "i", "u", "e", "o", "hi"];

/** The readings that start with `stem` and continue with one of `nextKana`. */
export type SyllableCompletion = { stem: string; nextKana: string[] };

/** Checks that `text` has only hiragana and long vowel marks. */
export function isKanaReading(text: string): boolean {
  return /^[ぁ-ゖー]+$/.test(text);
}

/** Returns every hiragana reading of `text`. Letters that form no kana stay letters. */
export function listKanaCandidates(text: string): string[] {
  let romaji = text.normalize("NFKC").toLowerCase().trim();
  for (const [pattern, replacement] of REWRITES) {
    romaji = romaji.replace(pattern, replacement);
  }
  let candidates = [romaji];
  for (const [pattern, replacements] of AMBIGUITIES) {
    candidates = candidates.flatMap((candidate) =>
      replacements.map((replacement) => candidate.replace(pattern, replacement))
    );
  }
  return [...new Set(candidates)].map((candidate) => foldKatakana(toKana(candidate)));
}

/** Returns how `text` can continue when it ends in a consonant, as "gak" and an IME's "がｋ" do. */
export function completeLastSyllable(text: string): SyllableCompletion | null {
  const romaji = text.normalize("NFKC").toLowerCase().trim();
  if (!/[b-df-hj-np-tv-z]$/.test(romaji)) {
    return null;
  }
  const doubledConsonantEnding = `${romaji.slice(-1)}a`;
  const readings = [...SYLLABLE_ENDINGS, doubledConsonantEnding]
    .flatMap((ending) => listKanaCandidates(romaji + ending))
    .filter(isKanaReading);
  const [firstReading] = readings;
  if (firstReading === undefined) {
    return null;
  }
  const stemLength = firstReading
    .split("")
    .findIndex((kana, index) =>
      readings.some((reading) => reading[index] !== kana || index === reading.length - 1)
    );
  return {
    stem: firstReading.slice(0, stemLength),
    nextKana: [...new Set(readings.map((reading) => reading.charAt(stemLength)))],
  };
}

/** Writes こーひー as こおひい, so that both spellings of a long vowel compare equal. */
export function expandLongVowels(kana: string): string {
  return kana.replace(
    /([ぁ-ゖ])ー/g,
    (_, previous: string) => previous + toKana(toRomaji(previous).slice(-1))
  );
}

/** Merges the kana that one romaji spelling can stand for, such as "zu" for ず and づ. */
export function foldRomajiHomographs(kana: string): string {
  return kana
    .replace(FINAL_PARTICLE_PATTERN, "$1わ")
    .replaceAll("づ", "ず")
    .replace(/ぢ|でぃ/g, "じ")
    .replaceAll("てぃ", "ち")
    .replace(/を|うぉ/g, "お");
}
