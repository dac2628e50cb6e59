import { toKana, toRomaji } from "wanakana";

import { foldKatakana, foldTypography } from "./japaneseText";

/** Spellings with one meaning, rewritten to the form that wanakana reads. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  [/[‐–—―−]/g, "-"],
  [/xn|n\s+|n-/g, "n'"],
  [/\s+/g, ""],
  [/m(?=[bpm])/g, "n'"],
  [/tch/g, "cch"],
  [/dzu/g, "du"],
  [/nn'|nn(?![aiueoyāīūēōâîûêô])/g, "n'"],
  [/[āâ]/g, "aa"],
  [/[īî]/g, "ii"],
  [/[ūû]/g, "uu"],
  [/ê/g, "ē"],
  [/ô/g, "ō"],
  [/wō/g, "whoo"],
];

/** Spellings with two meanings: "nna" is んな in Hepburn and んあ on an IME; "ti" is ち or てぃ. */
const AMBIGUITIES = new Map([
  ["nn", ["n'n", "n'"]],
  ["ō", ["ou", "oo"]],
  ["ē", ["ei", "ee"]],
  ["ti", ["ti", "thi"]],
  ["di", ["di", "dhi"]],
  ["tu", ["tu", "twu"]],
  ["du", ["du", "dwu"]],
  ["dyu", ["dyu", "dhu"]],
  ["wo", ["wo", "who"]],
]);
const AMBIGUITY_PATTERN = new RegExp(`(${[...AMBIGUITIES.keys()].join("|")})`);
/** Each ambiguity doubles the candidates. This covers five in one word. */
const MAX_CANDIDATE_COUNT = 32;

/** Words with the particle は, which is pronounced and romanized as "wa". */
const PARTICLE_PATTERN = /(こんにち|こんばん|[でて]|じつ|また|あるい|もしく)は$|^(と)は/;

/** Letters that can finish a syllable after its consonants. "hi" turns "c" into "chi". */
const SYLLABLE_ENDINGS = ["a", "i", "u", "e", "o", "hi"];

/** The readings that start with `stem` and continue with one of `nextKana`. */
export type SyllableCompletion = { stem: string; nextKana: string[] };

/** Checks that `text` has only hiragana and long vowel marks. */
export function isKanaReading(text: string): boolean {
  return /^[ぁ-ゖー]+$/.test(text);
}

function normalizeRomaji(text: string): string {
  return foldTypography(text).normalize("NFKC").toLowerCase().trim();
}

/** Returns every hiragana reading of `text`. Letters that form no kana stay letters. */
export function listKanaCandidates(text: string): string[] {
  let romaji = normalizeRomaji(text);
  for (const [pattern, replacement] of REWRITES) {
    romaji = romaji.replace(pattern, replacement);
  }
  let candidates = [""];
  for (const part of romaji.split(AMBIGUITY_PATTERN)) {
    const spellings = AMBIGUITIES.get(part) ?? [part];
    candidates = candidates
      .flatMap((prefix) => spellings.map((spelling) => prefix + spelling))
      .slice(0, MAX_CANDIDATE_COUNT);
  }
  return candidates.map((candidate) => foldKatakana(toKana(candidate)));
}

/** Returns how `text` can continue when it ends in a consonant, as "gak" and an IME's "がｋ" do. */
export function completeLastSyllable(text: string): SyllableCompletion | null {
  const romaji = normalizeRomaji(text);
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

/** Writes `kana` as its Hepburn romaji reads, such as ず for づ. The length does not change. */
export function foldRomajiHomographs(kana: string): string {
  return kana
    .replace(PARTICLE_PATTERN, "$1$2わ")
    .replaceAll("づ", "ず")
    .replaceAll("ぢ", "じ")
    .replaceAll("を", "お");
}
