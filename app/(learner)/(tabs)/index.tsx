import type { ReactElement } from "react";

import { BeginnerForest } from "../../../components/beginner/BeginnerForest";
import { ForestTitle } from "../../../components/forest/ForestTitle";
import { PersonalForest } from "../../../components/forest/PersonalForest";
import { RewardCounters } from "../../../components/rewards/RewardCounters";
import { TabScreen } from "../../../components/screen/TabScreen";
import { ThemedForest } from "../../../components/themed/ThemedForest";
import { isThemedForestId } from "../../../domain/content";
import { usePlan } from "../../../hooks/useLearnerData";
import { useSelectedForestId } from "../../../hooks/useSelectedForestId";

export default function ForestScreen(): ReactElement {
  const forestId = useSelectedForestId();
  const plan = usePlan();
  return (
    <TabScreen title={<ForestTitle />} accessory={<RewardCounters />}>
      {forestId === "personal" && plan && <PersonalForest plan={plan} />}
      {forestId === "beginner" && <BeginnerForest />}
      {isThemedForestId(forestId) && <ThemedForest forestId={forestId} />}
    </TabScreen>
  );
}
