import type { Locale } from "../schemas.ts";

export type Localized<Value> = Record<Locale, Value>;

export function mapLocales<Value>(getValue: (locale: Locale) => Value): Localized<Value> {
  return {
    en: getValue("en"),
    "zh-Hant": getValue("zh-Hant"),
    "zh-Hans": getValue("zh-Hans"),
    ko: getValue("ko"),
    th: getValue("th"),
    vi: getValue("vi"),
    id: getValue("id"),
  };
}
