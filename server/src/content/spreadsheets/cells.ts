/** Text that a spreadsheet would turn into a formula, a date (`1-3`) or a boolean. */
const CONVERTIBLE_TEXT = /^'*(?:[=+\-@＝＋－＠]|\d+-\d+$|true$|false$)/i;

/** Prefixes an apostrophe where a spreadsheet would not keep `text` as text. */
export function encodeCell(text: string): string {
  return CONVERTIBLE_TEXT.test(text) ? `'${text}` : text;
}

/** Reverses `encodeCell`, and removes the differences that an editor cannot see. */
export function decodeCell(cell: string): string {
  const text = cell.normalize("NFC").replaceAll("\u200b", "").replaceAll(/\s+/g, " ").trim();
  return text.startsWith("'") && CONVERTIBLE_TEXT.test(text) ? text.slice(1) : text;
}
