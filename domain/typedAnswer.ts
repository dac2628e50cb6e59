import { foldKatakana, foldTypography, KANJI_CLASS } from "./text/japaneseText";
import { expandLongVowels, foldRomajiHomographs, listKanaCandidates } from "./text/romaji";

export const MAX_TYPED_ANSWER_LENGTH = 100;

const JAPANESE_WORD_PATTERN = new RegExp(`^(?!ー)(?:[ぁ-ゖー]|${KANJI_CLASS})+$`, "u");
const PUNCTUATION_PATTERN = /[。、.,!?・「」『』"“”〜~]/g;
const B_KANA_BY_V_KANA: Record<string, string> = { ゔぁ: "ば", ゔぃ: "び", ゔぇ: "べ", ゔぉ: "ぼ" };

function normalizeAnswer(text: string): string {
  return foldKatakana(foldTypography(text).normalize("NFKC"))
    .toLowerCase()
    .replace(PUNCTUATION_PATTERN, "")
    .trim();
}

/** Merges the spellings of a loanword: ヴァ with バ, and ー with the vowel that it repeats. */
function foldLoanwordSpellings(kana: string): string {
  return expandLongVowels(kana.replace(/ゔ[ぁぃぇぉ]?/g, (mora) => B_KANA_BY_V_KANA[mora] ?? "ぶ"));
}

/** Each kana may be typed as written or as pronounced: づ as "du" or "zu", but ず only as "zu". */
function matchesRomanizedForm(candidate: string, form: string): boolean {
  const pronouncedForm = foldRomajiHomographs(form);
  return (
    candidate.length === form.length &&
    candidate
      .split("")
      .every((kana, index) => kana === form[index] || kana === pronouncedForm[index])
  );
}

/**
 * Grades kana, romaji or a speech recognizer's text against the readings and spellings in
 * `acceptedForms`. "invalid" means that `input` is no answer at all and must not be penalized.
 */
export function gradeTypedAnswer(
  input: string,
  acceptedForms: string[]
): "correct" | "incorrect" | "invalid" {
  // Before normalization, whose time is quadratic in a run of combining marks.
  if (input.trim().length > MAX_TYPED_ANSWER_LENGTH) {
    return "invalid";
  }
  const text = normalizeAnswer(input);
  const forms = acceptedForms.map(normalizeAnswer);
  if (text !== "" && forms.includes(text.replace(/\s/g, ""))) {
    return "correct";
  }
  const candidates = listKanaCandidates(text)
    .filter((candidate) => JAPANESE_WORD_PATTERN.test(candidate))
    .map(foldLoanwordSpellings);
  if (candidates.length === 0) {
    return "invalid";
  }
  const isRomaji = /[a-z]/.test(text);
  const isAnswered = (form: string): boolean =>
    isRomaji
      ? candidates.some((candidate) => matchesRomanizedForm(candidate, form))
      : candidates.includes(form);
  return forms.map(foldLoanwordSpellings).some(isAnswered) ? "correct" : "incorrect";
}
