import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CompanionsSection } from "../../../components/rewards/CompanionsSection";
import { MockTestSection } from "../../../components/scores/MockTestSection";
import { TabScreen, TabScrollContent } from "../../../components/screen/TabScreen";
import { PlanStatusCard } from "../../../components/stats/PlanStatusCard";
import { PlanTarget } from "../../../components/stats/PlanTarget";
import { StatsSummarySection } from "../../../components/stats/StatsSummarySection";

export default function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("common.tabs.progress")} accessory={<PlanTarget />}>
      <TabScrollContent>
        <PlanStatusCard />
        <MockTestSection />
        <StatsSummarySection />
        <CompanionsSection />
      </TabScrollContent>
    </TabScreen>
  );
}
