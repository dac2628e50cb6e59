import { z } from "zod";

export const LOCALES = ["en", "zh-Hant", "zh-Hans", "ko", "th", "vi", "id"] as const;
export const localeSchema = z.enum(LOCALES).meta({ id: "Locale" });
export type Locale = z.infer<typeof localeSchema>;

export const JLPT_LEVELS = ["N5", "N4", "N3", "N2", "N1"] as const;
export const jlptLevelSchema = z.enum(JLPT_LEVELS).meta({ id: "JlptLevel" });
export type JlptLevel = z.infer<typeof jlptLevelSchema>;

export const FOREST_IDS = [
  "personal",
  "beginner",
  "kanji",
  "idioms",
  "loanwords",
  "homophones",
  "advanced",
] as const;
export const forestIdSchema = z.enum(FOREST_IDS).meta({ id: "ForestId" });
export type ForestId = z.infer<typeof forestIdSchema>;

export const instantSchema = z.int().min(0).meta({ description: "Unix milliseconds" });
