import type { UseQueryResult } from "@tanstack/react-query";

import { useLearner } from "../contexts/LearnerContext";
import { isThemedForestId } from "../domain/content";
import { isKanaItem, type StudyItem } from "../domain/studyItem";
import { readStudyMaterial, type StudyMaterial } from "../storage/content/studyMaterial";
import { isVipActive } from "../storage/learner/vip";
import { READ_ONCE, useContentQuery } from "./useContentQuery";

/** Loads a round's material, without the words that need a membership that the learner lacks. */
export function useStudyMaterial(wordIds: string[]): UseQueryResult<StudyMaterial> {
  const { store } = useLearner();
  return useContentQuery(
    ["studyMaterial", wordIds],
    async (database) => {
      const material = await readStudyMaterial(database, wordIds);
      const isVip = isVipActive(store.serverState.getSnapshot(), store.getTime());
      const isAllowed = (item: StudyItem): boolean =>
        isVip || isKanaItem(item) || !isThemedForestId(item.forestId);
      return {
        ...material,
        items: material.items.filter(isAllowed),
        words: material.words.filter(isAllowed),
      };
    },
    READ_ONCE
  );
}
