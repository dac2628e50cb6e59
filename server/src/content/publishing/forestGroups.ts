import { groupBy, sortBy, uniqBy } from "es-toolkit";

import { type ForestId, JLPT_LEVELS, type JlptLevel } from "../../schemas.ts";
import { type Headword, isJlptWord } from "../headwords.ts";
import { listKanji } from "../japanese.ts";
import type { WordGroup } from "../schemas.ts";
import type { KanjiRow } from "../tables.ts";

const MAX_WORDS_PER_KANJI = 4;

function createGroup(label: string | null, level: JlptLevel | null, words: Headword[]): WordGroup {
  return { label, level, wordIds: words.map((word) => word.id) };
}

function groupByKanji(jlptWords: Headword[], kanji: KanjiRow[]): WordGroup[] {
  const uses = jlptWords.flatMap((word) =>
    listKanji(word.kanji ?? "").map((character) => ({ character, wordId: word.id }))
  );
  const usesByKanji = groupBy(uses, (use) => use.character);
  const groups = sortBy(
    kanji.filter(({ character }) => character in usesByKanji),
    [
      ({ level }) => JLPT_LEVELS.indexOf(level),
      ({ schoolGrade }) => schoolGrade ?? Infinity,
      "strokeCount",
    ]
  ).map(({ character, level }) => ({ label: character, level, wordIds: new Array<string>() }));

  // One word per kanji and pass, so that a common kanji does not take the only word of a rare one.
  const listedWordIds = new Set<string>();
  for (let pass = 0; pass < MAX_WORDS_PER_KANJI; pass++) {
    for (const group of groups) {
      const use = usesByKanji[group.label]?.find(({ wordId }) => !listedWordIds.has(wordId));
      if (!use) {
        continue;
      }
      listedWordIds.add(use.wordId);
      group.wordIds.push(use.wordId);
    }
  }
  return groups;
}

function groupHomophones(jlptWords: Headword[]): WordGroup[] {
  const joinKanji = (word: Headword): string => listKanji(word.kanji ?? "").join("");
  const wordsByReading = groupBy(
    jlptWords.filter((word) => joinKanji(word) !== ""),
    (word) => word.kana
  );
  return Object.entries(wordsByReading).flatMap(([reading, words]) => {
    const homophones = uniqBy(words, joinKanji);
    const easiestLevel = JLPT_LEVELS.find((level) => level === homophones[0]?.level) ?? null;
    return homophones.length > 1 ? [createGroup(reading, easiestLevel, homophones)] : [];
  });
}

function groupLoanwords(jlptWords: Headword[]): WordGroup[] {
  const loanwords = jlptWords.filter((word) => word.tags.includes("loanword"));
  return JLPT_LEVELS.map((level) =>
    createGroup(
      null,
      level,
      loanwords.filter((word) => word.level === level)
    )
  );
}

/** Returns the groups of a forest. `headwords` must be in teaching order. */
export function buildForestGroups(
  forestId: ForestId,
  headwords: Headword[],
  kanji: KanjiRow[]
): WordGroup[] {
  const jlptWords = headwords.filter(isJlptWord);
  if (forestId === "personal") {
    return [];
  }
  if (forestId === "kanji") {
    return groupByKanji(jlptWords, kanji);
  }
  if (forestId === "homophones") {
    return groupHomophones(jlptWords);
  }
  const ownWords = headwords.filter((word) => word.forestId === forestId);
  const jlptGroups = forestId === "loanwords" ? groupLoanwords(jlptWords) : [];
  return [...jlptGroups, createGroup(null, null, ownWords)].filter(
    (group) => group.wordIds.length > 0
  );
}
