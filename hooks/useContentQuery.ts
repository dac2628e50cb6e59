import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";

import { useLearner } from "../contexts/LearnerContext";
import type { SqlDatabase } from "../services/sqlDatabase";
import { readContentIndex, type ContentIndex } from "../storage/content/contentIndex";

export const CONTENT_QUERY_KEY = "content";

/** Query options for the material of an exercise, which must not change while it runs. */
export const READ_ONCE = { staleTime: "static", gcTime: 0 } as const;

/** Reads from the content cache, and reads again whenever a pack is installed. */
export function useContentQuery<Data>(
  key: unknown[],
  read: (database: SqlDatabase) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, "placeholderData" | "gcTime" | "staleTime" | "enabled">
): UseQueryResult<Data> {
  const { database } = useLearner();
  return useQuery({
    queryKey: [CONTENT_QUERY_KEY, ...key],
    queryFn: () => read(database),
    staleTime: Infinity,
    structuralSharing: false,
    ...options,
  });
}

export function useContentIndex(): UseQueryResult<ContentIndex> {
  return useContentQuery(["index"], readContentIndex);
}
