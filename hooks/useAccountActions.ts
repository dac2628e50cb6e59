import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { readBody } from "../api/client";
import { useLearner } from "../contexts/LearnerContext";
import { useServices } from "../contexts/ServicesContext";
import { useSession } from "../contexts/SessionContext";
import { isLearnerVip } from "../storage/learner/vip";
import { eraseLocalData, requestAccountDeletion } from "../sync/accountDeletion";
import { createUploadChannels } from "../sync/uploadChannels";

const EXPORT_FILE_NAME = "mebae-data.json";

type AccountAction = UseMutationResult<void, Error, void>;

/** Syncs first, so that the export has this device's answers too. */
export function useDataExport(): AccountAction {
  const { api, scheduler } = useLearner();
  const { sharing } = useServices();
  return useMutation({
    async mutationFn() {
      await scheduler.syncNow();
      const syncError = scheduler.lastError.getSnapshot();
      if (syncError) {
        throw syncError;
      }
      const json = await readBody(api.GET("/account/export", { parseAs: "text" }));
      await sharing.shareJson(EXPORT_FILE_NAME, json);
    },
  });
}

/** Tries to sync, then asks for confirmation with a warning about whatever is still unsynced. */
export function useSignOut(): AccountAction {
  const { t } = useTranslation();
  const { api, scheduler, store } = useLearner();
  const { dialogs } = useServices();
  const { endSession } = useSession();

  function getMessage(): string {
    const answerCount = store.outbox.listUnsynced().length;
    if (answerCount > 0) {
      return t("account.signOutDialog.unsyncedAnswers", { count: answerCount });
    }
    return createUploadChannels(store, api).some((channel) => channel.hasUnsyncedRecords())
      ? t("account.signOutDialog.unsyncedChanges")
      : t("account.signOutDialog.synced");
  }

  return useMutation({
    async mutationFn() {
      await scheduler.syncNow();
      const isConfirmed = await dialogs.requestConfirmation({
        title: t("account.signOutDialog.title"),
        message: getMessage(),
        confirmLabel: t("account.signOut"),
        cancelLabel: t("common.cancel"),
      });
      if (isConfirmed) {
        endSession("signOut");
      }
    },
  });
}

export function useAccountDeletion(): AccountAction {
  const { t } = useTranslation();
  const learner = useLearner();
  const services = useServices();
  const { endSession } = useSession();

  function getMessage(): string {
    const { store } = learner;
    const message = t("account.deletion.message");
    return isLearnerVip(store) ? `${message}\n\n${t("account.deletion.billing")}` : message;
  }

  return useMutation({
    async mutationFn() {
      const isConfirmed = await services.dialogs.requestConfirmation({
        title: t("account.deletion.title"),
        message: getMessage(),
        confirmLabel: t("account.deletion.action"),
        cancelLabel: t("common.cancel"),
        isDestructive: true,
      });
      if (isConfirmed) {
        await requestAccountDeletion(learner);
        await eraseLocalData(learner, services, learner.user.id);
        endSession("deleted");
      }
    },
  });
}
