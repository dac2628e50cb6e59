import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import type { ForestId } from "../../domain/content";
import { useColors } from "../../hooks/useColors";
import { useProgress } from "../../hooks/useLearnerData";
import { useSelectedForestId } from "../../hooks/useSelectedForestId";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { ProgressRing } from "../progress/ProgressRing";
import { Text } from "../text/Text";
import { BannerCard, ForestBanner } from "./ForestBanner";

type ForestCardProps = {
  forestId: ForestId;
  /** Empty while the forest's content is not on the device. */
  wordIds: readonly string[];
  /** The word count and size. */
  detail?: string;
  isLocked?: boolean;
  onPress: () => void;
  /** Controls below the pressable part. */
  children?: ReactNode;
};

function Badge({ isLocked }: { isLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: isLocked ? colors.accent : colors.primary }]}>
      <Icon name={isLocked ? "lock" : "check"} size={15} color="onPrimary" />
      <Text variant="footnote" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {t(isLocked ? "vip.forests.locked" : "vip.forests.current")}
      </Text>
    </View>
  );
}

export function ForestCard({
  forestId,
  wordIds,
  detail,
  isLocked = false,
  onPress,
  children,
}: ForestCardProps): ReactElement {
  const { t } = useTranslation();
  const progress = useProgress();
  const isSelected = useSelectedForestId() === forestId;
  const startedCount = wordIds.filter((wordId) => progress.has(wordId)).length;
  return (
    <BannerCard testID={`forest-card-${forestId}`}>
      <Touchable onPress={onPress}>
        <ForestBanner forestId={forestId} />
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text variant="title">{t(`forest.names.${forestId}`)}</Text>
            <Text variant="subhead">{t(`vip.forests.descriptions.${forestId}`)}</Text>
            {detail ? (
              <Text variant="footnote" color="foregroundMuted">
                {detail}
              </Text>
            ) : null}
          </View>
          {startedCount > 0 && (
            <ProgressRing ratio={startedCount / wordIds.length} label={t("common.progress")} />
          )}
        </View>
        {(isLocked || isSelected) && <Badge isLocked={isLocked} />}
      </Touchable>
      {children}
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.medium,
    paddingHorizontal: Spacing.screen,
    paddingVertical: Spacing.medium,
  },
  texts: { flex: 1, gap: 2 },
  badge: {
    position: "absolute",
    top: Spacing.medium,
    left: Spacing.screen,
    flexDirection: "row",
    alignItems: "center",
    gap: Spacing.tiny,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: Radius.pill,
  },
});
