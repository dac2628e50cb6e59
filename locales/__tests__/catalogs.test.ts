import { CATALOGS } from "..";
import { LOCALES } from "../../domain/locale";

const SCRIPTS = {
  "zh-Hant": /\p{Script=Han}/u,
  "zh-Hans": /\p{Script=Han}/u,
  ko: /\p{Script=Hangul}/u,
  th: /\p{Script=Thai}/u,
};

/** Leaves out the singular forms, which only English has. */
function listMessages(node, prefix = "") {
  return Object.entries(node)
    .filter(([key]) => !key.endsWith("_one"))
    .flatMap(([key, value]) =>
      typeof value === "string" ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`)
    );
}

function mapPlaceholdersByKey(locale) {
  return new Map(
    listMessages(CATALOGS[locale]).map(([key, text]) => [
      key,
      new Set(text.match(/\{\{.*?\}\}|<\/?\w+>/g)),
    ])
  );
}

test.each(LOCALES.filter((locale) => locale !== "en"))(
  "%s has the keys and placeholders of English",
  (locale) => {
    expect(mapPlaceholdersByKey(locale)).toEqual(mapPlaceholdersByKey("en"));
  }
);

test.each(LOCALES)("%s has no empty message", (locale) => {
  expect(listMessages(CATALOGS[locale]).filter(([, text]) => text.trim() === "")).toEqual([]);
});

test.each(Object.entries(SCRIPTS))("%s has no message left in English", (locale, script) => {
  const hasLatinWord = (text) => /\b[a-z]{3,}/.test(text.replace(/\{\{.*?\}\}/g, ""));
  expect(
    listMessages(CATALOGS[locale]).filter(([, text]) => hasLatinWord(text) && !script.test(text))
  ).toEqual([]);
});
