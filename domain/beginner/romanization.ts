import { toRomaji } from "wanakana";

import { foldKatakana } from "../text/japaneseText";
import { joinSegmentText, parseSentence } from "../text/sentence";

/** wanakana reads these small kana as full-size ones: "tei" for てぃ. */
const FOREIGN_SOUNDS = {
  ふぁ: "fa",
  ふぃ: "fi",
  ふぇ: "fe",
  ふぉ: "fo",
  てぃ: "ti",
  でぃ: "di",
  でゅ: "dyu",
  とぅ: "tu",
  どぅ: "du",
  うぃ: "wi",
  うぇ: "we",
  うぉ: "wo",
  んうぃ: "nwi",
};
/** A phrase-final particle that is read as written. The の of あの and この is not one. */
const PARTICLE_PATTERN = /^(..+?|[^あこそど])(まで|より|[がにのとで])$/;
const MACRON_VOWELS: Record<string, string> = { a: "ā", i: "ī", u: "ū", e: "ē", o: "ō" };

/** Returns the Hepburn romaji of a kana word, with macrons on long vowels. */
export function romanizeKana(kana: string): string {
  const phoneticKana = foldKatakana(kana)
    .replace(/(こんにち|こんばん)は/g, "$1わ")
    .replace(/を/g, " お ");
  return toRomaji(phoneticKana, { customRomajiMapping: FOREIGN_SOUNDS })
    .replace(/[aiueo]-|aa|uu|ee|o[ou]/g, (vowels) => MACRON_VOWELS[vowels.charAt(0)] ?? vowels)
    .trim();
}

/** Romanizes the markup of a kana-only sentence. A phrase-final は or へ is a particle. */
export function romanizeSentence(markup: string): string {
  return parseSentence(markup)
    .map((phrase) =>
      joinSegmentText(phrase)
        .replace(/は(、?)$/, " わ$1")
        .replace(/へ(、?)$/, " え$1")
        .replace(/(.)(です。)$/, "$1 $2")
        .replace(PARTICLE_PATTERN, "$1 $2")
    )
    .map(romanizeKana)
    .join(" ");
}
