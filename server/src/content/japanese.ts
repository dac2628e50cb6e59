import { toKatakana } from "wanakana";

export function listKanji(text: string): string[] {
  return text.match(/\p{Unified_Ideograph}/gu) ?? [];
}

/** Makes readings comparable across scripts. Katakana, because that direction keeps ー as it is. */
export function normalizeReading(reading: string): string {
  return toKatakana(reading, { passRomaji: true });
}
