import { getSpelling } from "../headwords.ts";
import { normalizeReading } from "../japanese.ts";
import type { PartOfSpeech, PhraseRange } from "../schemas.ts";
import type { TableRow } from "../spreadsheets/TableRow.ts";
import type { WordRow } from "../tables.ts";
import { getPlainText, getReading, readDistractors, readMarkup, readTarget } from "./markup.ts";

const MIN_SHUFFLE_PHRASE_COUNT = 3;
const MAX_SHUFFLE_PHRASE_COUNT = 5;
const REGULAR_INFLECTIONS: PartOfSpeech[] = ["godan_verb", "ichidan_verb", "i_adjective"];

type WordForms = Pick<WordRow, "kanji" | "kana" | "partsOfSpeech" | "synonyms">;
type WordExample = Pick<WordRow, "exampleJa" | "clozeDistractors" | "shufflePhraseRange">;

/** Returns the prefixes of the inflections of `dictionaryForm`: none if it does not inflect. */
function listStems(dictionaryForm: string, partsOfSpeech: PartOfSpeech[]): string[] {
  if (partsOfSpeech.includes("irregular_verb")) {
    return [dictionaryForm.slice(0, -2)];
  }
  if (!partsOfSpeech.some((part) => REGULAR_INFLECTIONS.includes(part))) {
    return [];
  }
  // いい inflects as よい.
  const regularForm = dictionaryForm.replace(/いい$/, "よい").replace(/イイ$/, "ヨイ");
  return [dictionaryForm.slice(0, -1), regularForm.slice(0, -1)];
}

function isFormOf(text: string, dictionaryForm: string, partsOfSpeech: PartOfSpeech[]): boolean {
  return (
    text === dictionaryForm ||
    listStems(dictionaryForm, partsOfSpeech).some((stem) => text.startsWith(stem))
  );
}

function checkTarget(row: TableRow, target: string, word: WordForms): void {
  const spelling = getPlainText(target);
  const reading = getReading(target);
  if (target.includes(" ")) {
    row.reportError("example_ja", `the target {${target}} contains a space`);
  } else if (!isFormOf(spelling, getSpelling(word), word.partsOfSpeech)) {
    row.reportError(
      "example_ja",
      `the target ${spelling} is not a form of the headword ${getSpelling(word)}`
    );
  } else if (
    !row.hasError("example_ja") &&
    !isFormOf(normalizeReading(reading), normalizeReading(word.kana), word.partsOfSpeech)
  ) {
    row.reportError("example_ja", `the target is read ${reading}, but the headword ${word.kana}`);
  }
}

function readPhraseRange(row: TableRow, phraseCount: number): PhraseRange | null {
  const column = "shuffle_phrase_range";
  if (row.getText(column) === "") {
    return null;
  }
  const text = row.readMatchingText(
    column,
    /^\d+[-–]\d+$/,
    "a range such as 1-3, as text and not as a date"
  );
  if (row.hasError(column)) {
    return null;
  }
  const [start = 0, end = 0] = text.split(/\D/).map(Number);
  const length = end - start + 1;
  if (
    start < 1 ||
    end > phraseCount ||
    length < MIN_SHUFFLE_PHRASE_COUNT ||
    length > MAX_SHUFFLE_PHRASE_COUNT
  ) {
    row.reportError(
      column,
      `${text} must cover ${MIN_SHUFFLE_PHRASE_COUNT} to ${MAX_SHUFFLE_PHRASE_COUNT} of the ${phraseCount} phrases`
    );
  }
  return { start, end };
}

export function readWordExample(row: TableRow, word: WordForms): WordExample {
  const exampleJa = readMarkup(row, "example_ja");
  const target = readTarget(row, "example_ja", exampleJa);
  if (target && !row.hasError("kanji", "kana", "part_of_speech")) {
    checkTarget(row, target, word);
  }
  const phraseCount = exampleJa.split(" ").length;
  if (exampleJa !== "" && phraseCount === 1) {
    row.reportError("example_ja", "expected spaces between phrases");
  }

  const clozeDistractors = readDistractors(row, "cloze_distractors", target ?? "");
  for (const distractor of clozeDistractors.map(getPlainText)) {
    if (word.synonyms.includes(distractor)) {
      row.reportError("cloze_distractors", `${distractor} is listed as a synonym`);
    }
  }
  return { exampleJa, clozeDistractors, shufflePhraseRange: readPhraseRange(row, phraseCount) };
}
