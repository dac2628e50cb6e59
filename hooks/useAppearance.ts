import {
  COMPANION_IDS,
  TREE_SPECIES,
  type CompanionId,
  type TreeSpecies,
} from "../domain/collectibles";
import { useSettings } from "./useSettings";

/** Returns the chosen companion and species, or the default for an id that this version lacks. */
export function useAppearance(): { companionId: CompanionId; treeSpecies: TreeSpecies } {
  const { settings } = useSettings();
  return {
    companionId: COMPANION_IDS.find((id) => id === settings.companionId) ?? COMPANION_IDS[0],
    treeSpecies: TREE_SPECIES.find((id) => id === settings.treeSpecies) ?? TREE_SPECIES[0],
  };
}
