import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FRUIT_MILESTONES, TREE_SPECIES } from "../../domain/collectibles";
import { useAppearance } from "../../hooks/useAppearance";
import { useFruit } from "../../hooks/useRewards";
import { useSettings } from "../../hooks/useSettings";
import { TreeArt } from "../art/TreeArt";
import { Section } from "../card/Section";
import { CollectibleGrid, type Collectible } from "./CollectibleGrid";

export function SpeciesPicker(): ReactElement {
  const { t } = useTranslation();
  const { updateSettings } = useSettings();
  const { treeSpecies } = useAppearance();
  const fruit = useFruit();

  const collectibles = TREE_SPECIES.map((species): Collectible => {
    const isSelected = species === treeSpecies;
    const missingFruit = FRUIT_MILESTONES[species] - fruit;
    const isLocked = !isSelected && missingFruit > 0;
    return {
      name: t(`rewards.speciesNames.${species}`),
      art: (
        <View style={isLocked && styles.locked}>
          <TreeArt size="grown" species={species} width={92} />
        </View>
      ),
      requirement: isLocked ? t("rewards.species.missingFruit", { fruit: missingFruit }) : null,
      isSelected,
      onSelect: () => updateSettings({ treeSpecies: species }),
    };
  });
  const title = t("rewards.species.title");
  return (
    <Section title={title} note={t("rewards.species.help", { fruit })}>
      <CollectibleGrid label={title} columnCount={2} collectibles={collectibles} />
    </Section>
  );
}

const styles = StyleSheet.create({ locked: { opacity: 0.35 } });
