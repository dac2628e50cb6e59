import { useLearner } from "../contexts/LearnerContext";
import { readStrokes } from "../storage/content/kanji";
import { cacheStrokes } from "../sync/strokes";
import { useContentQuery } from "./useContentQuery";
import { useSnapshot } from "./useSnapshot";

type StrokesState = { paths: string[] | undefined; isLoading: boolean };

/** Reads a kanji's strokes from the cache, and downloads missing ones once the device is online. */
export function useStrokes(character: string): StrokesState {
  const learner = useLearner();
  const isOffline = useSnapshot(learner.isOffline);
  const cached = useContentQuery(["strokes", character], (database) =>
    readStrokes(database, [character])
  );
  const downloaded = useContentQuery(
    ["downloadedStrokes", character],
    async (database) => {
      await cacheStrokes(learner.api, database, [character]);
      return readStrokes(database, [character]);
    },
    { enabled: cached.data?.length === 0 && !isOffline }
  );
  return {
    paths: (cached.data?.[0] ?? downloaded.data?.[0])?.paths,
    isLoading: cached.isLoading || downloaded.isLoading,
  };
}
