import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { useLearner } from "../../contexts/LearnerContext";
import { useServices } from "../../contexts/ServicesContext";
import type { ThemedForestId } from "../../domain/content";
import { toPercent } from "../../domain/math";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useColors } from "../../hooks/useColors";
import { useSnapshot } from "../../hooks/useSnapshot";
import { Button } from "../button/Button";
import { Icon } from "../icon/Icon";
import { ProgressBar } from "../progress/ProgressBar";
import { DoubleTapGuard } from "../screen/DoubleTapGuard";
import { Text } from "../text/Text";

type DownloadControlProps = {
  forestId: ThemedForestId;
  isLocked: boolean;
  onDownload: () => void;
};

/** The state of a forest's download, with the actions that fit it. */
export function DownloadControl({
  forestId,
  isLocked,
  onDownload,
}: DownloadControlProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { dialogs } = useServices();
  const { downloader, store } = useLearner();
  const state = useSnapshot(downloader.states)[forestId];
  const status = state?.status ?? "none";
  const ratio = state?.status === "downloading" ? state.ratio : 0;
  const isStored = status === "complete" || status === "outdated";
  const hasFailed = status === "interrupted" || status === "storageFull";
  const statusText = t(`vip.download.statuses.${isStored && isLocked ? "locked" : status}`, {
    percent: toPercent(ratio),
  });

  const [wasRequested, setWasRequested] = useState(false);
  useAnnouncement(wasRequested && (isStored || hasFailed) ? statusText : undefined);

  function requestDownload(): void {
    setWasRequested(true);
    onDownload();
  }

  function removeDownload(): void {
    // The home tab would download the text of its forest again.
    if (store.selectedForestId.getSnapshot() === forestId) {
      store.selectedForestId.set(null);
    }
    void downloader.removeDownload(forestId);
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t("vip.download.removeTitle", { name: t(`forest.names.${forestId}`) }),
      message: t("vip.download.removeMessage"),
      confirmLabel: t("vip.download.remove"),
      cancelLabel: t("common.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeDownload();
    }
  }

  return (
    <View style={[styles.control, { borderColor: colors.outline }]}>
      <View style={styles.status}>
        <Text
          role={hasFailed ? "alert" : undefined}
          variant="footnote"
          color={hasFailed ? "error" : "foregroundMuted"}
        >
          {statusText}
        </Text>
        {status === "downloading" && <ProgressBar ratio={ratio} label={statusText} />}
      </View>
      <DoubleTapGuard stateKey={status} style={styles.actions}>
        {isStored && (
          <Button
            variant="plain"
            label={t("vip.download.remove")}
            onPress={() => void confirmRemoval()}
          />
        )}
        {state && !isStored && (
          <Button variant="plain" label={t("common.cancel")} onPress={removeDownload} />
        )}
        {(!state || hasFailed) && (
          <Button
            variant="plain"
            icon={<Icon name="download" size={18} color="primary" />}
            label={t(hasFailed ? "vip.download.resume" : "vip.download.start")}
            onPress={requestDownload}
          />
        )}
      </DoubleTapGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: Spacing.medium,
    marginHorizontal: Spacing.screen,
    paddingVertical: Spacing.tiny,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  status: { flexGrow: 1, flexShrink: 1, gap: Spacing.tiny, paddingVertical: 6 },
  actions: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, marginRight: -Spacing.small },
});
