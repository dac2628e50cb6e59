import { isVipPack } from "../storage/content/contentIndex";
import { useContentIndex } from "./useContentQuery";
import { useIsVip } from "./useLearnerData";

/** Returns a check that a word or kana item is cached and that the learner may study it. */
export function useWordAvailability(): (wordId: string) => boolean {
  const { data: index } = useContentIndex();
  const isVip = useIsVip();
  return (wordId) => {
    const packId = index?.packIdByWordId.get(wordId);
    return packId !== undefined && (isVip || !isVipPack(packId));
  };
}
