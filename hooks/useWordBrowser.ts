import { keepPreviousData } from "@tanstack/react-query";

import {
  isJlptLevel,
  isThemedForestId,
  JLPT_LEVELS,
  THEMED_FOREST_IDS,
  type ForestId,
  type JlptLevel,
} from "../domain/content";
import { orderMatches, parseSearchQuery } from "../domain/search";
import { listGroupWordIds } from "../domain/themed/groups";
import { isVipPack } from "../storage/content/contentIndex";
import { readForestOutline, type PackId } from "../storage/content/packs";
import { searchWords } from "../storage/content/wordSearch";
import { useContentIndex, useContentQuery } from "./useContentQuery";
import { useIsVip, usePersonalForestWordIds } from "./useLearnerData";
import { useWordAvailability } from "./useWordAvailability";

export type WordFilter = "all" | JlptLevel | ForestId;

/** `wordIds` is undefined while it is loading. */
type WordIdsResult = { wordIds: string[] | undefined; error: Error | null };

/** The starter words are left out, because they repeat JLPT words in kana. */
const WORD_PACK_IDS: PackId[] = [
  ...JLPT_LEVELS.map((level): PackId => `words:${level}`),
  ...THEMED_FOREST_IDS.map((forestId): PackId => `forest:${forestId}`),
];

/** Returns the cached words that the learner may open: easiest level first, then commonest. */
export function useAllWordIds(): string[] {
  const { data: index } = useContentIndex();
  const isVip = useIsVip();
  return WORD_PACK_IDS.filter((packId) => isVip || !isVipPack(packId)).flatMap(
    (packId) => index?.wordIdsByPack.get(packId) ?? []
  );
}

function useFilteredWordIds(filter: WordFilter): WordIdsResult {
  const { data: index } = useContentIndex();
  const allWordIds = useAllWordIds();
  const personalWordIds = usePersonalForestWordIds();
  const isAvailable = useWordAvailability();
  const { data: themedWordIds, error } = useContentQuery(
    ["themedWordIds", filter],
    async (database) => {
      const outline = isThemedForestId(filter) ? await readForestOutline(database, filter) : null;
      return listGroupWordIds(outline?.groups ?? []);
    }
  );

  if (filter === "all") {
    return { wordIds: allWordIds, error };
  }
  if (isJlptLevel(filter) || filter === "beginner") {
    const packId: PackId = filter === "beginner" ? "forest:beginner" : `words:${filter}`;
    return { wordIds: index?.wordIdsByPack.get(packId) ?? [], error };
  }
  const forestWordIds = filter === "personal" ? personalWordIds : themedWordIds;
  return { wordIds: forestWordIds?.filter(isAvailable), error };
}

/** Returns the words of `filter` that match `searchText`. The last result stays during a search. */
export function useWordSearch(filter: WordFilter, searchText: string): WordIdsResult {
  const { wordIds, error } = useFilteredWordIds(filter);
  const { data: rankByWordId, error: searchError } = useContentQuery(
    ["search", searchText],
    async (database) => {
      const query = parseSearchQuery(searchText);
      return query && searchWords(database, query);
    },
    { placeholderData: keepPreviousData, gcTime: 0 }
  );
  return {
    wordIds: wordIds && rankByWordId ? orderMatches(wordIds, rankByWordId) : wordIds,
    error: error ?? searchError,
  };
}
