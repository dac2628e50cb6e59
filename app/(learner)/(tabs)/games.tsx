import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GameGrid } from "../../../components/games/GameGrid";
import { TabScreen, TabScrollContent } from "../../../components/screen/TabScreen";
import { QueryStatus } from "../../../components/status/QueryStatus";
import { useGameEligibility } from "../../../hooks/useGameEligibility";

export default function GamesScreen(): ReactElement {
  const { t } = useTranslation();
  const { pendingQuery, isEligible } = useGameEligibility();
  return (
    <TabScreen title={t("common.tabs.games")}>
      {pendingQuery ? (
        <QueryStatus query={pendingQuery} />
      ) : (
        <TabScrollContent>
          <GameGrid isEligible={isEligible} />
        </TabScrollContent>
      )}
    </TabScreen>
  );
}
