import { toKana } from "wanakana";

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
