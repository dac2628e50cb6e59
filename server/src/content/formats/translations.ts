import { type Locale, LOCALES } from "../../schemas.ts";
import { type Localized, mapLocales } from "../locales.ts";
import type { TableRow } from "../spreadsheets/TableRow.ts";

const MAX_MEANING_COUNT = 3;

const SCRIPT_PATTERNS = {
  Latin: /\p{Script=Latin}/u,
  Chinese: /\p{Script=Han}/u,
  Korean: /\p{Script=Hangul}/u,
  Thai: /\p{Script=Thai}/u,
  kana: /[\p{Script=Hiragana}\p{Script=Katakana}]/u,
  Cyrillic: /\p{Script=Cyrillic}/u,
};

const SCRIPTS: Localized<keyof typeof SCRIPT_PATTERNS> = {
  en: "Latin",
  "zh-Hant": "Chinese",
  "zh-Hans": "Chinese",
  ko: "Korean",
  th: "Thai",
  vi: "Latin",
  id: "Latin",
};

/** Latin letters are allowed in every locale, for names and abbreviations. */
const FOREIGN_SCRIPTS = mapLocales((locale) =>
  Object.entries(SCRIPT_PATTERNS).filter(([name]) => name !== "Latin" && name !== SCRIPTS[locale])
);

type ColumnPrefix = "meaning" | "example";

export function listLocaleColumns(prefix: ColumnPrefix): string[] {
  return LOCALES.map((locale) => `${prefix}_${locale}`);
}

export function formatLocaleCells<Value>(
  prefix: ColumnPrefix,
  values: Localized<Value>
): Record<string, Value> {
  return Object.fromEntries(LOCALES.map((locale) => [`${prefix}_${locale}`, values[locale]]));
}

function checkScript(row: TableRow, column: string, locale: Locale, text: string): void {
  const [foreignScript] = FOREIGN_SCRIPTS[locale].find(([, pattern]) => pattern.test(text)) ?? [];
  if (!SCRIPT_PATTERNS[SCRIPTS[locale]].test(text)) {
    row.reportError(column, `expected ${SCRIPTS[locale]} script, found "${text}"`);
  } else if (foreignScript) {
    row.reportError(column, `unexpected ${foreignScript} script in "${text}"`);
  }
}

export function readTranslations(row: TableRow, prefix: ColumnPrefix): Localized<string> {
  return mapLocales((locale) => {
    const column = `${prefix}_${locale}`;
    const text = row.readRequiredText(column);
    if (text !== "") {
      checkScript(row, column, locale, text);
    }
    return text;
  });
}

export function readMeaningLists(row: TableRow): Localized<string[]> {
  return mapLocales((locale) => {
    const column = `meaning_${locale}`;
    const meanings = row.getList(column);
    if (meanings.length === 0 || meanings.length > MAX_MEANING_COUNT) {
      row.reportError(
        column,
        `expected 1 to ${MAX_MEANING_COUNT} meanings, found ${meanings.length}`
      );
    }
    if (new Set(meanings).size < meanings.length) {
      row.reportError(column, "a meaning is repeated");
    }
    for (const meaning of meanings) {
      checkScript(row, column, locale, meaning);
    }
    return meanings;
  });
}
