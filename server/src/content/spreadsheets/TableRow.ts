import type { ContentIssue, Location } from "../errors.ts";

const MAX_INTEGER = 999_999_999;
const DECIMAL_NUMBER = /^\d+([.,]\d+)?(e\+?\d+)?$/i;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})?$/;
/** `10,000` is either 10 with three decimals or ten thousand, depending on the spreadsheet's locale. */
const AMBIGUOUS_INTEGER = /^\d{1,3}[.,]000$/;

/** Parses a number as a spreadsheet formats it. Returns NaN for other or ambiguous text. */
function parseNumber(text: string): number {
  if (AMBIGUOUS_INTEGER.test(text)) {
    return NaN;
  }
  if (GROUPED_INTEGER.test(text)) {
    return Number(text.replaceAll(/\D/g, ""));
  }
  return DECIMAL_NUMBER.test(text) ? Number(text.replace(",", ".")) : NaN;
}

/**
 * Gives typed access to the cells of a row. A `read` method reports an invalid cell and returns a
 * placeholder, so that one pass finds every error. A row with an error must not be stored.
 */
export class TableRow {
  readonly location: Location;
  readonly #cells: string[];
  readonly #columnIndexes: Map<string, number>;
  readonly #issues: ContentIssue[];
  readonly #invalidColumns: string[] = [];

  constructor(
    location: Location,
    cells: string[],
    columnIndexes: Map<string, number>,
    issues: ContentIssue[]
  ) {
    this.location = location;
    this.#cells = cells;
    this.#columnIndexes = columnIndexes;
    this.#issues = issues;
  }

  reportError(column: string, message: string): void {
    this.#invalidColumns.push(column);
    this.#issues.push({ ...this.location, column, message });
  }

  /** Lets a check that depends on other cells avoid repeating their errors. */
  hasError(...columns: string[]): boolean {
    return columns.some((column) => this.#invalidColumns.includes(column));
  }

  getText(column: string): string {
    return this.#cells[this.#columnIndexes.get(column) ?? -1] ?? "";
  }

  /** Returns the text with the full-width letters and digits of a Japanese keyboard as ASCII. */
  getNormalizedText(column: string): string {
    return this.getText(column).normalize("NFKC");
  }

  getList(column: string): string[] {
    return this.getText(column)
      .split(/[|｜]/)
      .map((item) => item.trim())
      .filter(Boolean);
  }

  readRequiredText(column: string): string {
    const text = this.getText(column);
    if (text === "") {
      this.reportError(column, "the cell is empty");
    }
    return text;
  }

  readMatchingText(column: string, pattern: RegExp, expected: string): string {
    const text = this.getNormalizedText(column);
    if (!pattern.test(text)) {
      this.reportError(column, `expected ${expected}, found "${text}"`);
    }
    return text;
  }

  readInteger(column: string): number {
    const text = this.getNormalizedText(column);
    const value = parseNumber(text);
    if (!Number.isInteger(value) || value > MAX_INTEGER) {
      this.reportError(
        column,
        `expected an integer of 1 to 9 digits without separators, found "${text}"`
      );
    }
    return value;
  }

  /** Matches `text`, by default the whole cell, to one of `choices` in any letter case. */
  readChoice<Choice extends string>(
    column: string,
    choices: readonly [Choice, ...Choice[]],
    text = this.getNormalizedText(column)
  ): Choice {
    const choice = choices.find((candidate) => candidate.toLowerCase() === text.toLowerCase());
    if (!choice) {
      this.reportError(column, `expected one of ${choices.join(", ")}, found "${text}"`);
    }
    return choice ?? choices[0];
  }
}
