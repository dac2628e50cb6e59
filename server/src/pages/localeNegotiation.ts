import type { Request, Response } from "express";

import { type Locale, localeSchema } from "../schemas.ts";

const TRADITIONAL_CHINESE_SUBTAGS = new Set(["hant", "tw", "hk", "mo"]);

function matchLanguageTag(languageTag: string): Locale | undefined {
  // A script subtag precedes the region subtag, so zh-Hans-HK resolves to zh-Hans.
  const [language, scriptOrRegion = ""] = languageTag.toLowerCase().split("-");
  if (language === "zh") {
    return TRADITIONAL_CHINESE_SUBTAGS.has(scriptOrRegion) ? "zh-Hant" : "zh-Hans";
  }
  return localeSchema.safeParse(language).data;
}

/**
 * Returns the `locale` query parameter if it is valid, else the best match of Accept-Language, else
 * "en". Adds Accept-Language to the Vary header of `response` if the result depends on it.
 */
export function negotiateLocale(request: Request, response: Response): Locale {
  const queryLocale = localeSchema.safeParse(request.query.locale).data;
  if (queryLocale) {
    return queryLocale;
  }
  response.vary("Accept-Language");
  // acceptsLanguages(...LOCALES) would not match zh-TW to zh-Hant.
  return request.acceptsLanguages().map(matchLanguageTag).find(Boolean) ?? "en";
}
