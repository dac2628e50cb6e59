import type { KanaItem } from "../content";
import { listKanaGroups } from "./course";

export const CHART_KINDS = ["basic", "dakuon", "yoon"] as const;

/** Returns rows with one cell per vowel, undefined for a gap. ん has no vowel and gets its own row. */
export function buildChartRows(
  kanaItems: readonly KanaItem[],
  script: KanaItem["script"],
  kind: (typeof CHART_KINDS)[number]
): (KanaItem | undefined)[][] {
  const vowels = (kind === "yoon" ? "auo" : "aiueo").split("");
  return listKanaGroups(kanaItems, script, kind).flatMap((items) => [
    vowels.map((vowel) => items.find((item) => item.romaji.endsWith(vowel))),
    ...items
      .filter((item) => item.romaji === "n")
      .map((item) => vowels.map((_, index) => (index === 0 ? item : undefined))),
  ]);
}
