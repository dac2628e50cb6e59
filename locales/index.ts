// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";

import { LOCALES, type Locale } from "../domain/locale";
import en from "./en";
import id from "./id";
import ko from "./ko";
import th from "./th";
import vi from "./vi";
import zhHans from "./zh-Hans";
import zhHant from "./zh-Hant";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const CATALOGS = { en, "zh-Hant": zhHant, "zh-Hans": zhHans, ko, th, vi, id };

/** Each language's name in that language. */
export const LOCALE_NAMES: Record<Locale, string> = {
  en: "English",
  "zh-Hant": "繁體中文",
  "zh-Hans": "简体中文",
  ko: "한국어",
  th: "ไทย",
  vi: "Tiếng Việt",
  id: "Bahasa Indonesia",
};

export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: false,
    initAsync: false,
    resources: Object.fromEntries(LOCALES.map((key) => [key, { translation: CATALOGS[key] }])),
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
