import { useQuery } from "@tanstack/react-query";

import { readBody } from "../api/client";
import { useLearner } from "../contexts/LearnerContext";
import { useLocale } from "../contexts/LocaleContext";
import type { ForestCatalog } from "../storage/learner/deviceValues";
import { useSnapshot } from "./useSnapshot";

/** Returns the stored word counts and sizes of the forests, and refreshes them while online. */
export function useForestCatalog(): ForestCatalog {
  const { api, store, isOffline } = useLearner();
  const { locale } = useLocale();
  useQuery({
    queryKey: ["forestCatalog", locale],
    async queryFn() {
      const { forests } = await readBody(api.GET("/forests", { params: { query: { locale } } }));
      store.forestCatalog.set(forests);
      return forests;
    },
    enabled: !useSnapshot(isOffline),
  });
  return useSnapshot(store.forestCatalog);
}
