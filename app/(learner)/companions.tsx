import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CompanionPicker } from "../../components/rewards/CompanionPicker";
import { ShardProgress } from "../../components/rewards/ShardProgress";
import { SpeciesPicker } from "../../components/rewards/SpeciesPicker";
import { ScrollContent } from "../../components/screen/ScrollContent";
import { StackScreen } from "../../components/screen/StackScreen";

export default function CompanionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("rewards.companions")}>
      <ScrollContent>
        <ShardProgress hasHelp />
        <CompanionPicker />
        <SpeciesPicker />
      </ScrollContent>
    </StackScreen>
  );
}
