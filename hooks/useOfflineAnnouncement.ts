import { useTranslation } from "react-i18next";

import { useLearner } from "../contexts/LearnerContext";
import { useAnnouncement } from "./useAnnouncement";
import { useSnapshot } from "./useSnapshot";

/** Announces a lost connection once. The banner would repeat it, because every screen mounts one. */
export function useOfflineAnnouncement(): void {
  const { t } = useTranslation();
  const isOffline = useSnapshot(useLearner().isOffline);
  useAnnouncement(isOffline ? t("common.offline") : undefined);
}
