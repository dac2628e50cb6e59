import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Animated, { FadeInDown } from "react-native-reanimated";

import { useLearner } from "../../contexts/LearnerContext";
import { FRUIT_MILESTONES, listUnlockedSpecies } from "../../domain/collectibles";
import { useFruit } from "../../hooks/useRewards";
import { useSettings } from "../../hooks/useSettings";
import { useSnapshot } from "../../hooks/useSnapshot";
import { TreeArt } from "../art/TreeArt";
import { Button } from "../button/Button";
import { NOTICE_ART_WIDTH, NoticeCard } from "../card/NoticeCard";
import { Wobble } from "./Wobble";

/** Announces a newly unlocked tree species until the learner chooses or dismisses it. */
export function SpeciesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useLearner();
  const { settings, updateSettings } = useSettings();
  const seenCount = useSnapshot(store.seenSpeciesCount);
  const unlockedSpecies = listUnlockedSpecies(useFruit());
  const unlockedCount = unlockedSpecies.length;
  // Species that were unlocked before this device's first launch are not new.
  const species = unlockedSpecies.slice(seenCount ?? unlockedCount).pop();
  const isSeen = seenCount === null || species === settings.treeSpecies;

  useEffect(() => {
    if (isSeen) {
      store.seenSpeciesCount.set(unlockedCount);
    }
  }, [store, isSeen, unlockedCount]);

  if (!species || isSeen) {
    return null;
  }
  return (
    <Animated.View entering={FadeInDown}>
      <NoticeCard
        art={
          <Wobble>
            <TreeArt size="grown" species={species} width={NOTICE_ART_WIDTH} />
          </Wobble>
        }
        title={t("rewards.species.unlocked", { name: t(`rewards.speciesNames.${species}`) })}
        messages={[t("rewards.species.milestone", { fruit: FRUIT_MILESTONES[species] })]}
        onDismiss={() => store.seenSpeciesCount.set(unlockedCount)}
      >
        <Button
          variant="secondary"
          label={t("rewards.species.choose")}
          onPress={() => updateSettings({ treeSpecies: species })}
        />
      </NoticeCard>
    </Animated.View>
  );
}
