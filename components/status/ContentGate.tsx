import {
  Fragment,
  useEffect,
  useEffectEvent,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import { useContentIndex } from "../../hooks/useContentQuery";
import { useSnapshot } from "../../hooks/useSnapshot";
import type { PackId } from "../../storage/content/packs";
import { LoadingState } from "./LoadingState";
import { MessageState } from "./MessageState";
import { QueryStatus } from "./QueryStatus";

type ContentGateProps = {
  packIds: PackId[];
  /** Wraps the loading and offline states, for a screen whose children draw their own frame. */
  Frame?: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
};

export function MissingContentState(): ReactElement {
  const { t } = useTranslation();
  const { scheduler } = useLearner();
  const isSyncing = useSnapshot(scheduler.isSyncing);
  return (
    <MessageState
      title={t("common.content.missingTitle")}
      message={t("common.content.missingMessage")}
      actions={[
        { label: t("common.retry"), isBusy: isSyncing, onPress: () => void scheduler.syncNow() },
      ]}
    />
  );
}

function PackRequest({ packIds }: { packIds: PackId[] }): ReactElement {
  const { t } = useTranslation();
  const learner = useLearner();
  const status = useSnapshot(learner.content.status);
  const isOffline = useSnapshot(learner.isOffline);
  const requestPacks = useEffectEvent(() => void learner.content.requestPacks(packIds));
  useEffect(() => requestPacks(), []);
  return isOffline || status === "failed" ? (
    <MissingContentState />
  ) : (
    <LoadingState message={t("common.content.downloading")} />
  );
}

/** Renders `children` once `packIds` are cached, and downloads those packs first until then. */
export function ContentGate({ packIds, Frame = Fragment, children }: ContentGateProps): ReactNode {
  const index = useContentIndex();
  if (!index.data) {
    return (
      <Frame>
        <QueryStatus query={index} />
      </Frame>
    );
  }
  if (!packIds.every((packId) => index.data.packs.has(packId))) {
    return (
      <Frame>
        <PackRequest key={packIds.join()} packIds={packIds} />
      </Frame>
    );
  }
  return children;
}
