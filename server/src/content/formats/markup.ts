import type { TableRow } from "../spreadsheets/TableRow.ts";

// Sentence markup: `友[とも]だちと {約束[やくそく]}を しました。`. Spaces separate phrases, furigana
// follows each run of kanji, and braces enclose the target.

const DISTRACTOR_COUNT = 3;
const KANJI_RUN = /[\p{Unified_Ideograph}々〆]+/gu;
const KANJI_RUN_WITH_FURIGANA = new RegExp(`${KANJI_RUN.source}\\[([ぁ-ゖァ-ヶー]+)\\]`, "gu");

export const KANA_TEXT = /^[ぁ-ゖァ-ヶー・、]+$/;

export function getPlainText(markup: string): string {
  return markup.replaceAll(/\[[^\]]*\]|[{} ]/g, "");
}

export function getReading(markup: string): string {
  return getPlainText(markup.replaceAll(KANJI_RUN_WITH_FURIGANA, "$1"));
}

function checkFurigana(row: TableRow, column: string, markup: string): void {
  const remainder = markup.replaceAll(KANJI_RUN_WITH_FURIGANA, "");
  const bareKanji = remainder.match(KANJI_RUN);
  if (bareKanji) {
    row.reportError(column, `no furigana on ${bareKanji.join(", ")}; write it as 漢字[かんじ]`);
  } else if (/[[\]]/.test(remainder)) {
    row.reportError(column, `furigana must be kana and directly follow kanji in "${markup}"`);
  }
}

export function readMarkup(row: TableRow, column: string): string {
  const markup = row.readRequiredText(column);
  checkFurigana(row, column, markup);
  return markup;
}

/** Returns the markup inside the only pair of braces of `sentence`, or reports an error. */
export function readTarget(row: TableRow, column: string, sentence: string): string | undefined {
  const target = /^[^{}]*\{([^{}]+)\}[^{}]*$/.exec(sentence)?.[1];
  if (target === undefined && sentence !== "") {
    row.reportError(column, `expected exactly one {target} in "${sentence}"`);
  }
  return target;
}

export function readDistractors(row: TableRow, column: string, answer: string): string[] {
  const distractors = row.getList(column);
  const options = [answer, ...distractors].map(getPlainText);
  const repeatedOption = options.find((option, index) => options.indexOf(option) < index);
  if (distractors.length !== DISTRACTOR_COUNT) {
    row.reportError(
      column,
      `expected ${DISTRACTOR_COUNT} distractors, found ${distractors.length}`
    );
  }
  if (repeatedOption !== undefined) {
    row.reportError(column, `"${repeatedOption}" repeats the answer or another distractor`);
  }
  for (const distractor of distractors) {
    checkFurigana(row, column, distractor);
  }
  return distractors;
}
