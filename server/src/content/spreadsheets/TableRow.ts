import type { ContentIssue, Location } from "../errors.ts";

export const LIST_SEPARATOR = "|";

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

  getList(column: string): string[] {
    return this.getText(column)
      .split(LIST_SEPARATOR)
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
    const text = this.getText(column);
    if (!pattern.test(text)) {
      this.reportError(column, `expected ${expected}, found "${text}"`);
    }
    return text;
  }

  readInteger(column: string): number {
    return Number(this.readMatchingText(column, /^\d{1,9}$/, "an integer of 1 to 9 digits"));
  }

  /** Matches `text`, by default the whole cell, to one of `choices` in any letter case. */
  readChoice<Choice extends string>(
    column: string,
    choices: readonly [Choice, ...Choice[]],
    text = this.getText(column)
  ): Choice {
    const choice = choices.find((candidate) => candidate.toLowerCase() === text.toLowerCase());
    if (!choice) {
      this.reportError(column, `expected one of ${choices.join(", ")}, found "${text}"`);
    }
    return choice ?? choices[0];
  }
}
