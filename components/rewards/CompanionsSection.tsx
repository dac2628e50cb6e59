import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Spacing } from "../../constants/Layout";
import {
  COMPANION_IDS,
  findNextCompanion,
  listUnlockedCompanions,
  SHARDS_PER_COMPANION,
} from "../../domain/collectibles";
import { useShardCount } from "../../hooks/useRewards";
import { CompanionArt } from "../art/CompanionArt";
import { Touchable } from "../button/Touchable";
import { Card } from "../card/Card";
import { Section } from "../card/Section";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

const PREVIEW_COUNT = 3;
const MAX_ART_WIDTH = 60;

/** The latest companions and the next one to unlock. It opens the Companions screen. */
export function CompanionsSection(): ReactElement {
  const { t } = useTranslation();
  const artWidth = Math.min(MAX_ART_WIDTH, useWindowDimensions().width / 7);
  const shardCount = useShardCount();
  const unlockedIds = listUnlockedCompanions(shardCount);
  const previewIds = COMPANION_IDS.slice(0, Math.max(PREVIEW_COUNT, unlockedIds.length + 1)).slice(
    -PREVIEW_COUNT
  );
  const title = t("rewards.companions");
  const status = findNextCompanion(shardCount)
    ? t("rewards.shardProgress", {
        collectedCount: shardCount % SHARDS_PER_COMPANION,
        total: SHARDS_PER_COMPANION,
      })
    : t("rewards.unlockedCount", {
        unlockedCount: unlockedIds.length,
        total: COMPANION_IDS.length,
      });
  return (
    <Section title={title}>
      <Touchable aria-label={`${title}, ${status}`} onPress={() => router.navigate("/companions")}>
        <Card style={styles.card}>
          {previewIds.map((companionId) => (
            <CompanionArt
              key={companionId}
              companionId={companionId}
              width={artWidth}
              isLocked={!unlockedIds.includes(companionId)}
            />
          ))}
          <Text
            variant="footnote"
            color="foregroundMuted"
            maxFontSizeMultiplier={1.4}
            style={styles.status}
          >
            {status}
          </Text>
          <Icon name="forward" size={16} />
        </Card>
      </Touchable>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: Spacing.small },
  status: { flex: 1, textAlign: "right" },
});
