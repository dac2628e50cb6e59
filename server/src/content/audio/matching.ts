import { inArray } from "drizzle-orm";
import { groupBy, intersection } from "es-toolkit";

import type { Transaction } from "../../database/database.ts";
import { type Headword, indexBySpelling, isJlptWord, readHeadwords } from "../headwords.ts";
import { normalizeReading } from "../japanese.ts";
import { kanaItems, words } from "../tables.ts";
import type { Candidate } from "./candidates.ts";

export interface Match {
  itemId: string;
  kana: string;
  priority: number;
  candidate: Candidate;
}

interface Item {
  id: string;
  kana: string;
}

/**
 * Maps the id of a JLPT word to the starter words that repeat it. Equal kana is not enough,
 * because homophones differ in pitch accent: a spelling or an English meaning must also agree.
 */
async function indexEquivalentStarters(
  transaction: Transaction,
  headwords: Headword[]
): Promise<Map<string, Headword[]>> {
  const startersByKana = groupBy(
    headwords.filter((word) => word.forestId === "beginner"),
    (word) => word.kana
  );
  const meaningRows = await transaction
    .select({ id: words.id, meanings: words.meanings })
    .from(words)
    .where(inArray(words.kana, Object.keys(startersByKana)));
  const meaningsById = new Map(meaningRows.map(({ id, meanings }) => [id, meanings.en]));
  const listIdentifiers = (word: Headword): string[] => [
    ...(word.kanji ? [word.kanji] : []),
    ...word.alternateSpellings,
    ...(meaningsById.get(word.id) ?? []).map((meaning) =>
      meaning
        .replace(/\(.*?\)/, "")
        .trim()
        .toLowerCase()
    ),
  ];
  const findEquivalentStarters = (word: Headword): Headword[] =>
    (startersByKana[word.kana] ?? []).filter(
      (starter) => intersection(listIdentifiers(starter), listIdentifiers(word)).length > 0
    );
  return new Map(
    headwords.filter(isJlptWord).map((word) => [word.id, findEquivalentStarters(word)])
  );
}

/** Returns every pair of a candidate and a word or kana item that it pronounces. */
export async function matchCandidates(
  transaction: Transaction,
  candidates: Candidate[]
): Promise<Match[]> {
  const headwords = await readHeadwords(transaction);
  const kanaRows = await transaction
    .select({ id: kanaItems.id, kana: kanaItems.kana, kind: kanaItems.kind })
    .from(kanaItems);
  const itemsById = new Map([...headwords, ...kanaRows].map((item) => [item.id, item]));
  const wordsBySpelling = indexBySpelling(headwords);
  const startersByWordId = await indexEquivalentStarters(transaction, headwords);
  const moraItemsByReading = groupBy(
    kanaRows.filter((item) => item.kind !== "combo"),
    (item) => normalizeReading(item.kana)
  );

  function resolveSubject({ subject }: Candidate): { namedItems: Item[]; reading: string } {
    if ("itemId" in subject) {
      const item = itemsById.get(subject.itemId);
      return { namedItems: item ? [item] : [], reading: normalizeReading(item?.kana ?? "") };
    }
    const reading = normalizeReading(subject.reading);
    const homographs = wordsBySpelling.get(subject.spelling) ?? [];
    return {
      namedItems: homographs.filter((word) => normalizeReading(word.kana) === reading),
      reading,
    };
  }

  return candidates.flatMap((candidate) => {
    const { namedItems, reading } = resolveSubject(candidate);
    const sharingItems = [
      ...namedItems.flatMap((item) => startersByWordId.get(item.id) ?? []),
      ...(moraItemsByReading[reading] ?? []),
    ];
    const createMatches = (items: Item[], priority: number): Match[] =>
      items.map(({ id, kana }) => ({ itemId: id, kana, priority, candidate }));
    return [
      ...createMatches(namedItems, candidate.priority),
      ...createMatches(sharingItems, candidate.priority - 1),
    ];
  });
}
