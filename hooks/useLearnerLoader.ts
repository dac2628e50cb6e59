import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";

import type { Learner } from "../contexts/LearnerContext";
import { useServices } from "../contexts/ServicesContext";
import { useSession } from "../contexts/SessionContext";
import { prepareContentCache } from "../storage/content/schema";
import type { Session } from "../storage/deviceState";
import { openLearnerStore } from "../storage/learner/openLearnerStore";
import { eraseLocalData } from "../sync/accountDeletion";
import { startLearnerRuntime, type LearnerRuntime } from "../sync/learnerRuntime";
import { CONTENT_QUERY_KEY } from "./useContentQuery";

type LoaderState = { learner?: Learner; error?: unknown };

/** Opens the learner's local data, without the network, and syncs it until the component unmounts. */
export function useLearnerLoader({ token, user }: Session): LoaderState {
  const services = useServices();
  const queryClient = useQueryClient();
  const { endSession } = useSession();
  const [state, setState] = useState<LoaderState>({});
  const handleSessionRefused = useEffectEvent(async (runtime: LearnerRuntime | undefined) => {
    if (runtime?.store.isDeletionUnconfirmed.getSnapshot()) {
      await eraseLocalData(runtime, services, user.id);
      endSession("deleted");
    } else {
      endSession("refused");
    }
  });

  useEffect(() => {
    let runtime: LearnerRuntime | undefined;
    let isCancelled = false;

    async function loadLearner(): Promise<void> {
      const [store, database] = await Promise.all([
        openLearnerStore(services.keyValueStorage, user.id, () => Date.now()),
        services.openDatabase(),
      ]);
      await prepareContentCache(database);
      if (isCancelled) {
        return;
      }
      runtime = startLearnerRuntime({
        services,
        store,
        database,
        token,
        // A late 401 for this token must not end a newer session.
        onSessionRefused: () => !isCancelled && void handleSessionRefused(runtime),
        onContentChanged: () =>
          void queryClient.invalidateQueries({ queryKey: [CONTENT_QUERY_KEY] }),
      });
      setState({ learner: { ...runtime, user } });
    }

    loadLearner().catch((error: unknown) => {
      services.errorReporter.reportError(error);
      setState({ error });
    });
    return () => {
      isCancelled = true;
      void runtime?.stop();
      queryClient.clear();
    };
  }, [services, queryClient, token, user]);

  return state;
}
