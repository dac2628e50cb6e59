import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import type { ThemedForestId } from "../../domain/content";
import { listGroupWordIds } from "../../domain/themed/groups";
import { useForestOutline } from "../../hooks/useForestOutline";
import { useIsVip } from "../../hooks/useLearnerData";
import type { ForestCatalog } from "../../storage/learner/deviceValues";
import { DownloadControl } from "./DownloadControl";
import { ForestCard } from "./ForestCard";
import { useForestSelection } from "./useForestSelection";

const BYTES_PER_MEGABYTE = 1_000_000;

type ThemedForestCardProps = { forestId: ThemedForestId; catalog: ForestCatalog };

/** Rounds up to one decimal, so that no forest shows as 0 MB. */
function toMegabytes(sizeBytes: number): number {
  return Math.ceil((10 * sizeBytes) / BYTES_PER_MEGABYTE) / 10;
}

function openMembership(): void {
  router.navigate("/membership");
}

export function ThemedForestCard({ forestId, catalog }: ThemedForestCardProps): ReactElement {
  const { t } = useTranslation();
  const { downloader } = useLearner();
  const isLocked = !useIsVip();
  const { groups } = useForestOutline(forestId);
  const selectForest = useForestSelection();
  const forest = catalog.find(({ id }) => id === forestId);
  const startDownload = (): void => void downloader.startDownload(forestId, forest?.sizeBytes ?? 0);
  const details = forest && [
    t("common.wordCount", { count: forest.wordCount }),
    t("vip.download.size", { megabytes: toMegabytes(forest.sizeBytes) }),
  ];
  return (
    <ForestCard
      forestId={forestId}
      wordIds={listGroupWordIds(groups)}
      detail={details?.join(" · ")}
      isLocked={isLocked}
      onPress={isLocked ? openMembership : () => selectForest(forestId)}
    >
      <DownloadControl
        forestId={forestId}
        isLocked={isLocked}
        onDownload={isLocked ? openMembership : startDownload}
      />
    </ForestCard>
  );
}
