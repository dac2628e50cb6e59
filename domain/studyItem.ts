import type { KanaItem, Word } from "./content";

/** Anything that has a progress record. */
export type StudyItem = Word | KanaItem;

export function isKanaItem(item: StudyItem): item is KanaItem {
  return "char" in item;
}
