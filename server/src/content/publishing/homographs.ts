import { difference, uniq } from "es-toolkit";

import { getSpelling, type Headword, indexBySpelling } from "../headwords.ts";
import type { homographs } from "../tables.ts";

function listReadings(word: Headword): string[] {
  return [word.kana, ...word.alternateReadings];
}

/** Finds, for each word, the further readings that other words give to its spelling. */
export function findHomographs(headwords: Headword[]): (typeof homographs.$inferSelect)[] {
  const wordsBySpelling = indexBySpelling(headwords);
  return headwords.flatMap((word) => {
    const allReadings = (wordsBySpelling.get(getSpelling(word)) ?? []).flatMap(listReadings);
    const readings = uniq(difference(allReadings, listReadings(word))).toSorted();
    return readings.length > 0 ? [{ wordId: word.id, readings }] : [];
  });
}
