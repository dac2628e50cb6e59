import { useMutation } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LearnerProvider } from "../../contexts/LearnerContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSession } from "../../contexts/SessionContext";
import { useLearnerLoader } from "../../hooks/useLearnerLoader";
import type { Session } from "../../storage/deviceState";
import {
  discardUnreadableData,
  NewerFormatError,
  UnreadableDataError,
} from "../../storage/learner/openLearnerStore";
import type { ButtonProps } from "../button/Button";
import { ScreenFrame } from "../screen/ScreenFrame";
import { LoadingState } from "../status/LoadingState";
import { MessageState } from "../status/MessageState";

type LoadFailureProps = { error: unknown; userId: string; onRetry: () => void };

function LoadFailure({ error, userId, onRetry }: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  const { keyValueStorage } = useServices();
  const { endSession } = useSession();
  const discard = useMutation({
    mutationFn: (cause: UnreadableDataError) =>
      discardUnreadableData(keyValueStorage, userId, cause),
    onSettled: onRetry,
  });
  const actions: ButtonProps[] = [
    { label: t("common.retry"), variant: "surface", onPress: onRetry },
    { label: t("account.signOut"), variant: "plain", onPress: () => endSession("signOut") },
  ];

  if (error instanceof UnreadableDataError) {
    const restoreAction = {
      label: t("common.store.restore"),
      onPress: () => discard.mutate(error),
    };
    return (
      <MessageState
        title={t("common.store.unreadableTitle")}
        message={t("common.store.unreadableMessage")}
        actions={[restoreAction, ...actions]}
      />
    );
  }
  const message = t(
    error instanceof NewerFormatError ? "common.store.newerFormat" : "common.errors.unexpected"
  );
  return <MessageState title={t("common.errors.title")} message={message} actions={actions} />;
}

type LearnerLoaderProps = { session: Session; onRetry: () => void; children: ReactNode };

/** Provides the learner's data to `children` once it is open. Remount it to try again. */
export function LearnerLoader({ session, onRetry, children }: LearnerLoaderProps): ReactElement {
  const { learner, error } = useLearnerLoader(session);
  if (learner) {
    return <LearnerProvider value={learner}>{children}</LearnerProvider>;
  }
  return (
    <ScreenFrame>
      {error ? (
        <LoadFailure error={error} userId={session.user.id} onRetry={onRetry} />
      ) : (
        <LoadingState />
      )}
    </ScreenFrame>
  );
}
