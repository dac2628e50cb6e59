import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import type { ThemedForestId, WordGroup } from "../../domain/content";
import { listGroupWordIds, listUpcomingGroups } from "../../domain/themed/groups";
import { planThemedWork } from "../../domain/themed/themedWork";
import { getStudyHref } from "../../hooks/navigation";
import { useProgress } from "../../hooks/useLearnerData";
import { useNow } from "../../hooks/useNow";
import { TodayCard } from "../forest/TodayCard";
import { Text } from "../text/Text";
import { Tile } from "../tile/Tile";

const UPCOMING_GROUP_COUNT = 3;

type ThemedTodayCardProps = { forestId: ThemedForestId; groups: WordGroup[] };

export function ThemedTodayCard({ forestId, groups }: ThemedTodayCardProps): ReactElement {
  const { t } = useTranslation();
  const progress = useProgress();
  const now = useNow();
  const { nextActivity, ...counts } = planThemedWork(listGroupWordIds(groups), progress, now);
  const isRequired = counts.newCount + counts.reviewCount > 0;
  const upcomingGroups = listUpcomingGroups(groups, progress).slice(0, UPCOMING_GROUP_COUNT);
  return (
    <TodayCard
      {...counts}
      detail={t(`forest.names.${forestId}`)}
      action={
        nextActivity && {
          label: t(isRequired ? "forest.today.start" : "forest.today.parts.newWords"),
          onPress: () => router.navigate(getStudyHref({ ...nextActivity, forestId })),
        }
      }
    >
      {upcomingGroups.length > 0 && (
        <View style={styles.upcoming}>
          <Text variant="footnote" color="foregroundMuted">
            {[t("vip.study.upNext"), upcomingGroups[0]?.level].filter(Boolean).join(" · ")}
          </Text>
          {upcomingGroups.map(({ label }) => (
            <Tile key={label} text={label} size={38} />
          ))}
        </View>
      )}
    </TodayCard>
  );
}

const styles = StyleSheet.create({
  upcoming: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: Spacing.small },
});
