import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  COMPANION_IDS,
  getShardMilestone,
  listUnlockedCompanions,
} from "../../domain/collectibles";
import { useAppearance } from "../../hooks/useAppearance";
import { useShardCount } from "../../hooks/useRewards";
import { useSettings } from "../../hooks/useSettings";
import { CompanionArt } from "../art/CompanionArt";
import { Section } from "../card/Section";
import { CollectibleGrid, type Collectible } from "./CollectibleGrid";
import { IdleCompanion } from "./IdleCompanion";

const ART_WIDTH = 68;

export function CompanionPicker(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useSettings();
  const selectedId = useAppearance().companionId;
  const shardCount = useShardCount();
  const unlockedIds = listUnlockedCompanions(shardCount);

  const collectibles = COMPANION_IDS.map((companionId): Collectible => {
    const isSelected = companionId === selectedId;
    // The selection stays when another device's claim replaces the shard that unlocked it.
    const isLocked = !isSelected && !unlockedIds.includes(companionId);
    return {
      name: t(`rewards.companionNames.${companionId}`),
      art: isSelected ? (
        <IdleCompanion companionId={companionId} width={ART_WIDTH} />
      ) : (
        <CompanionArt companionId={companionId} width={ART_WIDTH} isLocked={isLocked} />
      ),
      requirement: isLocked
        ? t("rewards.missingShards", { count: getShardMilestone(companionId) - shardCount })
        : null,
      isSelected,
      onSelect: () => updateSettings({ companionId }),
    };
  });
  return (
    <Section
      title={t("rewards.unlockedCount", {
        unlockedCount: unlockedIds.length,
        total: COMPANION_IDS.length,
      })}
    >
      <CollectibleGrid
        label={t("rewards.companions")}
        columnCount={3}
        collectibles={collectibles}
      />
    </Section>
  );
}
