import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChestView } from "../../components/rewards/ChestView";
import { StackScreen } from "../../components/screen/StackScreen";
import { useChestState } from "../../hooks/useRewards";

export default function ChestScreen(): ReactElement {
  const { t } = useTranslation();
  const chest = useChestState();
  return (
    <StackScreen title={t("rewards.chest.title")}>
      <ChestView chest={chest} />
    </StackScreen>
  );
}
