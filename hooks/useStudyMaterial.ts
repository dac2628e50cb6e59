import type { UseQueryResult } from "@tanstack/react-query";

import { useLearner } from "../contexts/LearnerContext";
import { isThemedForestId, type ThemedForestId } from "../domain/content";
import { isKanaItem, type StudyItem } from "../domain/studyItem";
import { selectRoundGroups, type LabelledGroup } from "../domain/themed/groups";
import { readForestOutline } from "../storage/content/packs";
import { readStudyMaterial, type StudyMaterial } from "../storage/content/studyMaterial";
import { isLearnerVip } from "../storage/learner/vip";
import { READ_ONCE, useContentQuery } from "./useContentQuery";

/** `groups` are the kanji or readings of a themed forest that introduce the round's words. */
export type RoundMaterial = StudyMaterial & { groups: LabelledGroup[] };

/** Loads a round's material, without the words that need a membership that the learner lacks. */
export function useStudyMaterial(
  wordIds: string[],
  forestId?: ThemedForestId
): UseQueryResult<RoundMaterial> {
  const { store } = useLearner();
  return useContentQuery(
    ["studyMaterial", wordIds, forestId],
    async (database) => {
      const material = await readStudyMaterial(database, wordIds);
      const isVip = isLearnerVip(store);
      const isAllowed = (item: StudyItem): boolean =>
        isVip || isKanaItem(item) || !isThemedForestId(item.forestId);
      const outline = isVip && forestId ? await readForestOutline(database, forestId) : null;
      return {
        ...material,
        items: material.items.filter(isAllowed),
        words: material.words.filter(isAllowed),
        pool: material.pool.filter(isAllowed),
        groups: selectRoundGroups(outline?.groups ?? [], material.words),
      };
    },
    // A round without items cannot start, so it is read again when a pack is installed.
    { ...READ_ONCE, staleTime: ({ state }) => (state.data?.items.length ? "static" : Infinity) }
  );
}
