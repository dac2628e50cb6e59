export const LOCALES = ["en", "zh-Hant", "zh-Hans", "ko", "th", "vi", "id"] as const;
export type Locale = (typeof LOCALES)[number];

const TRADITIONAL_CHINESE_SUBTAGS = ["hant", "tw", "hk", "mo"];

export function isLocale(value: unknown): value is Locale {
  return LOCALES.some((locale) => locale === value);
}

function matchLanguageTag(languageTag: string): string | undefined {
  const [language, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (language === "zh") {
    const isTraditional =
      !subtags.includes("hans") &&
      subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
    return isTraditional ? "zh-Hant" : "zh-Hans";
  }
  // Android reports Indonesian by its withdrawn ISO 639 code.
  return language === "in" ? "id" : language;
}

/** Returns the first supported locale among BCP 47 `languageTags`, or English. */
export function resolveLocale(languageTags: string[]): Locale {
  return languageTags.map(matchLanguageTag).find(isLocale) ?? "en";
}
