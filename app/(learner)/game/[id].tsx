import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { GameSession } from "../../../components/games/GameSession";
import { StackScreen } from "../../../components/screen/StackScreen";
import { QueryStatus } from "../../../components/status/QueryStatus";
import { isGameId } from "../../../domain/games/round";
import { useGameEligibility } from "../../../hooks/useGameEligibility";

export default function GameScreen(): ReactElement {
  const { id } = useLocalSearchParams();
  const { pendingQuery, isEligible } = useGameEligibility();
  if (!isGameId(id)) {
    return <Redirect href="/games" />;
  }
  if (pendingQuery) {
    return (
      <StackScreen>
        <QueryStatus query={pendingQuery} />
      </StackScreen>
    );
  }
  return <GameSession key={id} gameId={id} isEligible={(wordId) => isEligible(id, wordId)} />;
}
