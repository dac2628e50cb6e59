import type { Kanji } from "../content";
import type { Locale } from "../locale";

type NativeLanguage = "korean" | "vietnamese" | "pinyin";

const NATIVE_LANGUAGES: Partial<Record<Locale, NativeLanguage>> = {
  ko: "korean",
  vi: "vietnamese",
  "zh-Hans": "pinyin",
  "zh-Hant": "pinyin",
};

/** Returns how the language of `locale` reads `kanji`, if that language has readings for it. */
export function findNativeReadings(
  kanji: Kanji,
  locale: Locale
): { language: NativeLanguage; readings: string[] } | undefined {
  const language = NATIVE_LANGUAGES[locale];
  if (!language) {
    return undefined;
  }
  const readings = kanji[`${language}Readings`];
  return readings.length > 0 ? { language, readings } : undefined;
}

/** Rewrites KANJIDIC notation for display: "た.べる" gives "た(べる)", and affix marks are dropped. */
export function formatKunReadings(kunReadings: string[]): string[] {
  return [
    ...new Set(kunReadings.map((reading) => reading.replaceAll("-", "").replace(/\.(.+)/, "($1)"))),
  ];
}

/** Returns the kun readings with their okurigana and without KANJIDIC's marks: "た.べる" gives "たべる". */
export function listFullKunReadings(kanji: Kanji | undefined): string[] {
  return kanji?.kunReadings.map((reading) => reading.replace(/[.-]/g, "")) ?? [];
}
