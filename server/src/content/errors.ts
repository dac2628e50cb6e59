export interface Location {
  /** The file path, followed by the sheet name for a workbook. */
  source: string;
  /** From 1, as a spreadsheet shows it. */
  rowNumber?: number;
}

export interface ContentIssue extends Location {
  column?: string;
  message: string;
}

/** A failure that the editor can correct. It is printed without a stack trace. */
export class InputError extends Error {}

export class InvalidContentError extends InputError {
  readonly issues: ContentIssue[];

  constructor(issues: ContentIssue[]) {
    const summary = `Found ${issues.length} ${issues.length === 1 ? "error" : "errors"}.`;
    super([...issues.map(formatIssue), summary].join("\n"));
    this.issues = issues;
  }
}

export function formatLocation({ source, rowNumber }: Location): string {
  return rowNumber === undefined ? source : `${source}, row ${rowNumber}`;
}

function formatIssue(issue: ContentIssue): string {
  const column = issue.column === undefined ? "" : `, column ${issue.column}`;
  return `${formatLocation(issue)}${column}: ${issue.message}`;
}
