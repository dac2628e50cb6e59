import { foldKatakana, KANJI_CLASS } from "./japaneseText";
import { expandLongVowels, foldRomajiHomographs, listKanaCandidates } from "./romaji";

export const MAX_TYPED_ANSWER_LENGTH = 100;

const JAPANESE_WORD_PATTERN = new RegExp(`^(?:[ぁ-ゖー]|${KANJI_CLASS})+$`, "u");
const PUNCTUATION_PATTERN = /[。、.,!?・「」〜~]/g;

function removePunctuation(text: string): string {
  return text.normalize("NFKC").replace(PUNCTUATION_PATTERN, "").trim();
}

/**
 * Grades kana, romaji or a speech recognizer's text against the readings and spellings in
 * `acceptedForms`. "invalid" means that `input` is no answer at all and must not be penalized.
 */
export function gradeTypedAnswer(
  input: string,
  acceptedForms: string[]
): "correct" | "incorrect" | "invalid" {
  const text = removePunctuation(input);
  const forms = acceptedForms.map((form) => foldKatakana(removePunctuation(form)).toLowerCase());
  if (text !== "" && forms.includes(foldKatakana(text).toLowerCase())) {
    return "correct";
  }
  if (text.length > MAX_TYPED_ANSWER_LENGTH) {
    return "invalid";
  }
  const candidates = listKanaCandidates(text).filter(
    (candidate) => JAPANESE_WORD_PATTERN.test(candidate) && !candidate.startsWith("ー")
  );
  if (candidates.length === 0) {
    return "invalid";
  }
  const isRomaji = /[a-z]/i.test(text);
  const foldKana = (kana: string): string =>
    isRomaji ? foldRomajiHomographs(expandLongVowels(kana)) : expandLongVowels(kana);
  const foldedForms = forms.map(foldKana);
  return candidates.some((candidate) => foldedForms.includes(foldKana(candidate)))
    ? "correct"
    : "incorrect";
}
