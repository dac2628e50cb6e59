import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";

import { Spacing } from "../../constants/Layout";
import type { TreeSpecies } from "../../domain/collectibles";
import type { ForestId } from "../../domain/content";
import type { TreeSize } from "../../domain/tree";
import { LandscapeRow } from "../art/LandscapeRow";
import { TreeArt } from "../art/TreeArt";
import { Card } from "../card/Card";
import { ROW_HEIGHT } from "../forest/ForestRow";
import { Tile } from "../tile/Tile";

const BANNER_HEIGHT = 124;
const TREE_WIDTH = 82;

type Motif = { sample: string; species: TreeSpecies; size: TreeSize };

const MOTIFS: Record<ForestId, Motif> = {
  personal: { sample: "言葉", species: "persimmon", size: "grown" },
  beginner: { sample: "あア", species: "persimmon", size: "young" },
  kanji: { sample: "漢字", species: "cherry", size: "grown" },
  idioms: { sample: "猫の手", species: "maple", size: "grown" },
  loanwords: { sample: "カフェ", species: "persimmon", size: "grown" },
  homophones: { sample: "橋・箸", species: "ginkgo", size: "grown" },
  advanced: { sample: "語彙", species: "persimmon", size: "mature" },
};

type ForestBannerProps = {
  forestId: ForestId;
  /** Replaces the tile with the forest's sample text. */
  figure?: ReactNode;
};

/** A card without padding, so that its banner reaches the edges. */
export function BannerCard(props: ViewProps): ReactElement {
  return <Card {...props} style={styles.card} />;
}

/** The horizon of a forest's landscape, as wide as a card. */
export function ForestBanner({ forestId, figure }: ForestBannerProps): ReactElement {
  const width = useWindowDimensions().width - 2 * Spacing.screen;
  const { sample, species, size } = MOTIFS[forestId];
  return (
    <View aria-hidden style={styles.banner}>
      <View style={styles.landscape}>
        <LandscapeRow forestId={forestId} rowIndex={0} width={width} height={ROW_HEIGHT} />
      </View>
      <View style={styles.figure}>{figure ?? <Tile text={sample} size={44} />}</View>
      <View style={styles.tree}>
        <TreeArt size={size} species={species} width={TREE_WIDTH} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: 0, overflow: "hidden" },
  banner: { height: BANNER_HEIGHT, overflow: "hidden" },
  landscape: { position: "absolute", top: Spacing.screen, left: 0 },
  figure: { position: "absolute", left: Spacing.screen, bottom: Spacing.small },
  tree: { position: "absolute", right: Spacing.tiny, bottom: 0 },
});
