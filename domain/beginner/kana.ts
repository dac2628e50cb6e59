import { toKatakana } from "wanakana";

import type { KanaItem, Pronunciation, Word } from "../content";

export const SCRIPTS = ["hira", "kata"] as const;

/** The kana in chart order and the starter words in teaching order. */
export type BeginnerContent = { kanaItems: KanaItem[]; words: Word[] };

export type IsStarted = (itemId: string) => boolean;

/** Kana of one script that are easy to confuse. Each key names the set's message. */
export const LOOK_ALIKE_SETS = [
  { key: "nuMe", characters: "ぬめ" },
  { key: "waReNe", characters: "われね" },
  { key: "ruRo", characters: "るろ" },
  { key: "saKiChi", characters: "さきち" },
  { key: "haHo", characters: "はほ" },
  { key: "shiTsu", characters: "シツ" },
  { key: "soN", characters: "ソン" },
  { key: "suNu", characters: "スヌ" },
  { key: "kuKeTa", characters: "クケタ" },
  { key: "fuWaU", characters: "フワウ" },
] as const;

export function findLookAlikeSet(item: KanaItem): (typeof LOOK_ALIKE_SETS)[number] | undefined {
  return LOOK_ALIKE_SETS.find(({ characters }) => characters.split("").includes(item.char));
}

/** Returns the kana of `text`, with a yōon as one element. */
export function splitMorae(text: string): string[] {
  return text.match(/[ぁ-ヶ][ゃゅょャュョ]?/g) ?? [];
}

/** Returns the chart entries that spell `text`, once each. っ, ー and small vowels have no entry. */
export function listKanaInText(text: string, kanaItems: readonly KanaItem[]): KanaItem[] {
  return [...new Set(splitMorae(text))].flatMap(
    (mora) => kanaItems.find((item) => item.char === mora) ?? []
  );
}

/** Returns the kana that are confusable with `item`, and `item` itself. Empty when there are none. */
export function listContrastSet(item: KanaItem, kanaItems: readonly KanaItem[]): KanaItem[] {
  return item.kind === "combo"
    ? kanaItems.filter(({ kind, group }) => kind === "combo" && group === item.group)
    : listKanaInText(findLookAlikeSet(item)?.characters ?? "", kanaItems);
}

/** Returns `item` and its counterpart in the other script, hiragana first. */
export function listScriptPair(item: KanaItem, kanaItems: readonly KanaItem[]): KanaItem[] {
  return kanaItems.filter(({ id }) => id === item.id || id === item.pairId);
}

/** Equal for homophones. じ and ぢ share their romaji; を is spelled "wo" but pronounced as お. */
export function getSoundKey({ romaji }: KanaItem): string {
  return romaji === "wo" ? "o" : romaji;
}

/** Speech synthesis gets a single kana in katakana, because it reads は and へ as particles. */
export function getKanaPronunciation({ char, kind, audioUrl }: KanaItem): Pronunciation {
  return { kana: kind === "combo" ? char : toKatakana(char), audioUrl };
}
