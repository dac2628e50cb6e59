import { readSnapshotForest } from "../../../dev/node/contentSnapshot";
import type { BeginnerContent } from "../kana";

export const CONTENT: BeginnerContent = readSnapshotForest("beginner");

export function findKana(char: string) {
  return CONTENT.kanaItems.find((item) => item.char === char)!;
}
