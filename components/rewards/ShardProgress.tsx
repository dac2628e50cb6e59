import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { findNextCompanion, SHARDS_PER_COMPANION } from "../../domain/collectibles";
import { ANSWERS_PER_CHEST } from "../../domain/rewards";
import { useShardCount } from "../../hooks/useRewards";
import { CompanionArt } from "../art/CompanionArt";
import { ShardArt } from "../art/ShardArt";
import { NOTICE_ART_WIDTH, NoticeCard } from "../card/NoticeCard";
import { Text } from "../text/Text";

/** The shards collected for the next companion. Renders nothing once all are unlocked. */
export function ShardProgress({ hasHelp = false }: { hasHelp?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const shardCount = useShardCount();
  const companionId = findNextCompanion(shardCount);
  if (!companionId) {
    return null;
  }
  const collectedCount = shardCount % SHARDS_PER_COMPANION;
  return (
    <NoticeCard
      art={<CompanionArt companionId={companionId} width={NOTICE_ART_WIDTH} isLocked />}
      title={t("rewards.nextCompanion", { name: t(`rewards.companionNames.${companionId}`) })}
      messages={[t("rewards.shardProgress", { collectedCount, total: SHARDS_PER_COMPANION })]}
    >
      <View style={styles.shards}>
        {Array.from({ length: SHARDS_PER_COMPANION }, (_, index) => (
          <View key={index} style={index >= collectedCount && styles.missing}>
            <ShardArt size={24} />
          </View>
        ))}
      </View>
      {hasHelp && (
        <Text variant="footnote" color="foregroundMuted">
          {t("rewards.unlockHelp", {
            answerCount: ANSWERS_PER_CHEST,
            shardCount: SHARDS_PER_COMPANION,
          })}
        </Text>
      )}
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  shards: { flexDirection: "row", justifyContent: "space-between" },
  missing: { opacity: 0.2 },
});
