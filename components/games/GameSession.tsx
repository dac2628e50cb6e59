import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import { useServices } from "../../contexts/ServicesContext";
import { GAME_ROUND_SIZE, selectRoundWordIds } from "../../domain/games/round";
import type { GameId } from "../../domain/learner";
import { useContentQuery } from "../../hooks/useContentQuery";
import { useStudyMaterial } from "../../hooks/useStudyMaterial";
import { readAllKanji } from "../../storage/content/kanji";
import { StackScreen } from "../screen/StackScreen";
import { ContentGate, MissingContentState } from "../status/ContentGate";
import { QueryStatus } from "../status/QueryStatus";
import { GameRound } from "./GameRound";
import { TooFewWordsState } from "./TooFewWordsState";

type RoundLoaderProps = { gameId: GameId; wordIds: string[]; onReplay: () => void };

function RoundLoader({ gameId, wordIds, onReplay }: RoundLoaderProps): ReactElement {
  const needsAllKanji = gameId === "kanji";
  const material = useStudyMaterial(wordIds);
  const allKanji = useContentQuery(
    ["allKanjiByCharacter"],
    async (database) =>
      new Map((await readAllKanji(database)).map((kanji) => [kanji.character, kanji])),
    { enabled: needsAllKanji }
  );

  if (!material.data || (needsAllKanji && !allKanji.data)) {
    return (
      <StackScreen>
        <QueryStatus query={material.data ? allKanji : material} />
      </StackScreen>
    );
  }
  if (material.data.words.length === 0) {
    return (
      <StackScreen>
        <MissingContentState />
      </StackScreen>
    );
  }
  const kanjiByCharacter = (needsAllKanji && allKanji.data) || material.data.kanjiByCharacter;
  return (
    <GameRound
      gameId={gameId}
      material={{ ...material.data, kanjiByCharacter }}
      onReplay={onReplay}
    />
  );
}

type GameSessionProps = { gameId: GameId; isEligible: (wordId: string) => boolean };

/** Consecutive rounds of one game. A round's words are fixed when it starts. */
export function GameSession({ gameId, isEligible }: GameSessionProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useLearner();
  const { random } = useServices();

  function selectWordIds(previousWordIds: string[]): string[] {
    const records = store.progress.list().filter(({ wordId }) => isEligible(wordId));
    return selectRoundWordIds({ records, previousWordIds, now: store.getTime(), random });
  }

  const [round, setRound] = useState(() => ({ index: 0, wordIds: selectWordIds([]) }));

  function startNextRound(): void {
    setRound({ index: round.index + 1, wordIds: selectWordIds(round.wordIds) });
  }

  if (round.wordIds.length < GAME_ROUND_SIZE) {
    return (
      <StackScreen title={t(`games.names.${gameId}`)}>
        <TooFewWordsState gameId={gameId} isEligible={isEligible} onStart={startNextRound} />
      </StackScreen>
    );
  }
  return (
    <ContentGate packIds={gameId === "kanji" ? ["kanji"] : []} Frame={StackScreen}>
      <RoundLoader
        key={round.index}
        gameId={gameId}
        wordIds={round.wordIds}
        onReplay={startNextRound}
      />
    </ContentGate>
  );
}
