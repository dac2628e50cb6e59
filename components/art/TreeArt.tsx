import type { ReactElement } from "react";

import type { TreeSpecies } from "../../domain/collectibles";
import type { TreeSize } from "../../domain/tree";
import { FigureFrame } from "./FigureFrame";
import { GroundShadow } from "./GroundShadow";
import { CHERRY_DRAWINGS } from "./trees/Cherry";
import { GINKGO_DRAWINGS } from "./trees/Ginkgo";
import { MAPLE_DRAWINGS } from "./trees/Maple";
import { PERSIMMON_DRAWINGS } from "./trees/Persimmon";
import type { SpeciesDrawings } from "./trees/types";
import { UnstartedTree } from "./trees/UnstartedTree";

const DRAWINGS: Record<TreeSpecies, SpeciesDrawings> = {
  persimmon: PERSIMMON_DRAWINGS,
  cherry: CHERRY_DRAWINGS,
  maple: MAPLE_DRAWINGS,
  ginkgo: GINKGO_DRAWINGS,
};

const SHADOW_RADII: Record<TreeSize, number> = {
  unstarted: 24,
  sapling: 22,
  young: 28,
  grown: 38,
  mature: 42,
};

type TreeArtProps = { size: TreeSize; species: TreeSpecies; width: number };

export function TreeArt({ size, species, width }: TreeArtProps): ReactElement {
  const Drawing = size === "unstarted" ? UnstartedTree : DRAWINGS[species][size];
  return (
    <FigureFrame width={width}>
      <GroundShadow radius={SHADOW_RADII[size]} />
      <Drawing />
    </FigureFrame>
  );
}
