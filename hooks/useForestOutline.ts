import {
  readForestOutline,
  type ForestOutline,
  type SharedForestId,
} from "../storage/content/packs";
import { useContentQuery } from "./useContentQuery";

const EMPTY_OUTLINE: ForestOutline = { requiredLevels: [], groups: [], kanaItems: [] };

/** Returns an empty outline until the forest's pack is cached and read. */
export function useForestOutline(forestId: SharedForestId): ForestOutline {
  const { data: outline } = useContentQuery(["forestOutline", forestId], (database) =>
    readForestOutline(database, forestId)
  );
  return outline ?? EMPTY_OUTLINE;
}
