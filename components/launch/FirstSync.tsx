import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import { useSession } from "../../contexts/SessionContext";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useSnapshot } from "../../hooks/useSnapshot";
import { ScreenFrame } from "../screen/ScreenFrame";
import { LoadingState } from "../status/LoadingState";
import { MessageState } from "../status/MessageState";

/** Shown once per account and device: until the first pull, a new account looks like any other. */
export function FirstSync(): ReactElement {
  const { t } = useTranslation();
  const learner = useLearner();
  const { endSession } = useSession();
  const isOffline = useSnapshot(learner.isOffline);
  const syncErrorMessage = useErrorMessage(useSnapshot(learner.scheduler.lastError));
  const errorMessage = isOffline ? t("common.errors.connection") : syncErrorMessage;
  const isSyncing = useSnapshot(learner.scheduler.isSyncing);
  return (
    <ScreenFrame>
      {errorMessage ? (
        <MessageState
          title={t("common.store.restoring")}
          message={errorMessage}
          actions={[
            {
              label: t("common.retry"),
              isBusy: isSyncing,
              onPress: () => void learner.scheduler.syncNow(),
            },
            { label: t("account.signOut"), variant: "plain", onPress: () => endSession("signOut") },
          ]}
        />
      ) : (
        <LoadingState message={t("common.store.restoring")} />
      )}
    </ScreenFrame>
  );
}
